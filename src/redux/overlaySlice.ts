import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type SnackbarMessage = {
  text: string;
  isError?: boolean;
  actions?: { label: string; onPress: () => void }[];
};

type OverlayState = {
  snackbar: SnackbarMessage | null;
  /** Height of the focused screen's bottom bars, which the snackbar stays above. */
  bottomBarHeight: number;
  openSheetCount: number;
};

const initialState: OverlayState = { snackbar: null, bottomBarHeight: 0, openSheetCount: 0 };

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
    setBottomBarHeight(state, action: PayloadAction<number>) {
      state.bottomBarHeight = action.payload;
    },
    registerSheet(state) {
      state.openSheetCount += 1;
    },
    unregisterSheet(state) {
      state.openSheetCount -= 1;
    },
  },
});

export const { showSnackbar, hideSnackbar, setBottomBarHeight, registerSheet, unregisterSheet } =
  overlaySlice.actions;
