import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@components/buttons/Chip";
import { ChipGroup } from "@components/buttons/ChipGroup";
import { IconButton } from "@components/buttons/IconButton";
import { SearchField } from "@components/forms/SearchField";
import { TabHeader } from "@components/layout/TabHeader";
import { SPACING } from "@constants/theme";
import { useProfile } from "@contexts/ProfileContext";
import { listRecipeFilters } from "@domain/recipes/filters";
import {
  clearRecipeFilters,
  setRecipeSearchText,
  toggleRecipeFilter,
} from "@redux/recipeSearchSlice";
import { useAppDispatch, useAppSelector } from "@redux/store";

export function RecipesHeader() {
  const { t } = useTranslation();
  const { diet } = useProfile();
  const dispatch = useAppDispatch();
  const { filters, searchText } = useAppSelector((state) => state.recipeSearch);
  const isSearching = searchText !== null;

  const searchButton = (
    <IconButton
      icon={isSearching ? "close" : "magnify"}
      label={t(isSearching ? "recipes.closeSearch" : "common.actions.search")}
      onPress={() => dispatch(setRecipeSearchText(isSearching ? null : ""))}
    />
  );
  return (
    <View style={styles.header}>
      <TabHeader title={t("common.tabs.Recipes")} actions={searchButton} />
      {isSearching ? (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t("recipes.search")}
            value={searchText}
            onChangeText={(text) => dispatch(setRecipeSearchText(text))}
          />
        </View>
      ) : null}
      <ChipGroup isScrollable label={t("recipes.filtersLabel")}>
        <Chip
          role="checkbox"
          label={t("recipes.filters.all")}
          isSelected={filters.length === 0}
          onPress={() => dispatch(clearRecipeFilters())}
        />
        {listRecipeFilters(diet).map((filter) => (
          <Chip
            key={filter}
            role="checkbox"
            label={t(`recipes.filters.${filter}`)}
            isSelected={filters.includes(filter)}
            onPress={() => dispatch(toggleRecipeFilter(filter))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
