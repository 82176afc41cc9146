import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

type BackgroundTask = {
  name: string;
  /** A lower bound: the system decides when the task runs. */
  minimumIntervalMinutes: number;
  run: () => Promise<void>;
};

/** Call it at the entry module's scope: the system unregisters a task that fires undefined. */
export function registerBackgroundTask({
  name,
  minimumIntervalMinutes,
  run,
}: BackgroundTask): void {
  defineTask(name, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // A refused registration is not an error: the same work runs on launch and on foreground.
  registerTaskAsync(name, { minimumInterval: minimumIntervalMinutes }).catch(() => undefined);
}
