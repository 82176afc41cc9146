import { useTranslation } from "react-i18next";

import { Notice } from "@components/feedback/Notice";
import { Stepper } from "@components/forms/Stepper";
import { SwitchRow } from "@components/forms/SwitchRow";
import { Column } from "@components/layout/Flex";
import { ListRow } from "@components/layout/ListRow";
import { RowGroup } from "@components/layout/RowGroup";
import { useProfile } from "@contexts/ProfileContext";
import { useServices } from "@contexts/ServicesContext";
import { MAX_WARN_DAYS, MIN_WARN_DAYS } from "@domain/profile/profile";
import { useNotificationPermission } from "@hooks/notificationPermission";
import { useUpdateProfileMutation } from "@hooks/profile";

export function ReminderSettings() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { notificationsOn, warnDays } = useProfile();
  const { mutate: updateProfile } = useUpdateProfileMutation();
  const { status, requestPermission } = useNotificationPermission();

  return (
    <Column gap="sm">
      <RowGroup>
        <SwitchRow
          label={t("settings.notifications")}
          description={t("settings.notificationsDescription")}
          value={notificationsOn}
          onChange={(value) => updateProfile({ notificationsOn: value })}
        />
        <ListRow
          title={t("settings.warnDays")}
          subtitle={t("settings.warnDaysValue", { count: warnDays })}
          value={
            <Stepper
              label={t("settings.warnDays")}
              value={warnDays}
              minimum={MIN_WARN_DAYS}
              maximum={MAX_WARN_DAYS}
              onChange={(value) => updateProfile({ warnDays: value })}
            />
          }
        />
      </RowGroup>
      {notificationsOn && status && status !== "granted" ? (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title={t(`settings.permission.${status}.title`)}
          message={t(`settings.permission.${status}.message`)}
          onPress={() => (status === "blocked" ? links.openSystemSettings() : requestPermission())}
        />
      ) : null}
    </Column>
  );
}
