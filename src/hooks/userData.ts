import { useSession } from "@contexts/SessionContext";
import { getDataCounts } from "@db/repositories/backupRepository";
import type { InspectedBackup } from "@workflows/data/inspectBackup";
import { restoreBackup } from "@workflows/data/restoreBackup";
import type { ProgressListener } from "@workflows/data/types";

import { useDatabaseQuery } from "./useDatabaseQuery";

export function useDataCountsQuery() {
  return useDatabaseQuery({
    queryKey: ["dataCounts"],
    tables: ["stock_items", "shopping_lists", "price_records", "stores", "priced_products"],
    read: ({ database }) => getDataCounts(database),
  });
}

export type RestoreBackup = (
  backup: InspectedBackup,
  onProgress: ProgressListener,
) => Promise<void>;

/** Rejects on failure; the restore sheet shows the cause. */
export function useRestoreBackup(): RestoreBackup {
  const session = useSession();
  return (backup, onProgress) => restoreBackup(session, backup, onProgress);
}
