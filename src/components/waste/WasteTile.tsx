import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getConsumedRatio } from "@domain/waste/wasteSummary";
import { useFormatters } from "@hooks/useFormatters";
import { useWasteTotalsQuery } from "@hooks/waste";

import { StatTile } from "../feedback/StatTile";

export function WasteTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatPercent } = useFormatters();
  const { data: totals } = useWasteTotalsQuery();
  if (!totals) return null;

  const ratio = getConsumedRatio(totals);
  return (
    <StatTile
      value={ratio === null ? formatNumber(0) : formatPercent(ratio)}
      label={t(ratio === null ? "upkeep.waste.nothingDiscarded" : "upkeep.waste.usedShare")}
      icon="leaf"
      onPress={() => navigation.navigate("WasteSummary")}
    />
  );
}
