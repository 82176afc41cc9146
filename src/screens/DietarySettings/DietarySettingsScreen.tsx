import { useTranslation } from "react-i18next";

import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { StackHeader } from "@components/layout/StackHeader";
import { DietaryProfileFields } from "@components/safety/DietaryProfileFields";
import { Text } from "@components/typography/Text";
import { useProfile } from "@contexts/ProfileContext";
import { useUpdateProfileMutation } from "@hooks/profile";

export function DietarySettingsScreen() {
  const { t } = useTranslation();
  const { allergens, diet } = useProfile();
  const { mutate: updateProfile } = useUpdateProfileMutation();

  return (
    <Screen header={<StackHeader title={t("settings.dietary")} />}>
      <ScrollContent gap="lg">
        <Text color="textSecondary">{t("settings.dietaryExplanation")}</Text>
        <DietaryProfileFields value={{ allergens, diet }} onChange={updateProfile} />
      </ScrollContent>
    </Screen>
  );
}
