import { getProfile } from "@db/repositories/profileRepository";
import type { Services } from "@services/Services";

import { openSession } from "../session";
import { syncRecalls } from "./syncRecalls";

/**
 * The body of the background task, which has no React tree. The session stays open, since the app
 * may share it. Rejects if the sync fails or the key store is locked.
 */
export async function runBackgroundRecallSync(services: Services): Promise<void> {
  // After an erase there is no database, and the task must not create one.
  if (!(await services.sqlite.hasDatabaseFile())) return;
  const session = await openSession(services);
  if (!(await getProfile(session.database)).hasCompletedFirstRun) return;
  if ((await syncRecalls(session)) === "failed") throw new Error("The recall sync failed");
}
