import type { LookupStatus } from "./product";

/**
 * What the lookup queue is doing for a barcode. `queued`: held back by the app's own rate limit.
 * `busy`: the provider refused, and the request will be repeated. `unreachable` and `failed`: the
 * lookup stopped, and the product stays pending.
 */
export type LookupActivity = "idle" | "fetching" | "queued" | "busy" | "unreachable" | "failed";

/** What the user is told about a lookup. */
export type LookupState = "found" | "unknown" | "loading" | "busy" | "offline" | "failed";

const PENDING_STATES: Record<LookupActivity, LookupState> = {
  idle: "loading",
  fetching: "loading",
  queued: "busy",
  busy: "busy",
  unreachable: "offline",
  failed: "failed",
};

/** A stored answer always wins, so a background refresh that fails changes nothing on screen. */
export function getLookupState(
  status: LookupStatus,
  activity: LookupActivity,
  isOnline: boolean,
): LookupState {
  if (status === "found") return "found";
  if (status === "not_found") return "unknown";
  return isOnline ? PENDING_STATES[activity] : "offline";
}
