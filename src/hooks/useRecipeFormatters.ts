import { useTranslation } from "react-i18next";

import { useProfile } from "@contexts/ProfileContext";
import type { FoodId } from "@data/catalog/foods";
import { getFoodName } from "@domain/catalog/food";
import type { RecipeAmount } from "@domain/recipes/recipe";

import { useFormatters } from "./useFormatters";

/** English keeps the capital of these within a sentence; French and Spanish do not. */
const ENGLISH_PROPER_NOUNS =
  /^(Brussels|Camembert|Cheddar|Comté|Emmental|Greek|Parmesan|Reblochon)/;

const QUARTER_GLYPHS = ["", "¼", "½", "¾"];

/** `quantity` is a multiple of 0.25: 1.5 is "1½". */
function formatFraction(quantity: number): string {
  return `${Math.floor(quantity) || ""}${QUARTER_GLYPHS[(quantity % 1) * 4]}`;
}

export function useRecipeFormatters() {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { formatQuantity } = useFormatters();

  return {
    /** The distinct names, as they are written within a sentence. */
    listFoodNames: (foodIds: readonly FoodId[]) =>
      [...new Set(foodIds)].map((foodId) => {
        const name = getFoodName(foodId, language);
        if (language === "en" && ENGLISH_PROPER_NOUNS.test(name)) return name;
        return name.charAt(0).toLowerCase() + name.slice(1);
      }),

    /** "45 min", "2 h" or "1 h 15 min". */
    formatDuration(totalMinutes: number): string {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t("recipes.duration.minutes", { minutes });
      return t(minutes === 0 ? "recipes.duration.hours" : "recipes.duration.mixed", {
        hours,
        minutes,
      });
    },

    /** "125 g", "1.2 L", "½ tsp" or "2 cloves". */
    formatAmount({ quantity, unit }: RecipeAmount): string {
      if (unit === "g" || unit === "ml") {
        const largeUnit = unit === "g" ? "kg" : "l";
        return quantity < 1000
          ? formatQuantity(quantity, unit)
          : formatQuantity(quantity / 1000, largeUnit);
      }
      const amount = formatFraction(quantity);
      if (unit === "pcs") return amount;
      if (unit === "tbsp" || unit === "tsp") return t(`recipes.units.${unit}`, { amount });
      return t(`recipes.units.${unit}`, { count: quantity });
    },
  };
}
