import { setImmediate } from "node:timers/promises";

import type { Clock } from "@services/clock/Clock";

import { createEmitter } from "../../dev/standIns/emitter";

const MINUTE_MS = 60_000;

export type FakeClock = Clock & {
  /** Moves forward, ending each sleep at its own time, and waits for the work that it resumes. */
  advance(durationMs: number): Promise<void>;
  /** Jumps to `instant`, forward or backward. */
  setNow(instant: Date): Promise<void>;
  /** From now on a sleep longer than 0 ends only through `advance` or `setNow`. */
  pauseSleeps(): void;
  /** The duration of each sleep so far, except those of 0. */
  sleepDurationsMs: number[];
  /** Notifies the subscribers without moving, as a return to the foreground does. */
  emitTick(): void;
};

type Sleep = { endTimeMs: number; finish: () => void };

/**
 * A clock that never waits in real time. A sleep of up to a minute (a retry delay, a rate limit)
 * moves the clock to its end by itself; a longer one lasts until the test moves the clock.
 */
export function createFakeClock(startInstant: Date): FakeClock {
  const ticks = createEmitter();
  const sleeps = new Set<Sleep>();
  const sleepDurationsMs: number[] = [];
  let nowMs = startInstant.getTime();
  let maxSkippedSleepMs = MINUTE_MS;

  function moveTo(timeMs: number) {
    const isNewMinute = Math.floor(timeMs / MINUTE_MS) !== Math.floor(nowMs / MINUTE_MS);
    nowMs = timeMs;
    if (isNewMinute) ticks.emit();
    for (const sleep of sleeps) if (sleep.endTimeMs <= nowMs) sleep.finish();
  }

  async function advanceTo(targetTimeMs: number) {
    await setImmediate();
    while (nowMs < targetTimeMs) {
      moveTo(Math.min(targetTimeMs, ...[...sleeps].map(({ endTimeMs }) => endTimeMs)));
      await setImmediate();
    }
  }

  function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
    if (durationMs <= 0 || signal?.aborted) return setImmediate();
    sleepDurationsMs.push(durationMs);
    return new Promise((resolve) => {
      const entry = { endTimeMs: nowMs + durationMs, finish };
      function finish() {
        sleeps.delete(entry);
        signal?.removeEventListener("abort", finish);
        resolve();
      }
      sleeps.add(entry);
      signal?.addEventListener("abort", finish);
      if (durationMs <= maxSkippedSleepMs) void advanceTo(entry.endTimeMs);
    });
  }

  return {
    getNow: () => new Date(nowMs),
    subscribe: ticks.subscribe,
    sleep,
    sleepDurationsMs,
    advance: (durationMs) => advanceTo(nowMs + durationMs),
    async setNow(instant) {
      moveTo(instant.getTime());
      await setImmediate();
    },
    pauseSleeps() {
      maxSkippedSleepMs = 0;
    },
    emitTick: ticks.emit,
  };
}
