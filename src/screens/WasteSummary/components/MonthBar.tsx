import { useTranslation } from "react-i18next";
import Svg, { Rect } from "react-native-svg";

import { Column } from "@components/layout/Flex";
import { Text } from "@components/typography/Text";
import { useTheme } from "@contexts/ThemeContext";
import { getConsumedRatio, type MonthOutcomes } from "@domain/waste/wasteSummary";
import { useFormatters } from "@hooks/useFormatters";
import { capitalizeText } from "@i18n/formatters";

const BAR_WIDTH = 28;
const MAX_BAR_HEIGHT = 120;
const MIN_SEGMENT_HEIGHT = 4;
const SEGMENT_GAP = 2;
const CORNER_RADIUS = 4;
/** Six labels share the width of a narrow phone. */
const MAX_LABEL_FONT_SCALE = 1.1;

type MonthBarProps = { month: MonthOutcomes; maxItemCount: number };

/** Discarded items stacked on consumed ones. A screen reader gets the counts as one sentence. */
export function MonthBar({ month, maxItemCount }: MonthBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDatePattern, formatNumber, formatPercent } = useFormatters();
  const consumedRatio = getConsumedRatio(month);

  const getSegmentHeight = (count: number) =>
    count === 0 ? 0 : Math.max(MIN_SEGMENT_HEIGHT, (count / maxItemCount) * MAX_BAR_HEIGHT);
  const discardedHeight = getSegmentHeight(month.discardedCount);
  const consumedHeight = getSegmentHeight(month.consumedCount);
  const gap = discardedHeight > 0 && consumedHeight > 0 ? SEGMENT_GAP : 0;
  const barHeight = Math.max(MIN_SEGMENT_HEIGHT, discardedHeight + gap + consumedHeight);
  const segmentProps = { width: BAR_WIDTH, rx: CORNER_RADIUS };

  const label = t("upkeep.waste.monthSummary", {
    month: capitalizeText(formatDatePattern(month.firstDate, "LLLL yyyy")),
    consumed: formatNumber(month.consumedCount),
    discarded: formatNumber(month.discardedCount),
  });

  return (
    <Column accessible role="img" aria-label={label} isFlexible align="center" gap="xs">
      {consumedRatio === null ? null : (
        <Text variant="caption" isTabular maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {formatPercent(consumedRatio)}
        </Text>
      )}
      <Svg width={BAR_WIDTH} height={barHeight}>
        {consumedRatio === null ? (
          <Rect {...segmentProps} height={barHeight} fill={colors.border} />
        ) : null}
        <Rect {...segmentProps} height={discardedHeight} fill={colors.accent} />
        <Rect
          {...segmentProps}
          y={discardedHeight + gap}
          height={consumedHeight}
          fill={colors.primary}
        />
      </Svg>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {formatDatePattern(month.firstDate, "LLL")}
      </Text>
    </Column>
  );
}
