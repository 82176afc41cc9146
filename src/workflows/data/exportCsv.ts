import { Zip, ZipDeflate } from "fflate";

import { getProfile } from "@db/repositories/profileRepository";
import { BYTE_ORDER_MARK, formatCsvRows } from "@domain/csv/csv";
import { toCalendarDate } from "@domain/date/calendarDate";

import type { Session } from "../session";
import { createCsvTables, CSV_TABLE_NAMES, type CsvTableName } from "./csvTables";
import type { ExportedFile, ProgressListener } from "./types";

function buildFileName({ services }: Session, name: string, extension: string): string {
  return `cellier-${name}-${toCalendarDate(services.clock.getNow())}.${extension}`;
}

/** Passes the file's bytes to `append`, one page of rows at a time. */
async function writeCsv(
  { database, services }: Session,
  name: CsvTableName,
  append: (bytes: Uint8Array) => Promise<void>,
  onProgress: ProgressListener,
): Promise<void> {
  const profile = await getProfile(database);
  const table = createCsvTables(profile)[name];
  const totalRowCount = await table.countRows(database);
  const encoder = new TextEncoder();
  await append(encoder.encode(BYTE_ORDER_MARK + formatCsvRows([table.header], profile.language)));

  let rowCount = 0;
  let page = await table.getPage(database, 0);
  while (page.rows.length > 0) {
    await append(encoder.encode(formatCsvRows(page.rows, profile.language)));
    rowCount += page.rows.length;
    onProgress(rowCount / totalRowCount);
    await services.clock.sleep(0);
    page = await table.getPage(database, page.lastRowId);
  }
}

export async function exportCsvFile(
  session: Session,
  name: CsvTableName,
  onProgress: ProgressListener,
): Promise<ExportedFile> {
  const file = await session.services.files.createExportFile(buildFileName(session, name, "csv"));
  await writeCsv(session, name, (bytes) => file.append(bytes), onProgress);
  return { uri: await file.close(), mimeType: "text/csv" };
}

/** The share sheet takes one file, so the four CSV files go together as a ZIP. */
export async function exportCsvArchive(
  session: Session,
  onProgress: ProgressListener,
): Promise<ExportedFile> {
  const file = await session.services.files.createExportFile(
    buildFileName(session, "export", "zip"),
  );
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await file.append(chunk);
  }

  for (const [index, name] of CSV_TABLE_NAMES.entries()) {
    // Level 0: the files are small, and compressing in JavaScript blocks the UI for 64 kB at a time.
    const entry = new ZipDeflate(buildFileName(session, name, "csv"), { level: 0 });
    zip.add(entry);
    const appendToEntry = (bytes: Uint8Array) => {
      entry.push(bytes);
      return flushChunks();
    };
    await writeCsv(session, name, appendToEntry, (progress) =>
      onProgress((index + progress) / CSV_TABLE_NAMES.length),
    );
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  await flushChunks();
  return { uri: await file.close(), mimeType: "application/zip" };
}
