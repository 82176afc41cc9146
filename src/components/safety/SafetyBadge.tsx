import { useTranslation } from "react-i18next";

import type { SafetyVerdict } from "@domain/safety/verdict";

import { STATUS_STYLES } from "./statusStyles";
import { useVerdictStatements } from "./useVerdictStatements";
import { Badge } from "../feedback/Badge";

/** The main warning of a verdict, for a row. Renders nothing when there is no warning. */
export function SafetyBadge({ verdict }: { verdict: SafetyVerdict }) {
  const { t } = useTranslation();
  const [headline, ...otherStatements] = useVerdictStatements(verdict);
  if (!headline || verdict.isProfileEmpty || verdict.status === "no_conflict") return null;

  const { title } = headline;
  const extraCount = otherStatements.length;
  return (
    <Badge
      {...STATUS_STYLES[verdict.status]}
      label={extraCount > 0 ? t("safety.moreWarnings", { title, extraCount }) : title}
    />
  );
}
