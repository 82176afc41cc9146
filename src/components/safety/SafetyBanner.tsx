import type { SafetyVerdict } from "@domain/safety/verdict";

export function SafetyBanner(_props: { verdict: SafetyVerdict; hasOpenRecall: boolean }) {
  return null;
}
