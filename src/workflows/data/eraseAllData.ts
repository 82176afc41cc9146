import type { Services } from "@services/Services";

import { closeSession } from "../session";

/**
 * Removes everything that the app has stored. Each step can be repeated. The key goes last: an
 * interruption then leaves either readable data or a first run, never a file without its key.
 */
export async function eraseAllData(services: Services): Promise<void> {
  await closeSession(services);
  await services.notifications.clearAll();
  await services.files.deleteTemporaryFiles();
  await services.files.clearCaches();
  await services.sqlite.deleteDatabaseFiles();
  await services.keyStore.deleteKey();
}
