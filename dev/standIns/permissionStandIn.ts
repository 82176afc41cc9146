import type { PermissionStatus } from "@services/permission";

export type PermissionState = {
  status: PermissionStatus;
  /** What `status` becomes when the system prompt is shown. */
  promptAnswer: PermissionStatus;
  promptCount: number;
};

/** A system permission. Callers assign to `permission` to simulate the user's choices. */
export function createPermissionStandIn(status: PermissionStatus) {
  const permission: PermissionState = { status, promptAnswer: "granted", promptCount: 0 };
  return {
    permission,
    getPermission: async () => permission.status,
    async requestPermission() {
      if (permission.status === "requestable") {
        permission.promptCount += 1;
        permission.status = permission.promptAnswer;
      }
      return permission.status;
    },
  };
}
