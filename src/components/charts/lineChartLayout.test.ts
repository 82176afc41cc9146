import { addCalendarDays } from "@domain/date/calendarDate";

import { layOutLineChart, type ChartSeries } from "./lineChartLayout";
import { getSeriesStyle } from "./seriesStyles";

const AREA = { left: 40, right: 320, top: 10, bottom: 170 };
const MAX_DATE_TICK_COUNT = 4;

function layOutValues(values: number[]) {
  const points = values.map((value, index) => ({
    date: addCalendarDays("2025-01-06", index * 4),
    value,
  }));
  const series: ChartSeries = { id: "market", styleIndex: 0, points };
  return layOutLineChart([series], AREA, MAX_DATE_TICK_COUNT);
}

const LONG_HISTORY = Array.from({ length: 200 }, (_, index) => 180 + ((index * 37) % 90));

describe("layOutLineChart", () => {
  it("centres a single record above its date", () => {
    const { lines, dateTicks } = layOutValues([195]);
    expect(lines[0]?.markerPositions).toMatchObject([{ x: 180 }]);
    expect(dateTicks).toEqual([{ date: "2025-01-06", x: 180 }]);
  });

  it.each([1, 195, 999_999])("gives a flat price of %d cents several whole ticks", (value) => {
    const ticks = layOutValues([value, value]).valueTicks.map((tick) => tick.value);
    expect(ticks.length).toBeGreaterThan(1);
    expect(ticks.filter((tick) => !Number.isInteger(tick) || tick < 0)).toEqual([]);
  });

  it("keeps 200 records inside the plot area", () => {
    const positions = layOutValues(LONG_HISTORY).lines.flatMap((line) => line.linePositions);
    const insidePositions = positions.filter(
      ({ x, y }) => x >= AREA.left && x <= AREA.right && y >= AREA.top && y <= AREA.bottom,
    );
    expect(insidePositions).toHaveLength(200);
  });

  it("marks only the latest of 200 records", () => {
    const [line] = layOutValues(LONG_HISTORY).lines;
    expect(line?.markerPositions).toEqual(line?.linePositions.slice(-1));
  });

  it.each([2, 9, 40, 200])("labels %d records with no more dates than fit", (recordCount) => {
    const { dateTicks } = layOutValues(LONG_HISTORY.slice(0, recordCount));
    expect(dateTicks.length).toBeGreaterThan(1);
    expect(dateTicks.length).toBeLessThanOrEqual(MAX_DATE_TICK_COUNT);
  });
});

describe("getSeriesStyle", () => {
  it("gives each of 8 series its own marker", () => {
    const markers = Array.from(
      { length: 8 },
      (_, index) => getSeriesStyle(index, "light").markerPath,
    );
    expect(new Set(markers).size).toBe(8);
  });
});
