import type { Theme } from "@constants/theme";

/** Each has 3:1 contrast against a card and its tints. */
const SERIES_COLORS: Record<Theme["scheme"], string[]> = {
  light: ["#1B6B47", "#A9501F", "#356FB8", "#8347AD", "#8A6A00", "#B8326B", "#00798A", "#5F665F"],
  dark: ["#5BCB95", "#F0A878", "#7FB2F5", "#C9A0F0", "#F5CB72", "#F590B8", "#5FD0DE", "#A3AEA6"],
};

const DASH_PATTERNS = [undefined, "7 5", "0.5 5", "10 4 0.5 4", "3 5"];

/** Paths about 8 points wide, centred on the origin. */
const MARKER_PATHS = [
  "M-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0Z", // circle
  "M-3.5-3.5h7v7h-7Z", // square
  "M0-5L4.8 3.5h-9.6Z", // triangle
  "M0-5L5 0 0 5-5 0Z", // diamond
  "M0 5L4.8-3.5h-9.6Z", // inverted triangle
  "M-1.6-5h3.2v3.4H5v3.2H1.6V5h-3.2V1.6H-5v-3.2h3.4Z", // plus
  "M-3.5-4.8L5 0-3.5 4.8Z", // right arrow
  "M-4.5-4.5h9L1 0l3.5 4.5h-9L-1 0Z", // hourglass
];

export type SeriesStyle = { color: string; dashPattern?: string; markerPath: string };

/** Series differ in marker and dash as well as in colour, for readers who cannot tell hues apart. */
export function getSeriesStyle(styleIndex: number, scheme: Theme["scheme"]): SeriesStyle {
  const selectCyclically = <Value>(values: Value[]) => values[styleIndex % values.length] as Value;
  return {
    color: selectCyclically(SERIES_COLORS[scheme]),
    dashPattern: selectCyclically(DASH_PATTERNS),
    markerPath: selectCyclically(MARKER_PATHS),
  };
}
