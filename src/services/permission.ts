/** `requestable`: a request shows the system prompt. `blocked`: only system settings can grant. */
export type PermissionStatus = "granted" | "requestable" | "blocked";
