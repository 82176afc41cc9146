import baguette from "@iconify-icons/fluent-emoji-flat/baguette-bread";
import basket from "@iconify-icons/fluent-emoji-flat/basket";
import carrot from "@iconify-icons/fluent-emoji-flat/carrot";
import cheese from "@iconify-icons/fluent-emoji-flat/cheese-wedge";
import apple from "@iconify-icons/fluent-emoji-flat/red-apple";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { RestoreBackupFlow } from "@components/data/RestoreBackupFlow";
import { EmptyState } from "@components/feedback/EmptyState";
import { SegmentedControl } from "@components/forms/SegmentedControl";
import { Row } from "@components/layout/Flex";
import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { Icon } from "@components/media/Icon";
import { Text } from "@components/typography/Text";
import { LANGUAGE_OPTIONS } from "@constants/locales";
import { useProfile } from "@contexts/ProfileContext";
import { useUpdateProfileMutation } from "@hooks/profile";
import { useRestoreBackup } from "@hooks/userData";

export function WelcomeStep({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { mutate: updateProfile } = useUpdateProfileMutation();
  const restoreBackup = useRestoreBackup();

  const footer = (
    <>
      <Button label={t("settings.firstRun.start")} onPress={onContinue} />
      <RestoreBackupFlow
        replacedData="none"
        onRestore={restoreBackup}
        renderTrigger={(pickBackup) => (
          <Button
            variant="plain"
            size="small"
            label={t("data.restore.action")}
            onPress={pickBackup}
          />
        )}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollContent>
        <EmptyState
          illustration={basket}
          satellites={[carrot, cheese, apple, baguette]}
          title={t("settings.firstRun.welcomeTitle")}
          message={t("settings.firstRun.welcomeMessage")}
        >
          <SegmentedControl
            label={t("settings.language")}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(value) => updateProfile({ language: value })}
          />
        </EmptyState>
        <Row gap="sm" justify="center">
          <Icon name="lock-outline" size={18} color="primary" />
          <Text variant="secondary" color="textSecondary">
            {t("settings.firstRun.privacy")}
          </Text>
        </Row>
      </ScrollContent>
    </Screen>
  );
}
