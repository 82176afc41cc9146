import { createFakeClock } from "./fakeClock";

const START_INSTANT = new Date("2027-01-11T10:00:00Z");
const HOUR_MS = 3_600_000;

function setUpClock() {
  const clock = createFakeClock(START_INSTANT);
  return { clock, getElapsedMs: () => clock.getNow().getTime() - START_INSTANT.getTime() };
}

it("skips a short sleep by moving to its end", async () => {
  const { clock, getElapsedMs } = setUpClock();

  await clock.sleep(5000);

  expect(getElapsedMs()).toBe(5000);
});

it("ends each long sleep at its own time during an advance", async () => {
  const { clock, getElapsedMs } = setUpClock();
  const endTimesMs = [2 * HOUR_MS, HOUR_MS].map((durationMs) =>
    clock.sleep(durationMs).then(getElapsedMs),
  );

  await clock.advance(3 * HOUR_MS);

  expect(await Promise.all(endTimesMs)).toEqual([2 * HOUR_MS, HOUR_MS]);
});

it("keeps a short sleep pending after pauseSleeps", async () => {
  const { clock } = setUpClock();
  const handleSleepEnd = jest.fn();
  clock.pauseSleeps();

  void clock.sleep(5000).then(handleSleepEnd);
  await clock.advance(4999);

  expect(handleSleepEnd).not.toHaveBeenCalled();
});

it("ends a sleep when its signal aborts", async () => {
  const { clock, getElapsedMs } = setUpClock();
  const abortController = new AbortController();
  const sleeping = clock.sleep(HOUR_MS, abortController.signal);

  abortController.abort();
  await sleeping;

  expect(getElapsedMs()).toBe(0);
});
