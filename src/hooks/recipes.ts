import { useIsFocused } from "@react-navigation/native";

import { useProfile } from "@contexts/ProfileContext";
import type { CalendarDate } from "@domain/date/calendarDate";
import { findRecipeDetail } from "@workflows/recipes/findRecipeDetail";
import { findTopRecipe, suggestRecipes } from "@workflows/recipes/suggestRecipes";
import type { Session } from "@workflows/session";
import { STOCK_ENTRY_TABLES } from "@workflows/stock/readStockEntries";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useToday } from "./useToday";

/**
 * Reads only while the screen is in view. The profile is in the key, so that a screen that
 * regains focus never shows the results of an earlier profile while it reads again.
 */
function useRecipeQuery<Data>(
  key: string | number,
  read: (session: Session, today: CalendarDate) => Promise<Data>,
) {
  const { allergens, diet, language } = useProfile();
  const today = useToday();
  const isFocused = useIsFocused();
  return useDatabaseQuery({
    queryKey: ["recipes", key, today, allergens, diet, language],
    tables: STOCK_ENTRY_TABLES,
    subscribed: isFocused,
    read: (session) => read(session, today),
  });
}

export function useRecipeSuggestionsQuery() {
  return useRecipeQuery("suggestions", suggestRecipes);
}

export function useTopRecipeQuery() {
  return useRecipeQuery("top", findTopRecipe);
}

export function useRecipeDetailQuery(recipeId: number) {
  return useRecipeQuery(recipeId, (session, today) => findRecipeDetail(session, recipeId, today));
}
