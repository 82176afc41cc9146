import { useTranslation } from "react-i18next";

import type { MatchKind } from "@domain/recalls/recallMatch";

import { MATCH_STYLES } from "./matchStyles";
import { Badge } from "../feedback/Badge";

/** Marks the row of an item with an open match. Renders nothing without a `kind`. */
export function RecallBadge({ kind }: { kind: MatchKind | null | undefined }) {
  const { t } = useTranslation();
  return kind ? <Badge {...MATCH_STYLES[kind]} label={t(`recalls.badge.${kind}`)} /> : null;
}
