import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { match, P } from "ts-pattern";

import { EraseContext } from "@contexts/EraseContext";
import { ServicesContext } from "@contexts/ServicesContext";
import { i18n } from "@i18n/i18n";
import { OpeningScreen } from "@screens/Opening/OpeningScreen";
import { RecoveryScreen } from "@screens/Recovery/RecoveryScreen";
import { UnavailableScreen } from "@screens/Unavailable/UnavailableScreen";
import type { Services } from "@services/Services";

import { AppSurface } from "./startup/AppSurface";
import { SessionRoot } from "./startup/SessionRoot";
import { useAppFonts } from "./startup/useAppFonts";
import { useStartup } from "./startup/useStartup";

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  const { state, retry, eraseAndRestart } = useStartup(services);

  const content = match(state)
    .with({ status: "opening" }, () => <OpeningScreen />)
    .with({ status: "ready" }, ({ session }) => <SessionRoot session={session} />)
    .with({ status: "keyLost" }, () => (
      <AppSurface>
        <RecoveryScreen onRetry={retry} />
      </AppSurface>
    ))
    .with({ status: P.union("unavailable", "eraseFailed") }, ({ status }) => (
      <AppSurface>
        <UnavailableScreen cause={status} onRetry={retry} />
      </AppSurface>
    ))
    .exhaustive();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <EraseContext value={eraseAndRestart}>{areFontsReady ? content : null}</EraseContext>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
