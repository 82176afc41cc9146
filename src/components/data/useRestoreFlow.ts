import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@contexts/ServicesContext";
import { isDiskFullError } from "@db/errors";
import { BackupError, type BackupFault } from "@domain/backup/backupFormat";
import type { RestoreBackup } from "@hooks/userData";
import { useSnackbar } from "@hooks/useSnackbar";
import { inspectBackup, type InspectedBackup } from "@workflows/data/inspectBackup";

type RestoreFault = BackupFault | "diskFull" | "storage";

type RestoreState =
  | { step: "idle" }
  | { step: "checking" | "restoring"; progress: number }
  | { step: "confirming"; backup: InspectedBackup }
  | { step: "failed"; fault: RestoreFault };

function toFailedState(error: unknown): RestoreState {
  if (error instanceof BackupError) return { step: "failed", fault: error.fault };
  return { step: "failed", fault: isDiskFullError(error) ? "diskFull" : "storage" };
}

/** Pick, check, confirm, restore. It uses no session, since the recovery screen has none. */
export function useRestoreFlow(restoreBackup: RestoreBackup) {
  const { t } = useTranslation();
  const { clock, files } = useServices();
  const showSnackbar = useSnackbar();
  const [state, setState] = useState<RestoreState>({ step: "idle" });
  const isBusyRef = useRef(false);

  async function runStep(operation: () => Promise<RestoreState>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setState(await operation().catch(toFailedState));
    isBusyRef.current = false;
  }

  const pickBackup = () =>
    runStep(async () => {
      const file = await files.pickFile();
      if (!file) return { step: "idle" };
      const onProgress = (progress: number) => setState({ step: "checking", progress });
      return { step: "confirming", backup: await inspectBackup(file, clock, onProgress) };
    });

  const confirmRestore = (backup: InspectedBackup) =>
    runStep(async () => {
      const onProgress = (progress: number) => setState({ step: "restoring", progress });
      onProgress(0);
      await restoreBackup(backup, onProgress);
      showSnackbar({ text: t("data.restore.done", { lng: backup.profile.language }) });
      return { step: "idle" };
    });

  function close() {
    if (!isBusyRef.current) setState({ step: "idle" });
  }

  return { state, pickBackup, confirmRestore, close };
}
