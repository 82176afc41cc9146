import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { Sheet } from "@components/layout/Sheet";
import { useProfile } from "@contexts/ProfileContext";
import { getFoodName } from "@domain/catalog/food";
import { buildCookedChecklist, type ChecklistEntry } from "@domain/recipes/cookedChecklist";
import { getPurchaseAmount } from "@domain/recipes/purchaseAmount";
import type { Ingredient } from "@domain/recipes/recipe";
import { useAddToList } from "@hooks/useAddToList";
import type { RecipeDetail } from "@workflows/recipes/findRecipeDetail";

import { CookedChecklist } from "./CookedChecklist";

/** `ingredients` are scaled to the chosen servings. */
type RecipeActionsProps = { detail: RecipeDetail; ingredients: Ingredient[] };

export function RecipeActions({ detail, ingredients }: RecipeActionsProps) {
  const { t } = useTranslation();
  const { language } = useProfile();
  const addToList = useAddToList();
  const [checklist, setChecklist] = useState<ChecklistEntry[] | null>(null);
  const { usedIds, missingIds, stockIndex } = detail;

  function addMissingToList() {
    const requests = ingredients
      .filter(({ foodId }) => missingIds.includes(foodId))
      .map((ingredient) => ({
        name: getFoodName(ingredient.foodId, language),
        ...getPurchaseAmount(ingredient),
      }));
    addToList(requests, { skipListed: true });
  }

  return (
    <>
      <ButtonRow>
        {missingIds.length > 0 ? (
          <Button
            variant={usedIds.length > 0 ? "secondary" : "primary"}
            label={t("recipes.detail.addMissing")}
            onPress={addMissingToList}
          />
        ) : null}
        {usedIds.length > 0 ? (
          <Button
            icon="check"
            label={t("recipes.cooked.action")}
            onPress={() => setChecklist(buildCookedChecklist(ingredients, stockIndex))}
          />
        ) : null}
      </ButtonRow>
      {checklist ? (
        <Sheet onClose={() => setChecklist(null)}>
          <CookedChecklist entries={checklist} />
        </Sheet>
      ) : null}
    </>
  );
}
