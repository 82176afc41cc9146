import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { StorageLocation } from "@data/vocabulary";

const initialState: { location: StorageLocation } = { location: "fridge" };

export const stockViewSlice = createSlice({
  name: "stockView",
  initialState,
  reducers: {
    selectStockLocation(state, action: PayloadAction<StorageLocation>) {
      state.location = action.payload;
    },
  },
});

export const { selectStockLocation } = stockViewSlice.actions;
