import type { Clock } from "./Clock";
import type { AppStateService } from "../appState/AppStateService";

const MINUTE_MS = 60_000;

function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, durationMs);
    function finish() {
      clearTimeout(timer);
      signal?.removeEventListener("abort", finish);
      resolve();
    }
    signal?.addEventListener("abort", finish);
    if (signal?.aborted) finish();
  });
}

export function createSystemClock(appState: AppStateService): Clock {
  return {
    getNow: () => new Date(),
    sleep,
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout>;

      function scheduleTick() {
        clearTimeout(timer);
        timer = setTimeout(emitTick, MINUTE_MS - (Date.now() % MINUTE_MS));
      }

      function emitTick() {
        scheduleTick();
        listener();
      }

      scheduleTick();
      // Timers stop in the background, so the return to the foreground realigns this one.
      const unsubscribeFromForeground = appState.subscribeToForeground(emitTick);
      return () => {
        clearTimeout(timer);
        unsubscribeFromForeground();
      };
    },
  };
}
