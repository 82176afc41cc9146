import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RADII, SPACING, type ColorName } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { hasLotDetails } from "@domain/recalls/recall";
import type { StockMatch } from "@domain/recalls/recallMatch";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { formatRecallDate } from "@i18n/recallTexts";

import { LotSummary } from "./LotSummary";
import { Column, Row } from "../layout/Flex";
import { Text } from "../typography/Text";

const MAX_LOT_COUNT = 3;

/** The item's own lot and date beside the recalled ones. */
export function LotComparison({ match: { item, lots } }: { match: StockMatch }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isCompact = useIsCompactLayout();
  const ownDate = item.isDateEstimated ? null : item.expiryDate;
  const describedLots = lots.filter(hasLotDetails);
  const hiddenLotCount = describedLots.length - MAX_LOT_COUNT;
  const Container = isCompact ? Column : Row;
  return (
    <Container gap="sm" align="stretch">
      <Panel title={t("recalls.match.yours")} isFlexible={!isCompact}>
        <Column>
          <Text variant="secondaryStrong">
            {item.lot ? t("recalls.match.lot", { lot: item.lot }) : t("recalls.match.noOwnLot")}
          </Text>
          <Text variant="secondary">
            {ownDate ? formatRecallDate(formatters, ownDate) : t("recalls.match.noOwnDate")}
          </Text>
        </Column>
      </Panel>
      <Panel title={t("recalls.match.recalled")} titleColor="danger" isFlexible={!isCompact}>
        {describedLots.slice(0, MAX_LOT_COUNT).map((lot, index) => (
          <LotSummary key={index} lot={lot} />
        ))}
        {describedLots.length === 0 ? (
          <Text variant="secondary">{t("recalls.match.noLots")}</Text>
        ) : null}
        {hiddenLotCount > 0 ? (
          <Text variant="secondaryStrong" color="danger">
            {t("recalls.match.moreLots", { count: hiddenLotCount })}
          </Text>
        ) : null}
      </Panel>
    </Container>
  );
}

type PanelProps = {
  title: string;
  titleColor?: ColorName;
  isFlexible: boolean;
  children: ReactNode;
};

function Panel({ title, titleColor = "textSecondary", isFlexible, children }: PanelProps) {
  const { colors } = useTheme();
  return (
    <Column
      gap="xs"
      isFlexible={isFlexible}
      style={[styles.panel, { backgroundColor: colors.background }]}
    >
      <Text variant="badge" color={titleColor}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACING.md, borderRadius: RADII.thumbnail } });
