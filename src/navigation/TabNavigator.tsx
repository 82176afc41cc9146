import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useProductLookupSync } from "@hooks/useProductLookupSync";
import { useRecallSync } from "@hooks/useRecallSync";
import { useReminderSync } from "@hooks/useReminderSync";
import { HomeScreen } from "@screens/Home/HomeScreen";
import { ListsScreen } from "@screens/Lists/ListsScreen";
import { RecallsScreen } from "@screens/Recalls/RecallsScreen";
import { RecipesScreen } from "@screens/Recipes/RecipesScreen";
import { StockScreen } from "@screens/Stock/StockScreen";

import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";
import { useNotificationLinks } from "./useNotificationLinks";

const Tab = createBottomTabNavigator<TabParamList>();

/** Mounted from the end of first run onwards, so it also starts the work that needs no screen. */
export function TabNavigator() {
  useReminderSync();
  useRecallSync();
  useProductLookupSync();
  useNotificationLinks();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Stock" component={StockScreen} />
      <Tab.Screen name="Recipes" component={RecipesScreen} />
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Recalls" component={RecallsScreen} />
    </Tab.Navigator>
  );
}
