import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AboutScreen } from "@screens/About/AboutScreen";
import { AdConsentSettingsScreen } from "@screens/AdConsentSettings/AdConsentSettingsScreen";
import { DataSettingsScreen } from "@screens/DataSettings/DataSettingsScreen";
import { DietarySettingsScreen } from "@screens/DietarySettings/DietarySettingsScreen";
import { SettingsOverviewScreen } from "@screens/SettingsOverview/SettingsOverviewScreen";

import type { SettingsParamList } from "./routes";

const Stack = createNativeStackNavigator<SettingsParamList>();

export function SettingsNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SettingsOverview" component={SettingsOverviewScreen} />
      <Stack.Screen name="DietarySettings" component={DietarySettingsScreen} />
      <Stack.Screen name="AdConsentSettings" component={AdConsentSettingsScreen} />
      <Stack.Screen name="DataSettings" component={DataSettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
