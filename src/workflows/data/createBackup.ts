import { countTableRows, getTablePage } from "@db/repositories/backupRepository";
import { BACKUP_TABLES } from "@db/schemas/backupTables";
import { assertBackupSize, BACKUP_FORMAT, BACKUP_VERSION } from "@domain/backup/backupFormat";
import { toCalendarDate } from "@domain/date/calendarDate";

import type { Session } from "../session";
import type { ExportedFile, ProgressListener } from "./types";

const PAGE_SIZE = 100;

/** Writes a backup file. Rejects with a `BackupError` if it would be too large to restore. */
export async function createBackup(
  { database, services }: Session,
  onProgress: ProgressListener,
): Promise<ExportedFile> {
  const now = services.clock.getNow();
  const file = await services.files.createExportFile(`cellier-backup-${toCalendarDate(now)}.jsonl`);
  const encoder = new TextEncoder();
  let byteCount = 0;

  async function appendLines(values: unknown[]): Promise<void> {
    const bytes = encoder.encode(values.map((value) => `${JSON.stringify(value)}\n`).join(""));
    byteCount += bytes.length;
    assertBackupSize(byteCount);
    await file.append(bytes);
  }

  // One transaction, so that the file is a consistent snapshot.
  await database.runInTransaction(async (transaction) => {
    const totalRowCount = await countTableRows(transaction, BACKUP_TABLES);
    let rowCount = 0;
    await appendLines([{ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt: now }]);
    for (const table of BACKUP_TABLES) {
      let page = await getTablePage(transaction, table, 0, PAGE_SIZE);
      while (page.rows.length > 0) {
        await appendLines(page.rows.map((row) => ({ table, row })));
        rowCount += page.rows.length;
        onProgress(rowCount / totalRowCount);
        await services.clock.sleep(0);
        page = await getTablePage(transaction, table, page.lastRowId, PAGE_SIZE);
      }
    }
    await appendLines([{ rowCount }]);
  });
  return { uri: await file.close(), mimeType: "application/octet-stream" };
}
