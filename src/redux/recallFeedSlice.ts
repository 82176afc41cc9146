import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RecallCategory } from "@domain/recalls/recallVocabulary";

type RecallFeedState = {
  category: RecallCategory | null;
  /** `null` while the search field is closed. */
  searchText: string | null;
};

const initialState: RecallFeedState = { category: null, searchText: null };

export const recallFeedSlice = createSlice({
  name: "recallFeed",
  initialState,
  reducers: {
    selectRecallCategory(state, { payload }: PayloadAction<RecallFeedState["category"]>) {
      state.category = payload;
    },
    setRecallSearchText(state, { payload }: PayloadAction<RecallFeedState["searchText"]>) {
      state.searchText = payload;
    },
    resetRecallFilters: () => initialState,
  },
});

export const { resetRecallFilters, selectRecallCategory, setRecallSearchText } =
  recallFeedSlice.actions;
