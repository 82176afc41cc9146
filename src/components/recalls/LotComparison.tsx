import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RADII, SPACING, type ColorName } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import type { StockMatch } from "@domain/recalls/recallMatch";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { describeLotDates, describeLotText, formatRecallDate } from "@i18n/recallTexts";

import { Column, Row } from "../layout/Flex";
import { Text } from "../typography/Text";

const MAX_LOT_COUNT = 3;

/** The item's own lot and date beside the recalled ones. */
export function LotComparison({ match: { item, lots } }: { match: StockMatch }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isCompact = useIsCompactLayout();
  const ownDate = item.isDateEstimated ? null : item.expiryDate;
  const describedLots = lots.filter((lot) => lot.lotText ?? lot.startDate);
  const hiddenLotCount = describedLots.length - MAX_LOT_COUNT;
  const Container = isCompact ? Column : Row;
  return (
    <Container gap="sm" align="stretch">
      <Panel title={t("recalls.match.yours")} isFlexible={!isCompact}>
        <LotLines
          lot={item.lot ? t("recalls.match.lot", { lot: item.lot }) : t("recalls.match.noOwnLot")}
          dates={ownDate ? formatRecallDate(formatters, ownDate) : t("recalls.match.noOwnDate")}
        />
      </Panel>
      <Panel title={t("recalls.match.recalled")} titleColor="danger" isFlexible={!isCompact}>
        {describedLots.slice(0, MAX_LOT_COUNT).map((lot, index) => (
          <LotLines
            key={index}
            lot={lot.lotText && describeLotText(t, lot.lotText)}
            dates={describeLotDates(t, formatters, lot)}
          />
        ))}
        {describedLots.length === 0 ? (
          <LotLines lot={null} dates={t("recalls.match.noLots")} />
        ) : null}
        {hiddenLotCount > 0 ? (
          <LotLines lot={t("recalls.match.moreLots", { count: hiddenLotCount })} dates={null} />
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

function LotLines({ lot, dates }: { lot: string | null; dates: string | null }) {
  return (
    <Column>
      {lot ? <Text variant="secondaryStrong">{lot}</Text> : null}
      {dates ? <Text variant="secondary">{dates}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACING.md, borderRadius: RADII.thumbnail } });
