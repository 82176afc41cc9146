import { parse } from "csv-parse/sync";

import { BACKUP_TABLES } from "@db/schemas/backupTables";
import { createBackup } from "@workflows/data/createBackup";
import { inspectBackup } from "@workflows/data/inspectBackup";
import { restoreBackup } from "@workflows/data/restoreBackup";

import type { TestSession } from "./createTestSession";
import type { StoredFile } from "../fakes/fakeFileService";

export function ignoreProgress() {}

export function getExportedFile({ services }: TestSession, { uri }: { uri: string }): StoredFile {
  const file = services.files.exportFiles.get(uri);
  if (!file) throw new Error(`uri must name a closed export file; received "${uri}"`);
  return file;
}

export async function createBackupFile(session: TestSession): Promise<StoredFile> {
  return getExportedFile(session, await createBackup(session, ignoreProgress));
}

export async function inspectBackupFile({ services }: TestSession, file: StoredFile) {
  services.files.fileToPick = file;
  const pickedFile = await services.files.pickFile();
  if (!pickedFile) throw new Error("pickFile returned null although fileToPick is set");
  return inspectBackup(pickedFile, services.clock, ignoreProgress);
}

export async function restoreBackupFile(session: TestSession, file: StoredFile): Promise<void> {
  await restoreBackup(session, await inspectBackupFile(session, file), ignoreProgress);
}

/** Every row of every backed-up table, in insertion order. */
export function readUserData({ database }: TestSession): Promise<unknown[][]> {
  return Promise.all(
    BACKUP_TABLES.map((table) => database.getAll(`SELECT * FROM ${table} ORDER BY rowid`)),
  );
}

/** Parses with csv-parse, which shares no code with the writer. */
export function parseCsv(bytes: Uint8Array, delimiter = ","): Record<string, string>[] {
  return parse(Buffer.from(bytes), { bom: true, columns: true, delimiter });
}
