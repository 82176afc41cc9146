import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";

import { IconRow } from "@components/layout/IconRow";
import { RowGroup } from "@components/layout/RowGroup";
import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { GroupLabel } from "@components/layout/SectionHeader";
import { StackHeader } from "@components/layout/StackHeader";
import { useProfile } from "@contexts/ProfileContext";
import type { SettingsParamList } from "@navigation/routes";

import { DisplaySettings } from "./components/DisplaySettings";
import { ReminderSettings } from "./components/ReminderSettings";

export function SettingsOverviewScreen({
  navigation,
}: NativeStackScreenProps<SettingsParamList, "SettingsOverview">) {
  const { t } = useTranslation();
  const { allergens, diet, adConsent } = useProfile();
  const dietaryRules = [
    ...(diet === "none" ? [] : [t(`safety.diets.${diet}`)]),
    ...allergens.map((allergen) => t(`safety.allergens.${allergen}`)),
  ];

  return (
    <Screen header={<StackHeader title={t("settings.title")} />}>
      <ScrollContent gap="none">
        <RowGroup>
          <IconRow
            icon="food-apple-outline"
            title={t("settings.dietary")}
            subtitle={dietaryRules.join(" · ") || t("settings.dietaryEmpty")}
            hasChevron
            onPress={() => navigation.navigate("DietarySettings")}
          />
        </RowGroup>
        <GroupLabel title={t("settings.groups.reminders")} />
        <ReminderSettings />
        <GroupLabel title={t("settings.groups.display")} />
        <DisplaySettings />
        <GroupLabel title={t("settings.groups.privacy")} />
        <RowGroup>
          <IconRow
            icon="database-outline"
            title={t("data.title")}
            subtitle={t("data.summary")}
            hasChevron
            onPress={() => navigation.navigate("DataSettings")}
          />
          <IconRow
            icon="bullhorn-outline"
            title={t("ads.title")}
            subtitle={t(adConsent === "personalised" ? "ads.personalised" : "ads.general")}
            hasChevron
            onPress={() => navigation.navigate("AdConsentSettings")}
          />
          <IconRow
            icon="information-outline"
            title={t("settings.about.title")}
            hasChevron
            onPress={() => navigation.navigate("About")}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
