import { getDateIn, TODAY } from "@test/helpers/stockFixtures";

import { planReminders, type ReminderItem } from "./reminderPlan";
import { toCalendarDate, toLocalInstant } from "../date/calendarDate";

const NOW = toLocalInstant(TODAY, 10);

function buildItem(dayCount: number, overrides: Partial<ReminderItem> = {}): ReminderItem {
  return {
    id: `item-${dayCount}`,
    name: "Yogurt",
    dueDate: getDateIn(dayCount),
    isEstimated: false,
    addedAt: NOW.toISOString(),
    ...overrides,
  };
}

function planDates(items: ReminderItem[], now = NOW): string[] {
  return planReminders(items, 3, now).map(({ date }) => date);
}

describe("planReminders", () => {
  it("names an item on its warning day and on its date", () => {
    expect(planDates([buildItem(10)])).toEqual([getDateIn(7), getDateIn(10)]);
  });

  it("skips a warning day that has passed", () => {
    expect(planDates([buildItem(2)])).toEqual([getDateIn(2)]);
  });

  it("includes this morning before 09:00", () => {
    expect(planDates([buildItem(0)], toLocalInstant(TODAY, 8))).toEqual([TODAY]);
  });

  it("skips a morning that is a second away", () => {
    const now = new Date(toLocalInstant(TODAY, 9).getTime() - 1000);

    expect(planDates([buildItem(0)], now)).toEqual([]);
  });

  it("names an estimate on its warning day only", () => {
    expect(planDates([buildItem(10, { isEstimated: true })])).toEqual([getDateIn(7)]);
  });

  it("names an estimate on its date when it was added after the warning day", () => {
    expect(planDates([buildItem(2, { isEstimated: true })])).toEqual([getDateIn(2)]);
  });

  it("does not name an estimate again after its warning day", () => {
    const now = toLocalInstant(getDateIn(8));

    expect(planDates([buildItem(10, { isEstimated: true })], now)).toEqual([]);
  });

  it("puts the items of one morning in one reminder", () => {
    const [reminder] = planReminders([buildItem(2), buildItem(5)], 3, NOW);

    expect(reminder?.items.map(({ id }) => id)).toEqual(["item-2", "item-5"]);
  });

  it("triggers at 09:00 local time on every day of a year", () => {
    for (let dayCount = 1; dayCount <= 365; dayCount += 1) {
      const reminder = planReminders([buildItem(dayCount)], 3, NOW).at(-1);
      const triggerAt = reminder?.triggerAt ?? NOW;

      expect([toCalendarDate(triggerAt), triggerAt.getHours()]).toEqual([getDateIn(dayCount), 9]);
    }
  });
});
