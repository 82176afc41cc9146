import { G, Path, Polyline } from "react-native-svg";

import { useTheme } from "@contexts/ThemeContext";

import type { Position } from "./lineChartLayout";
import { getSeriesStyle } from "./seriesStyles";

type SeriesLineProps = {
  styleIndex: number;
  linePositions: Position[];
  markerPositions: Position[];
  opacity?: number;
};

/** One series, inside an `Svg`. */
export function SeriesLine({
  styleIndex,
  linePositions,
  markerPositions,
  opacity,
}: SeriesLineProps) {
  const { scheme } = useTheme();
  const { color, dashPattern, markerPath } = getSeriesStyle(styleIndex, scheme);

  return (
    <G opacity={opacity}>
      {linePositions.length > 1 ? (
        <Polyline
          points={linePositions.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={color}
          strokeWidth={styleIndex === 0 ? 2.5 : 2}
          strokeDasharray={dashPattern}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : null}
      {markerPositions.map(({ x, y }, index) => (
        <Path key={index} d={markerPath} fill={color} transform={`translate(${x} ${y})`} />
      ))}
    </G>
  );
}
