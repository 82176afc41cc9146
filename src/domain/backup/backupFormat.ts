import { z } from "zod";

/**
 * A backup is JSON Lines: one header, one line for each table row, and one trailer.
 * The trailer's `rowCount` reveals a truncated file.
 */
export const BACKUP_FORMAT = "cellier-backup";

/** Raise it when a backed-up table changes, and convert the rows of older versions on restore. */
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_BYTE_COUNT = 100_000_000;

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const currentBackupHeaderSchema = backupHeaderSchema.extend({ createdAt: z.iso.datetime() });

export const backupTrailerSchema = z.object({ rowCount: z.int() });

export type BackupFault = "oversized" | "foreign" | "newer" | "truncated" | "damaged";

/** The file cannot be a backup that this version writes or restores. */
export class BackupError extends Error {
  override name = "BackupError";
  readonly fault: BackupFault;

  constructor(fault: BackupFault, message: string, options?: ErrorOptions) {
    super(message, options);
    this.fault = fault;
  }
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount <= MAX_BACKUP_BYTE_COUNT) return;
  throw new BackupError("oversized", `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTE_COUNT}`);
}
