import { useTranslation } from "react-i18next";

import { useProfile } from "@contexts/ProfileContext";
import type { SafetyVerdict } from "@domain/safety/verdict";
import { useFormatters } from "@hooks/useFormatters";

import { describeVerdict, type Statement } from "./describeVerdict";

export function useVerdictStatements(verdict: SafetyVerdict): Statement[] {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { formatList } = useFormatters();
  return describeVerdict(verdict, { t, language, formatList });
}
