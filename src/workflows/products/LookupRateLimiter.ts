import type { Clock } from "@services/clock/Clock";

/** The provider allows 15 reads a minute. The extra second absorbs differences in latency. */
const WINDOW_MS = 61_000;
const MAX_REQUEST_COUNT = 14;

/** Lower than the maximum, so that the product on screen need not wait behind a full batch. */
const MAX_BACKGROUND_REQUEST_COUNT = 12;

type Waiter = { barcode: string; resolve: () => void };

/** A sliding-window rate limiter that serves one priority barcode first, then in arrival order. */
export class LookupRateLimiter {
  private readonly clock: Clock;
  private waiters: Waiter[] = [];
  private requestTimes: number[] = [];
  private pause = { startTime: 0, durationMs: 0 };
  private priorityBarcode: string | null = null;
  private timerController = new AbortController();

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Resolves when one request for `barcode` may be sent, and counts that request. */
  acquire(barcode: string): Promise<void> {
    return new Promise((resolve) => {
      this.waiters.push({ barcode, resolve });
      this.dispatch();
    });
  }

  /** Returns whether a request for `barcode` is being held back. */
  isWaiting(barcode: string): boolean {
    return this.waiters.some((waiter) => waiter.barcode === barcode);
  }

  /** Serves `barcode` first until the returned function is called. */
  prioritize(barcode: string): () => void {
    this.priorityBarcode = barcode;
    this.dispatch();
    return () => {
      if (this.priorityBarcode === barcode) this.priorityBarcode = null;
    };
  }

  /** Holds back every request for `durationMs`. */
  pauseRequests(durationMs: number): void {
    this.pause = { startTime: this.clock.getNow().getTime(), durationMs };
  }

  /** Cancels the timer and releases every waiter, which must then check its own abort signal. */
  close(): void {
    this.timerController.abort();
    for (const { resolve } of this.waiters.splice(0)) resolve();
  }

  private dispatch(): void {
    this.timerController.abort();
    const priorityWaiter = this.waiters.find(({ barcode }) => barcode === this.priorityBarcode);
    const waiter = priorityWaiter ?? this.waiters[0];
    if (!waiter) return;

    const now = this.clock.getNow().getTime();
    // Times after `now` were recorded before the clock was set back, and would block for too long.
    this.requestTimes = this.requestTimes.filter((time) => time <= now && now - time < WINDOW_MS);
    const limit = priorityWaiter ? MAX_REQUEST_COUNT : MAX_BACKGROUND_REQUEST_COUNT;
    const delayMs = Math.max(this.getWindowDelayMs(now, limit), this.getPauseDelayMs(now));
    if (delayMs > 0) return this.scheduleDispatch(delayMs);

    this.requestTimes.push(now);
    this.waiters = this.waiters.filter((otherWaiter) => otherWaiter !== waiter);
    waiter.resolve();
    this.dispatch();
  }

  private getWindowDelayMs(now: number, limit: number): number {
    const blockingTime = this.requestTimes.at(-limit);
    return blockingTime === undefined ? 0 : blockingTime + WINDOW_MS - now;
  }

  private getPauseDelayMs(now: number): number {
    const { startTime, durationMs } = this.pause;
    return now < startTime ? 0 : startTime + durationMs - now;
  }

  private scheduleDispatch(delayMs: number): void {
    this.timerController = new AbortController();
    const { signal } = this.timerController;
    void this.clock.sleep(delayMs, signal).then(() => {
      if (!signal.aborted) this.dispatch();
    });
  }
}
