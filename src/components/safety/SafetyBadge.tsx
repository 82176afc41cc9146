import type { SafetyVerdict } from "@domain/safety/verdict";

export function SafetyBadge(_props: { verdict: SafetyVerdict }) {
  return null;
}
