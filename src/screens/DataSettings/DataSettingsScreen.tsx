import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ProgressContent } from "@components/data/ProgressContent";
import { RestoreBackupFlow } from "@components/data/RestoreBackupFlow";
import { Notice } from "@components/feedback/Notice";
import { IconRow } from "@components/layout/IconRow";
import { RowGroup } from "@components/layout/RowGroup";
import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { GroupLabel } from "@components/layout/SectionHeader";
import { Sheet } from "@components/layout/Sheet";
import { StackHeader } from "@components/layout/StackHeader";
import { useProfile } from "@contexts/ProfileContext";
import { useDataCountsQuery, useRestoreBackup } from "@hooks/userData";

import { EraseForm } from "./components/EraseForm";
import { useFileExport } from "./hooks/useFileExport";

const CSV_EXPORTS = [
  { kind: "archive", icon: "folder-zip-outline" },
  { kind: "stock", icon: "fridge-outline" },
  { kind: "lists", icon: "basket-outline" },
  { kind: "prices", icon: "tag-outline" },
  { kind: "stores", icon: "storefront-outline" },
] as const;

export function DataSettingsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { data: counts } = useDataCountsQuery();
  const restoreBackup = useRestoreBackup();
  const { exportFile, progress } = useFileExport();
  const [isErasing, setIsErasing] = useState(false);

  return (
    <Screen header={<StackHeader title={t("data.title")} />}>
      <ScrollContent gap="none">
        <Notice
          tone="primary"
          icon="cellphone-lock"
          title={t("data.noticeTitle")}
          message={t("data.noticeMessage")}
        />
        <GroupLabel title={t("data.backup.group")} />
        <RowGroup>
          <IconRow
            icon="content-save-outline"
            title={t("data.backup.action")}
            subtitle={t("data.backup.description")}
            onPress={() => exportFile("backup")}
          />
          <RestoreBackupFlow
            replacedData={{ counts, profile }}
            onRestore={restoreBackup}
            renderTrigger={(pickBackup) => (
              <IconRow
                icon="backup-restore"
                title={t("data.restore.action")}
                subtitle={t("data.restore.description")}
                onPress={pickBackup}
              />
            )}
          />
        </RowGroup>
        <GroupLabel title={t("data.export.group")} />
        <RowGroup>
          {CSV_EXPORTS.map(({ kind, icon }) => (
            <IconRow
              key={kind}
              icon={icon}
              title={t(`data.export.files.${kind}`)}
              onPress={() => exportFile(kind)}
            />
          ))}
        </RowGroup>
        <GroupLabel title={t("data.erase.group")} />
        <RowGroup>
          <IconRow
            icon="delete-outline"
            title={t("data.erase.action")}
            isDestructive
            onPress={() => setIsErasing(true)}
          />
        </RowGroup>
      </ScrollContent>
      {progress === null ? null : (
        <Sheet>
          <ProgressContent title={t("data.export.preparing")} progress={progress} />
        </Sheet>
      )}
      {isErasing ? (
        <Sheet onClose={() => setIsErasing(false)}>
          <EraseForm />
        </Sheet>
      ) : null}
    </Screen>
  );
}
