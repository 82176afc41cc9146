import lockedWithKey from "@iconify-icons/fluent-emoji-flat/locked-with-key";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { RestoreBackupFlow } from "@components/data/RestoreBackupFlow";
import { ConfirmSheet } from "@components/feedback/ConfirmSheet";
import { EmptyState } from "@components/feedback/EmptyState";
import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { useEraseAndRestart } from "@contexts/EraseContext";
import { useServices } from "@contexts/ServicesContext";
import type { RestoreBackup } from "@hooks/userData";
import { replaceLockedDatabase } from "@workflows/data/restoreBackup";

/** Shown when the database file exists and no stored key opens it. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const eraseAndRestart = useEraseAndRestart();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  const restoreBackup: RestoreBackup = async (backup, onProgress) => {
    await replaceLockedDatabase(services, backup, onProgress);
    onRetry();
  };

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          illustration={lockedWithKey}
          tone="warning"
          title={t("startup.recovery.title")}
          message={t("startup.recovery.message")}
        >
          <RestoreBackupFlow
            replacedData="locked"
            onRestore={restoreBackup}
            renderTrigger={(pickBackup) => (
              <Button label={t("data.restore.action")} onPress={pickBackup} />
            )}
          />
          <Button
            variant="secondary"
            label={t("startup.recovery.reset")}
            onPress={() => setIsConfirmingReset(true)}
          />
          <Button variant="plain" label={t("common.actions.retry")} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
      {isConfirmingReset ? (
        <ConfirmSheet
          title={t("startup.recovery.confirmTitle")}
          message={t("startup.recovery.confirmMessage")}
          confirmLabel={t("startup.recovery.confirm")}
          onConfirm={eraseAndRestart}
          onClose={() => setIsConfirmingReset(false)}
        />
      ) : null}
    </Screen>
  );
}
