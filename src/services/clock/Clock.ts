export interface Clock {
  getNow(): Date;
  /**
   * Calls `listener` at the start of each minute while the app is active, and when the app
   * returns to the foreground. Returns the unsubscribe function.
   */
  subscribe(listener: () => void): () => void;
  /** Resolves after `durationMs`, or as soon as `signal` aborts. A duration of 0 yields to the UI. */
  sleep(durationMs: number, signal?: AbortSignal): Promise<void>;
}
