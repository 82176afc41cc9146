import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";

import { overlaySlice } from "./overlaySlice";
import { recallFeedSlice } from "./recallFeedSlice";
import { recipeSearchSlice } from "./recipeSearchSlice";
import { stockViewSlice } from "./stockViewSlice";

const rootReducer = combineSlices(overlaySlice, recallFeedSlice, recipeSearchSlice, stockViewSlice);

/** UI state only; data lives in SQLite. Nothing here is persisted. */
export function createAppStore() {
  return configureStore({
    reducer: rootReducer,
    // Snackbar actions hold callbacks, and Immer already freezes the state.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
}

export const useAppDispatch =
  useDispatch.withTypes<ReturnType<typeof createAppStore>["dispatch"]>();
export const useAppSelector = useSelector.withTypes<ReturnType<typeof rootReducer>>();
