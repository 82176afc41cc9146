import { useSession } from "@contexts/SessionContext";
import { defineSessionState, type Session } from "@workflows/session";

const DOUBLE_TAP_INTERVAL_MS = 500;

const getTapState = defineSessionState(() => ({ lastTapTimeMs: -Infinity }));

function runUnlessDoubleTap(session: Session, action: () => void): void {
  const state = getTapState(session);
  const nowMs = session.services.clock.getNow().getTime();
  if (Math.abs(nowMs - state.lastTapTimeMs) < DOUBLE_TAP_INTERVAL_MS) return;
  state.lastTapTimeMs = nowMs;
  action();
}

/**
 * An answer moves the next match under the finger, so the second tap of a double tap would answer a
 * match that the user has not read. The state is therefore shared by every match.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
  const session = useSession();
  return (action) => runUnlessDoubleTap(session, action);
}
