import { registerTaskAsync } from "expo-background-task";

import { registerBackgroundTask } from "./registerBackgroundTask";

const mockExecutors = new Map<string, () => Promise<string>>();

jest.mock("expo-task-manager", () => ({
  defineTask: (name: string, executor: () => Promise<string>) => mockExecutors.set(name, executor),
}));

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(async (name: string) => {
    if (!mockExecutors.has(name)) throw new Error(`Task '${name}' is not defined`);
  }),
}));

beforeEach(() => {
  mockExecutors.clear();
  jest.clearAllMocks();
});

function registerTask(run: () => Promise<void> = async () => {}) {
  registerBackgroundTask({ name: "sync", minimumIntervalMinutes: 360, run });
}

it("defines the task before it registers it", async () => {
  registerTask();

  await expect(jest.mocked(registerTaskAsync).mock.results[0]?.value).resolves.toBeUndefined();
});

it("passes the interval in minutes", () => {
  registerTask();

  expect(registerTaskAsync).toHaveBeenCalledWith("sync", { minimumInterval: 360 });
});

it("reports success when run resolves", async () => {
  registerTask();

  expect(await mockExecutors.get("sync")?.()).toBe("success");
});

it("reports failure when run rejects", async () => {
  registerTask(() => Promise.reject(new Error("The key store is locked")));

  expect(await mockExecutors.get("sync")?.()).toBe("failed");
});
