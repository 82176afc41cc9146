import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "@contexts/SessionContext";
import { BackupError } from "@domain/backup/backupFormat";
import { useSnackbar } from "@hooks/useSnackbar";
import { createBackup } from "@workflows/data/createBackup";
import type { CsvTableName } from "@workflows/data/csvTables";
import { exportCsvArchive, exportCsvFile } from "@workflows/data/exportCsv";
import type { ProgressListener } from "@workflows/data/types";
import type { Session } from "@workflows/session";

type ExportKind = CsvTableName | "archive" | "backup";

function writeExport(session: Session, kind: ExportKind, onProgress: ProgressListener) {
  if (kind === "backup") return createBackup(session, onProgress);
  if (kind === "archive") return exportCsvArchive(session, onProgress);
  return exportCsvFile(session, kind, onProgress);
}

/** Writes a file and opens the share sheet. `progress` is `null` unless a file is being written. */
export function useFileExport() {
  const { t } = useTranslation();
  const session = useSession();
  const showSnackbar = useSnackbar();
  const [progress, setProgress] = useState<number | null>(null);

  const { mutate, isPending } = useMutation({
    async mutationFn(kind: ExportKind) {
      const file = await writeExport(session, kind, setProgress).finally(() => setProgress(null));
      await session.services.files.shareFile(file.uri, file.mimeType);
    },
    onError(error) {
      const text = t(error instanceof BackupError ? "data.backup.oversized" : "data.export.failed");
      showSnackbar({ text, isError: true });
    },
  });

  function exportFile(kind: ExportKind) {
    // Android rejects a second share while the first is open.
    if (!isPending) mutate(kind);
  }

  return { exportFile, progress };
}
