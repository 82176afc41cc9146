import cooking from "@iconify-icons/fluent-emoji-flat/cooking";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { resetRecipeSearch } from "@redux/recipeSearchSlice";
import { useAppDispatch } from "@redux/store";

/** No recipe passes the search and the filters. */
export function RecipesEmpty() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      illustration={cooking}
      tone="warning"
      title={t("recipes.noResults.title")}
      message={t("recipes.noResults.message")}
    >
      <Button
        variant="secondary"
        label={t("recipes.noResults.action")}
        onPress={() => dispatch(resetRecipeSearch())}
      />
    </EmptyState>
  );
}
