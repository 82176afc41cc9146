import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { Provider as StoreProvider } from "react-redux";

import { SnackbarHost } from "@components/feedback/SnackbarHost";
import { SheetHost } from "@components/layout/SheetHost";
import { THEMES, type Theme } from "@constants/theme";
import { ThemeContext } from "@contexts/ThemeContext";
import type { ThemePreference } from "@domain/profile/profile";
import { navigationRef } from "@navigation/navigationRef";
import { createAppStore } from "@redux/store";
import { CrashScreen } from "@screens/Crash/CrashScreen";

function toNavigationTheme({ scheme, colors }: Theme) {
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

type AppSurfaceProps = { children: ReactNode; themePreference?: ThemePreference };

/** What any screen needs, with or without a session: theme, UI state, sheets and snackbar. */
export function AppSurface({ children, themePreference = "system" }: AppSurfaceProps) {
  const [store] = useState(createAppStore);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[themePreference === "system" ? systemScheme : themePreference];

  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeContext value={theme}>
      <StoreProvider store={store}>
        <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <NavigationContainer
            ref={navigationRef}
            theme={toNavigationTheme(theme)}
            documentTitle={{ enabled: false }}
          >
            <SheetHost>{children}</SheetHost>
          </NavigationContainer>
        </ErrorBoundary>
        <SnackbarHost />
      </StoreProvider>
    </ThemeContext>
  );
}
