import { createSystemClock } from "./createSystemClock";

const foregroundListeners = new Set<() => void>();
const clock = createSystemClock({
  subscribeToForeground(listener) {
    foregroundListeners.add(listener);
    return () => foregroundListeners.delete(listener);
  },
});

function simulateForeground() {
  foregroundListeners.forEach((listener) => listener());
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-11T23:59:40Z") }));
afterEach(() => jest.useRealTimers());

function recordTicks() {
  const tickTimes: string[] = [];
  const unsubscribe = clock.subscribe(() => {
    tickTimes.push(clock.getNow().toISOString().slice(11, 19));
  });
  return { tickTimes, unsubscribe };
}

describe("subscribe", () => {
  it("ticks at the start of each minute", () => {
    const { tickTimes } = recordTicks();

    jest.advanceTimersByTime(90_000);

    expect(tickTimes).toEqual(["00:00:00", "00:01:00"]);
  });

  it("ticks on a return to the foreground, then realigns to the minute", () => {
    const { tickTimes } = recordTicks();

    jest.setSystemTime(new Date("2027-01-12T08:15:10Z"));
    simulateForeground();
    jest.advanceTimersByTime(60_000);

    expect(tickTimes).toEqual(["08:15:10", "08:16:00"]);
  });

  it("stops after unsubscribing", () => {
    const { tickTimes, unsubscribe } = recordTicks();

    unsubscribe();
    simulateForeground();
    jest.advanceTimersByTime(90_000);

    expect(tickTimes).toEqual([]);
  });
});

describe("sleep", () => {
  it("resolves after durationMs", async () => {
    const startTimeMs = Date.now();
    const elapsedMs = clock.sleep(500).then(() => Date.now() - startTimeMs);

    await jest.advanceTimersByTimeAsync(1000);

    expect(await elapsedMs).toBe(500);
  });

  it("resolves and clears its timer when signal aborts", async () => {
    const abortController = new AbortController();
    const sleeping = clock.sleep(500, abortController.signal);

    abortController.abort();
    await sleeping;

    expect(jest.getTimerCount()).toBe(0);
  });

  it("resolves at once for a signal that has already aborted", async () => {
    await expect(clock.sleep(500, AbortSignal.abort())).resolves.toBeUndefined();
  });
});
