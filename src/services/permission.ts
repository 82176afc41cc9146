/** `requestable`: a request shows the system prompt. `blocked`: only system settings can grant. */
export type PermissionStatus = "granted" | "requestable" | "blocked";

/** Ignores Expo's `status`, which Android 13 reports as "denied" before any prompt. */
export function toPermissionStatus(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return "granted";
  return response.canAskAgain ? "requestable" : "blocked";
}
