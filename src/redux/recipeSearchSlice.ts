import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RecipeFilter } from "@domain/recipes/filters";

type RecipeSearchState = {
  filters: RecipeFilter[];
  /** `null` while the search field is closed. */
  searchText: string | null;
};

const initialState: RecipeSearchState = { filters: [], searchText: null };

export const recipeSearchSlice = createSlice({
  name: "recipeSearch",
  initialState,
  reducers: {
    toggleRecipeFilter(state, { payload }: PayloadAction<RecipeFilter>) {
      state.filters = state.filters.includes(payload)
        ? state.filters.filter((filter) => filter !== payload)
        : [...state.filters, payload];
    },
    clearRecipeFilters(state) {
      state.filters = [];
    },
    setRecipeSearchText(state, { payload }: PayloadAction<RecipeSearchState["searchText"]>) {
      state.searchText = payload;
    },
    resetRecipeSearch: () => initialState,
  },
});

export const { clearRecipeFilters, resetRecipeSearch, setRecipeSearchText, toggleRecipeFilter } =
  recipeSearchSlice.actions;
