import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { RADII, SPACING, TONES } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { useFormatters } from "@hooks/useFormatters";

import { Column } from "../layout/Flex";
import { Text } from "../typography/Text";

const MIN_WIDTH = 104;

const OUTCOME_TONES = { consumed: "primary", discarded: "accent", kept: "neutral" } as const;

type OutcomeCountProps = { outcome: keyof typeof OUTCOME_TONES; count: number };

/** A tinted figure, such as "12 Used". Several share a wrapping `Row` equally. */
export function OutcomeCount({ outcome, count }: OutcomeCountProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { formatNumber } = useFormatters();
  const { foreground, background } = TONES[OUTCOME_TONES[outcome]];
  const label = t(`upkeep.outcomes.${outcome}`, { count });
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}, ${formatNumber(count)}`}
      align="center"
      style={[
        styles.tile,
        { flexBasis: MIN_WIDTH * fontScale, backgroundColor: colors[background] },
      ]}
    >
      <Text variant="heading" color={foreground} isTabular>
        {formatNumber(count)}
      </Text>
      <Text variant="secondaryStrong" color={foreground} align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.md, borderRadius: RADII.thumbnail },
});
