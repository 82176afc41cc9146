import megaphone from "@iconify-icons/fluent-emoji-flat/megaphone";
import { useTranslation } from "react-i18next";

import { AdConsentForm } from "@components/ads/AdConsentForm";
import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { useProfile } from "@contexts/ProfileContext";
import { useUpdateProfileMutation } from "@hooks/profile";

import { StepHeader } from "./components/StepHeader";
import { StepHeading } from "./components/StepHeading";

type ConsentStepProps = { onBack: () => void; onContinue: () => void };

export function ConsentStep({ onBack, onContinue }: ConsentStepProps) {
  const { t } = useTranslation();
  const { adConsent } = useProfile();
  const { mutate: updateProfile } = useUpdateProfileMutation();

  return (
    <Screen header={<StepHeader stepNumber={1} onBack={onBack} />}>
      <ScrollContent gap="lg">
        <StepHeading illustration={megaphone} title={t("ads.question")} />
        <AdConsentForm
          value={adConsent}
          onChange={(answer) => updateProfile({ adConsent: answer }, { onSuccess: onContinue })}
        />
      </ScrollContent>
    </Screen>
  );
}
