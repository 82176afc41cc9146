import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type SnackbarMessage = {
  text: string;
  isError?: boolean;
  actions?: { label: string; onPress: () => void }[];
};

type OverlayState = { snackbar: SnackbarMessage | null; openSheetCount: number };

const initialState: OverlayState = { snackbar: null, openSheetCount: 0 };

export const overlaySlice = createSlice({
  name: "overlay",
  initialState,
  reducers: {
    showSnackbar(state, action: PayloadAction<SnackbarMessage>) {
      state.snackbar = action.payload;
    },
    hideSnackbar(state) {
      state.snackbar = null;
    },
    registerSheet(state) {
      state.openSheetCount += 1;
    },
    unregisterSheet(state) {
      state.openSheetCount -= 1;
    },
  },
});

export const { showSnackbar, hideSnackbar, registerSheet, unregisterSheet } = overlaySlice.actions;
