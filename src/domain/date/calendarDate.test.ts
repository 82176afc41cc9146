import fc from "fast-check";

import { addCalendarDays, countDaysBetween, toCalendarDate, toLocalInstant } from "./calendarDate";

it.each([0, 23])("keeps the local day at hour %i", (hour) => {
  expect(toCalendarDate(new Date(2027, 0, 11, hour, 30))).toBe("2027-01-11");
});

it.each(["2027-03-14", "2027-03-28", "2027-04-04", "2027-09-26", "2027-10-31", "2027-11-07"])(
  "gives 09:00 local time on %s, a daylight-saving change",
  (date) => {
    expect(toLocalInstant(date, 9).getHours()).toBe(9);
  },
);

it("adds days as the UTC calendar does", () => {
  fc.assert(
    fc.property(fc.integer({ min: -2000, max: 2000 }), (dayCount) => {
      const expectedDate = new Date(Date.UTC(2027, 0, 11 + dayCount)).toISOString().slice(0, 10);
      expect(addCalendarDays("2027-01-11", dayCount)).toBe(expectedDate);
    }),
    { seed: 1 },
  );
});

it("counts whole days across a daylight-saving change", () => {
  expect(countDaysBetween("2027-03-01", "2027-04-30")).toBe(60);
});
