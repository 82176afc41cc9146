import type { Clock } from "@services/clock/Clock";

import { createEmitter } from "./emitter";

export type AdjustableClock = Clock & {
  /** The clock keeps running from `instant`. */
  setNow(instant: Date): void;
  advance(durationMs: number): void;
  reset(): void;
};

/** `systemClock` with an offset. */
export function createAdjustableClock(systemClock: Clock): AdjustableClock {
  const adjustments = createEmitter();
  let offsetMs = 0;

  function setOffset(newOffsetMs: number) {
    offsetMs = newOffsetMs;
    adjustments.emit();
  }

  return {
    getNow: () => new Date(systemClock.getNow().getTime() + offsetMs),
    sleep: systemClock.sleep,
    subscribe(listener) {
      const subscriptions = [systemClock.subscribe(listener), adjustments.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    setNow: (instant) => setOffset(instant.getTime() - systemClock.getNow().getTime()),
    advance: (durationMs) => setOffset(offsetMs + durationMs),
    reset: () => setOffset(0),
  };
}
