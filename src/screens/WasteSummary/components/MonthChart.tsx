import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@components/layout/Card";
import { Row } from "@components/layout/Flex";
import { Text } from "@components/typography/Text";
import { RADII, SPACING, type ColorName } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { countItems, type MonthOutcomes } from "@domain/waste/wasteSummary";

import { MonthBar } from "./MonthBar";

function LegendEntry({ color, label }: { color: ColorName; label: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="secondary">{label}</Text>
    </Row>
  );
}

export function MonthChart({ months }: { months: MonthOutcomes[] }) {
  const { t } = useTranslation();
  const maxItemCount = Math.max(...months.map(countItems));
  return (
    <Card gap="md">
      <Row align="flex-end">
        {months.map((month) => (
          <MonthBar key={month.firstDate} month={month} maxItemCount={maxItemCount} />
        ))}
      </Row>
      <View aria-hidden>
        <Row isWrapping justify="center" gap="lg" style={styles.legend}>
          <LegendEntry color="primary" label={t("stock.actions.consume")} />
          <LegendEntry color="accent" label={t("stock.actions.discard")} />
        </Row>
        <Text variant="caption" color="textSecondary" align="center">
          {t("upkeep.waste.chartCaption")}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 0, marginBottom: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: RADII.round },
});
