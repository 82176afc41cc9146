import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";

import type { RestoreBackup } from "@hooks/userData";

import { ProgressContent } from "./ProgressContent";
import { RestoreConfirmation, type ReplacedData } from "./RestoreConfirmation";
import { useRestoreFlow } from "./useRestoreFlow";
import { Button } from "../buttons/Button";
import { Notice } from "../feedback/Notice";
import { Sheet } from "../layout/Sheet";
import { SheetContent } from "../layout/SheetContent";

type RestoreBackupFlowProps = {
  replacedData: ReplacedData;
  onRestore: RestoreBackup;
  /** Renders the control that starts the flow. */
  renderTrigger: (pickBackup: () => void) => ReactNode;
};

export function RestoreBackupFlow({
  replacedData,
  onRestore,
  renderTrigger,
}: RestoreBackupFlowProps) {
  const { t } = useTranslation();
  const { state, pickBackup, confirmRestore, close } = useRestoreFlow(onRestore);

  const content = match(state)
    .with({ step: "idle" }, () => null)
    .with({ step: P.union("checking", "restoring") }, ({ step, progress }) => (
      <ProgressContent title={t(`data.restore.${step}`)} progress={progress} />
    ))
    .with({ step: "confirming" }, ({ backup }) => (
      <RestoreConfirmation
        backup={backup}
        replacedData={replacedData}
        onConfirm={() => confirmRestore(backup)}
      />
    ))
    .with({ step: "failed" }, ({ fault }) => (
      <SheetContent
        title={t("data.restore.failedTitle")}
        footer={<Button label={t("data.restore.chooseAgain")} onPress={pickBackup} />}
      >
        <Notice
          tone="warning"
          icon="file-alert-outline"
          title={t(`data.restore.faults.${fault}.title`)}
          message={t(`data.restore.faults.${fault}.message`)}
        />
      </SheetContent>
    ))
    .exhaustive();

  return (
    <>
      {renderTrigger(pickBackup)}
      {content ? <Sheet onClose={close}>{content}</Sheet> : null}
    </>
  );
}
