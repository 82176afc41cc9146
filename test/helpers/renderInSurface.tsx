import { render, userEvent } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { i18n } from "@i18n/i18n";

import { registerCleanup } from "./cleanup";
import { AppSurface } from "../../src/startup/AppSurface";

function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <AppSurface>{children}</AppSurface>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a component that needs no session, with the theme, sheets and snackbar. */
export function renderInSurface(element: ReactElement) {
  const { unmount } = render(element, { wrapper: Providers });
  registerCleanup(unmount);
  return userEvent.setup();
}
