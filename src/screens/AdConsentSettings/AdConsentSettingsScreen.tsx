import { useTranslation } from "react-i18next";

import { AdConsentForm } from "@components/ads/AdConsentForm";
import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { StackHeader } from "@components/layout/StackHeader";
import { useProfile } from "@contexts/ProfileContext";
import { useUpdateProfileMutation } from "@hooks/profile";

export function AdConsentSettingsScreen() {
  const { t } = useTranslation();
  const { adConsent } = useProfile();
  const { mutate: updateProfile } = useUpdateProfileMutation();

  return (
    <Screen header={<StackHeader title={t("ads.title")} />}>
      <ScrollContent gap="lg">
        <AdConsentForm
          value={adConsent}
          onChange={(answer) => updateProfile({ adConsent: answer })}
        />
      </ScrollContent>
    </Screen>
  );
}
