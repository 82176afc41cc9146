import type { Executor } from "@db/Database";
import { isConstraintError } from "@db/errors";
import { deleteTableRows, insertBackupRows } from "@db/repositories/backupRepository";
import { BACKUP_TABLES, TRANSIENT_TABLES } from "@db/schemas/backupTables";
import { BackupError } from "@domain/backup/backupFormat";
import type { Clock } from "@services/clock/Clock";
import type { Services } from "@services/Services";

import { requestReminderPermission } from "../reminders/requestReminderPermission";
import { closeSession, openSession, type Session } from "../session";
import type { InspectedBackup } from "./inspectBackup";
import { readBackupRows, type BackupRow } from "./readBackup";
import type { ProgressListener } from "./types";

const DELETE_BATCH_SIZE = 200;

async function deleteUserData(transaction: Executor, clock: Clock): Promise<void> {
  for (const table of [...BACKUP_TABLES, ...TRANSIENT_TABLES].reverse()) {
    while ((await deleteTableRows(transaction, table, DELETE_BATCH_SIZE)) > 0) await clock.sleep(0);
  }
}

async function insertUserData(transaction: Executor, entries: BackupRow[]): Promise<void> {
  for (const table of new Set(entries.map((entry) => entry.table))) {
    const rows = entries.filter((entry) => entry.table === table).map((entry) => entry.row);
    await insertBackupRows(transaction, table, rows);
  }
}

/** Replaces all user data in one transaction. Reminders and recall matches follow the commit. */
export async function restoreBackup(
  session: Session,
  { file, counts }: InspectedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  const { clock } = session.services;
  try {
    await session.database.runInTransaction(async (transaction) => {
      await deleteUserData(transaction, clock);
      const onRows = (entries: BackupRow[]) => insertUserData(transaction, entries);
      await readBackupRows(file, { clock, onRows, onProgress });
    });
  } catch (error) {
    if (!isConstraintError(error)) throw error;
    throw new BackupError("damaged", "A row violates a table constraint", { cause: error });
  }
  // Permissions do not move to a new phone with the data.
  if (counts.stockCount > 0) void requestReminderPermission(session);
}

/** Deletes a database that no key opens, and restores `backup` into a new one. */
export async function replaceLockedDatabase(
  services: Services,
  backup: InspectedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  // A failed earlier attempt leaves its session open.
  await closeSession(services);
  await services.sqlite.deleteDatabaseFiles();
  await restoreBackup(await openSession(services), backup, onProgress);
}
