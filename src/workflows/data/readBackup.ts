import { BACKUP_ROW_SCHEMAS, backupLineSchema, type BackupTable } from "@db/schemas/backupTables";
import type { Row } from "@db/statements";
import {
  assertBackupSize,
  BACKUP_VERSION,
  BackupError,
  backupHeaderSchema,
  backupTrailerSchema,
  currentBackupHeaderSchema,
} from "@domain/backup/backupFormat";
import type { Clock } from "@services/clock/Clock";
import type { PickedFile } from "@services/files/FileService";

import type { ProgressListener } from "./types";

const CHUNK_BYTE_COUNT = 48_000;
const MAX_HEADER_BYTE_COUNT = 1_000;

export type BackupRow = { table: BackupTable; row: Row };

/** Returns `undefined` for text that is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Checks the size and the first line, and returns when the backup was made. */
export async function readBackupHeader(file: PickedFile): Promise<Date> {
  assertBackupSize(file.byteCount);
  const text = new TextDecoder().decode(await file.readBytes(0, MAX_HEADER_BYTE_COUNT));
  const value = parseJson(text.split("\n", 1)[0] ?? "");
  const version = backupHeaderSchema.safeParse(value).data?.version;
  if (version === undefined) throw new BackupError("foreign", "Line 1 is not a backup header");
  if (version > BACKUP_VERSION) {
    throw new BackupError("newer", `version ${version} is newer than ${BACKUP_VERSION}`);
  }
  const header = currentBackupHeaderSchema.safeParse(value);
  if (!header.success) throw new BackupError("damaged", "Line 1 has no valid createdAt");
  return new Date(header.data.createdAt);
}

/** Calls `onLines` with the complete lines of each chunk, and returns the unterminated rest. */
async function readLines(
  file: PickedFile,
  onLines: (lines: string[], progress: number) => Promise<void>,
): Promise<string> {
  const decoder = new TextDecoder();
  let partialLine = "";
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
    const bytes = await file.readBytes(offset, CHUNK_BYTE_COUNT);
    const [lineEnd = "", ...nextLines] = decoder.decode(bytes, { stream: true }).split("\n");
    const lines = [partialLine + lineEnd, ...nextLines];
    partialLine = lines.pop() ?? "";
    await onLines(lines, (offset + bytes.length) / file.byteCount);
  }
  return partialLine;
}

type ReadOptions = {
  clock: Clock;
  onRows: (rows: BackupRow[]) => Promise<void> | void;
  onProgress: ProgressListener;
};

/** Validates the lines after the header in batches. Rejects with a `BackupError` at the first fault. */
export async function readBackupRows(
  file: PickedFile,
  { clock, onRows, onProgress }: ReadOptions,
): Promise<void> {
  let lineNumber = 0;
  let rowCount = 0;
  let trailerRowCount: number | undefined;

  function parseLine(line: string): BackupRow[] {
    lineNumber += 1;
    if (lineNumber === 1 || line.trim() === "") return [];
    const value = parseJson(line);
    const entry = backupLineSchema.safeParse(value).data;
    if (entry && BACKUP_ROW_SCHEMAS[entry.table].safeParse(entry.row).success) {
      rowCount += 1;
      return [entry];
    }
    trailerRowCount = backupTrailerSchema.safeParse(value).data?.rowCount;
    if (trailerRowCount !== undefined) return [];
    throw new BackupError("damaged", `Line ${lineNumber} is not a valid row`);
  }

  const lastLine = await readLines(file, async (lines, progress) => {
    await onRows(lines.flatMap(parseLine));
    onProgress(progress);
    await clock.sleep(0);
  });

  // An editor may have removed the line break after the trailer.
  trailerRowCount ??= backupTrailerSchema.safeParse(parseJson(lastLine)).data?.rowCount;
  if (trailerRowCount === undefined) throw new BackupError("truncated", "The trailer is missing");
  if (trailerRowCount !== rowCount) {
    throw new BackupError("damaged", `Expected ${trailerRowCount} rows; read ${rowCount}`);
  }
}
