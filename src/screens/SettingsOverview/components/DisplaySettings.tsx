import { useTranslation } from "react-i18next";

import { RowGroup } from "@components/layout/RowGroup";
import { CURRENCIES, LANGUAGE_OPTIONS } from "@constants/locales";
import { useProfile } from "@contexts/ProfileContext";
import { useServices } from "@contexts/ServicesContext";
import { THEME_PREFERENCES } from "@domain/profile/profile";
import { useUpdateProfileMutation } from "@hooks/profile";

import { ChoiceRow } from "./ChoiceRow";

export function DisplaySettings() {
  const { t } = useTranslation();
  const { getDeviceLocale } = useServices();
  const { language, theme, currency } = useProfile();
  const { mutate: updateProfile } = useUpdateProfileMutation();

  const themeOptions = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
  }));
  const currencyCodes = new Set([
    getDeviceLocale().currencyCode ?? currency,
    ...CURRENCIES,
    currency,
  ]);
  const currencyOptions = [...currencyCodes].map((value) => {
    const namedCode = CURRENCIES.find((code) => code === value);
    return { value, label: namedCode ? t(`settings.currencies.${namedCode}`) : value };
  });

  return (
    <RowGroup>
      <ChoiceRow
        icon="translate"
        label={t("settings.language")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => updateProfile({ language: value })}
      />
      <ChoiceRow
        icon="theme-light-dark"
        label={t("settings.theme")}
        options={themeOptions}
        value={theme}
        onChange={(value) => updateProfile({ theme: value })}
      />
      <ChoiceRow
        icon="cash-multiple"
        label={t("settings.currency")}
        options={currencyOptions}
        value={currency}
        onChange={(value) => updateProfile({ currency: value })}
      />
    </RowGroup>
  );
}
