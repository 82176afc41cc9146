import type { DataCounts } from "@db/repositories/backupRepository";
import { profileRowSchema } from "@db/schemas/profileRow";
import { BackupError } from "@domain/backup/backupFormat";
import type { Profile } from "@domain/profile/profile";
import type { Clock } from "@services/clock/Clock";
import type { PickedFile } from "@services/files/FileService";

import { readBackupHeader, readBackupRows, type BackupRow } from "./readBackup";
import type { ProgressListener } from "./types";

/** A file that has been validated whole, and what it holds. */
export type InspectedBackup = {
  file: PickedFile;
  createdAt: Date;
  profile: Profile;
  counts: DataCounts;
};

/** Needs no database, so the recovery screen can use it. Rejects with a `BackupError`. */
export async function inspectBackup(
  file: PickedFile,
  clock: Clock,
  onProgress: ProgressListener,
): Promise<InspectedBackup> {
  const createdAt = await readBackupHeader(file);
  const counts = { stockCount: 0, listCount: 0, priceCount: 0 };
  const profiles: Profile[] = [];

  function countRow({ table, row }: BackupRow): void {
    if (table === "profile") profiles.push(profileRowSchema.parse(row));
    if (table === "stock_items" && row.status === "active") counts.stockCount += 1;
    if (table === "shopping_lists") counts.listCount += 1;
    if (table === "price_records") counts.priceCount += 1;
  }

  await readBackupRows(file, { clock, onProgress, onRows: (rows) => rows.forEach(countRow) });
  const [profile] = profiles;
  if (!profile) throw new BackupError("damaged", "The file has no profile row");
  return { file, createdAt, profile, counts };
}
