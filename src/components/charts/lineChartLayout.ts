import { scaleLinear, scaleTime } from "d3-scale";

import { toCalendarDate, toLocalInstant, type CalendarDate } from "@domain/date/calendarDate";

export type ChartPoint = { date: CalendarDate; value: number };

/** `points` is oldest first. Values are positive integers, such as cents. */
export type ChartSeries = { id: string; styleIndex: number; points: ChartPoint[] };

export type Position = { x: number; y: number };

export type PlotArea = { left: number; right: number; top: number; bottom: number };

/** Above these, only the latest point of a series is marked, since markers would overlap. */
const MAX_MARKER_COUNT_PER_SERIES = 16;
const MAX_MARKER_COUNT = 36;

const VALUE_TICK_COUNT = 3;
/** Keeps the ticks of a flat series apart, and whole. */
const MIN_VALUE_SPAN = 20;
const MARKER_MARGIN = 8;

const listPoints = (seriesList: readonly ChartSeries[]) =>
  seriesList.flatMap(({ points }) => points);

function createValueScale(seriesList: readonly ChartSeries[]) {
  const values = listPoints(seriesList).map(({ value }) => value);
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const minimumSpan = Math.max(MIN_VALUE_SPAN, maximum / 10);
  const padding = Math.max(0, minimumSpan - (maximum - minimum)) / 2;
  return scaleLinear([Math.max(0, minimum - padding), maximum + padding], [0, 1]).nice(
    VALUE_TICK_COUNT,
  );
}

/** The values of the grid lines, lowest first. The width of their labels decides the plot area. */
export function listValueTicks(seriesList: readonly ChartSeries[]): number[] {
  return createValueScale(seriesList).ticks(VALUE_TICK_COUNT);
}

function selectDateTicks(firstDate: CalendarDate, lastDate: CalendarDate, maxTickCount: number) {
  const ticks = scaleTime(
    [toLocalInstant(firstDate, 0), toLocalInstant(lastDate, 0)],
    [0, 1],
  ).ticks(maxTickCount);
  const dates = [...new Set(ticks.map(toCalendarDate))];
  if (dates.length < 2) return [...new Set([firstDate, lastDate])];
  const stride = Math.ceil(dates.length / maxTickCount);
  return dates.filter((_date, index) => index % stride === 0);
}

/** Places the points and ticks in `area`. `seriesList` must hold at least one point. */
export function layOutLineChart(
  seriesList: readonly ChartSeries[],
  area: PlotArea,
  maxDateTickCount: number,
) {
  const dates = listPoints(seriesList)
    .map(({ date }) => date)
    .sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) throw new Error("seriesList must hold at least one point");

  // A domain of one date maps to the middle of the range.
  const timeScale = scaleTime(
    [toLocalInstant(firstDate), toLocalInstant(lastDate)],
    [area.left + MARKER_MARGIN, area.right - MARKER_MARGIN],
  );
  const getX = (date: CalendarDate) => timeScale(toLocalInstant(date));
  const getY = createValueScale(seriesList).range([area.bottom, area.top]);

  return {
    valueTicks: listValueTicks(seriesList).map((value) => ({ value, y: getY(value) })),
    dateTicks: selectDateTicks(firstDate, lastDate, maxDateTickCount).map((date) => ({
      date,
      x: getX(date),
    })),
    lines: seriesList.map(({ id, styleIndex, points }) => {
      const linePositions = points.map(({ date, value }) => ({ x: getX(date), y: getY(value) }));
      const isDense =
        points.length > MAX_MARKER_COUNT_PER_SERIES || dates.length > MAX_MARKER_COUNT;
      const markerPositions = isDense ? linePositions.slice(-1) : linePositions;
      return { id, styleIndex, linePositions, markerPositions };
    }),
  };
}
