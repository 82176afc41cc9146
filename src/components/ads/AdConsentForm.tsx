import { useTranslation } from "react-i18next";

import type { AdConsent } from "@domain/profile/profile";

import { OptionList } from "../forms/OptionList";
import { Text } from "../typography/Text";

const ANSWERS = ["personalised", "non_personalised", "refused"] as const;

type AdConsentFormProps = { value: AdConsent; onChange: (consent: AdConsent) => void };

/** Every answer is one tap on a row of the same weight, and none is preselected. */
export function AdConsentForm({ value, onChange }: AdConsentFormProps) {
  const { t } = useTranslation();
  const options = ANSWERS.map((answer) => ({
    value: answer,
    label: t(`ads.answers.${answer}.label`),
    description: t(`ads.answers.${answer}.description`),
  }));

  return (
    <>
      <Text color="textSecondary">{t("ads.explanation")}</Text>
      <OptionList label={t("ads.question")} options={options} value={value} onChange={onChange} />
      <Text variant="secondary" color="textSecondary">
        {t("ads.footnote")}
      </Text>
    </>
  );
}
