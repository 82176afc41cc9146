import openBook from "@iconify-icons/fluent-emoji-flat/open-book";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";

export function RecipeDetailUnavailable() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={openBook}
        tone="warning"
        title={t("recipes.unavailable.title")}
        message={t("recipes.unavailable.message")}
      >
        <Button
          label={t("recipes.unavailable.action")}
          onPress={() => navigation.navigate("Tabs", { screen: "Recipes" }, { pop: true })}
        />
      </EmptyState>
    </ScrollContent>
  );
}
