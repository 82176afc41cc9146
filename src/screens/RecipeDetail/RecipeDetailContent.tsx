import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { SectionHeader } from "@components/layout/SectionHeader";
import { StackHeader } from "@components/layout/StackHeader";
import { scaleIngredients } from "@domain/recipes/scaling";
import { useKeepAwake } from "@hooks/useKeepAwake";
import type { RecipeDetail } from "@workflows/recipes/findRecipeDetail";

import { IngredientList } from "./components/IngredientList";
import { RecipeActions } from "./components/RecipeActions";
import { RecipeSummary } from "./components/RecipeSummary";
import { SafetyGuidance } from "./components/SafetyGuidance";
import { ServingsCard } from "./components/ServingsCard";
import { StepList } from "./components/StepList";

export function RecipeDetailContent({ detail }: { detail: RecipeDetail }) {
  const { t } = useTranslation();
  const { recipe, stockIndex, steps } = detail;
  const [servings, setServings] = useState(recipe.servings);
  const ingredients = scaleIngredients(recipe, servings);
  useKeepAwake();

  return (
    <Screen
      header={<StackHeader />}
      footer={<RecipeActions detail={detail} ingredients={ingredients} />}
    >
      <ScrollContent>
        <RecipeSummary
          recipe={recipe}
          isTranslated={recipe.language !== "en" || steps.language !== "en"}
        />
        <SectionHeader title={t("recipes.detail.ingredients")} />
        <ServingsCard recipe={recipe} servings={servings} onChange={setServings} />
        <IngredientList ingredients={ingredients} stockIndex={stockIndex} />
        <SectionHeader title={t("recipes.detail.steps")} />
        <SafetyGuidance recipe={recipe} />
        <StepList steps={steps} />
      </ScrollContent>
    </Screen>
  );
}
