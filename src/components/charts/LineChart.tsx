import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { G, Line, Svg, Text as SvgText } from "react-native-svg";

import { FONT_FAMILIES, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import type { CalendarDate } from "@domain/date/calendarDate";
import { useFormatters } from "@hooks/useFormatters";

import { layOutLineChart, listValueTicks, type ChartSeries } from "./lineChartLayout";
import { SeriesLine } from "./SeriesLine";

const HEIGHT = 196;
const FONT_SIZE = 12;
const MAX_FONT_SCALE = 1.3;
/** Widths in ems: of an average character, and of a date label with the gap after it. */
const CHARACTER_WIDTH = 0.6;
const DATE_LABEL_WIDTH = 5.2;
const DIMMED_OPACITY = 0.15;

/** The coarsest date-fns pattern that tells `dates` apart. */
function selectDatePattern(dates: CalendarDate[]): string {
  if (dates.length === 1 || dates.some((date) => !date.endsWith("-01"))) return "d MMM";
  if (dates.every((date) => date.endsWith("-01-01"))) return "yyyy";
  const months = new Set(dates.map((date) => date.slice(5, 7)));
  const years = new Set(dates.map((date) => date.slice(0, 4)));
  return months.size < dates.length || years.size > 2 ? "MMM ’yy" : "MMM";
}

type LineChartProps = {
  /** What the chart shows, in words, for screen readers. */
  description: string;
  /** At least one point in all. The first series is drawn on top. */
  seriesList: readonly ChartSeries[];
  /** Dims every other series. */
  highlightedId?: string;
  formatValue: (value: number) => string;
};

export function LineChart({ description, seriesList, highlightedId, formatValue }: LineChartProps) {
  const { colors } = useTheme();
  const { formatDatePattern } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);

  const fontSize = FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const labelLength = Math.max(
    ...listValueTicks(seriesList).map((tick) => formatValue(tick).length),
  );
  const area = {
    left: labelLength * CHARACTER_WIDTH * fontSize + SPACING.sm,
    right: width,
    top: fontSize,
    bottom: HEIGHT - fontSize - SPACING.lg,
  };
  const dateLabelWidth = DATE_LABEL_WIDTH * fontSize;
  const maxDateTickCount = Math.max(2, Math.floor((width - area.left) / dateLabelWidth));
  const { valueTicks, dateTicks, lines } = layOutLineChart(seriesList, area, maxDateTickCount);
  const datePattern = selectDatePattern(dateTicks.map(({ date }) => date));
  const labelProps = { fontSize, fontFamily: FONT_FAMILIES.regular, fill: colors.textSecondary };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 ? (
        <Svg width={width} height={HEIGHT}>
          {valueTicks.map(({ value, y }) => (
            <G key={value}>
              <SvgText {...labelProps} x={0} y={y + fontSize / 3}>
                {formatValue(value)}
              </SvgText>
              <Line x1={area.left} x2={area.right} y1={y} y2={y} stroke={colors.border} />
            </G>
          ))}
          {dateTicks.map(({ date, x }) => {
            const label = formatDatePattern(date, datePattern);
            const maxX = width - (label.length * CHARACTER_WIDTH * fontSize) / 2;
            return (
              <SvgText
                {...labelProps}
                key={date}
                x={Math.min(x, maxX)}
                y={HEIGHT - SPACING.xs}
                textAnchor="middle"
              >
                {label}
              </SvgText>
            );
          })}
          {lines.toReversed().map(({ id, ...line }) => (
            <SeriesLine
              {...line}
              key={id}
              opacity={highlightedId && id !== highlightedId ? DIMMED_OPACITY : 1}
            />
          ))}
        </Svg>
      ) : null}
    </View>
  );
}
