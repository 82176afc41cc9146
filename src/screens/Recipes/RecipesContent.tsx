import type { FlashListRef } from "@shopify/flash-list";
import { useDeferredValue, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { AdSlot } from "@components/ads/AdSlot";
import { ScrollContent } from "@components/layout/ScrollContent";
import { VirtualList } from "@components/layout/VirtualList";
import { SPACING } from "@constants/theme";
import { filterMatches } from "@domain/recipes/filters";
import type { RecipeMatch } from "@domain/recipes/ranking";
import { useAppSelector } from "@redux/store";
import type { RecipeSuggestions } from "@workflows/recipes/suggestRecipes";

import { RecipeCard } from "./components/RecipeCard";
import { SuggestionNotices } from "./components/SuggestionNotices";
import { RecipesEmpty } from "./RecipesEmpty";

type RecipesContentProps = { suggestions: RecipeSuggestions; onRetry: () => void };

export function RecipesContent({ suggestions, onRetry }: RecipesContentProps) {
  const { filters, searchText } = useDeferredValue(useAppSelector((state) => state.recipeSearch));
  const text = searchText ?? "";
  const matches = filterMatches(suggestions.matches, { text, filters });
  const isNarrowed = text !== "" || filters.length > 0;
  const notices = (
    <SuggestionNotices suggestions={suggestions} isNarrowed={isNarrowed} onRetry={onRetry} />
  );

  const listRef = useRef<FlashListRef<RecipeMatch>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [text, filters]);

  if (matches.length === 0) {
    return (
      <ScrollContent>
        {notices}
        <RecipesEmpty />
      </ScrollContent>
    );
  }
  return (
    <VirtualList
      ref={listRef}
      data={matches}
      keyExtractor={({ recipe }) => String(recipe.id)}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <RecipeCard match={item} />
        </View>
      )}
      ListHeaderComponent={notices}
      ListFooterComponent={AdSlot}
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: SPACING.md } });
