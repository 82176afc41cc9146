import { AppState } from "react-native";

import type { AppStateService } from "./AppStateService";

export const systemAppState: AppStateService = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
};
