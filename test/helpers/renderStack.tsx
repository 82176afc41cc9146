import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { navigationRef } from "@navigation/navigationRef";
import type { RootStackParamList } from "@navigation/routes";

import { renderInSurface } from "./renderInSurface";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Renders a stack of two screens, with `top` pushed over `bottom`. */
export function renderStack({ bottom, top }: { bottom?: ReactNode; top?: ReactNode }) {
  const user = renderInSurface(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs">{() => bottom}</Stack.Screen>
      <Stack.Screen name="Stores">{() => top}</Stack.Screen>
    </Stack.Navigator>,
  );
  act(() => navigationRef.navigate("Stores"));
  return { user, getScreenCount: () => navigationRef.getRootState()?.routes.length };
}
