import { useTranslation } from "react-i18next";

import { getMatchSection, type StockMatch } from "@domain/recalls/recallMatch";

import { MATCH_STYLES } from "./matchStyles";
import { Badge } from "../feedback/Badge";

function getStatusKey(match: StockMatch) {
  const section = getMatchSection(match);
  if (section === "barcode") return match.item.location;
  return section === "answered" ? (match.answer ?? "not_my_lot") : section;
}

/** How a recall concerns the user: "In your fridge", "Possible match", "Earlier recall". */
export function MatchBadge({ match }: { match: StockMatch }) {
  const { t } = useTranslation();
  const { tone } = MATCH_STYLES[getMatchSection(match)];
  return <Badge tone={tone} label={t(`recalls.status.${getStatusKey(match)}`)} />;
}
