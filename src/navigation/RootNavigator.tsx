import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useProfile } from "@contexts/ProfileContext";
import { FirstRunScreen } from "@screens/FirstRun/FirstRunScreen";
import { ListDetailScreen } from "@screens/ListDetail/ListDetailScreen";
import { OverdueReviewScreen } from "@screens/OverdueReview/OverdueReviewScreen";
import { PriceIndexScreen } from "@screens/PriceIndex/PriceIndexScreen";
import { PricesScreen } from "@screens/Prices/PricesScreen";
import { ProductScreen } from "@screens/Product/ProductScreen";
import { RecallDetailScreen } from "@screens/RecallDetail/RecallDetailScreen";
import { RecipeDetailScreen } from "@screens/RecipeDetail/RecipeDetailScreen";
import { ScannerScreen } from "@screens/Scanner/ScannerScreen";
import { ShoppingScreen } from "@screens/Shopping/ShoppingScreen";
import { StockCheckScreen } from "@screens/StockCheck/StockCheckScreen";
import { StoresScreen } from "@screens/Stores/StoresScreen";
import { UseFirstScreen } from "@screens/UseFirst/UseFirstScreen";
import { WasteSummaryScreen } from "@screens/WasteSummary/WasteSummaryScreen";

import type { RootStackParamList } from "./routes";
import { SettingsNavigator } from "./SettingsNavigator";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 a swipe anywhere goes back, which competes with swiping a stock row to consume it.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { hasCompletedFirstRun } = useProfile();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCompletedFirstRun ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Settings" component={SettingsNavigator} />
          <Stack.Screen name="ListDetail" component={ListDetailScreen} />
          <Stack.Screen name="OverdueReview" component={OverdueReviewScreen} />
          <Stack.Screen name="PriceIndex" component={PriceIndexScreen} />
          <Stack.Screen name="Prices" component={PricesScreen} />
          <Stack.Screen name="Product" component={ProductScreen} options={EDGE_SWIPE_ONLY} />
          <Stack.Screen name="RecallDetail" component={RecallDetailScreen} />
          <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          <Stack.Screen name="Shopping" component={ShoppingScreen} />
          <Stack.Screen name="StockCheck" component={StockCheckScreen} />
          <Stack.Screen name="Stores" component={StoresScreen} />
          <Stack.Screen name="UseFirst" component={UseFirstScreen} options={EDGE_SWIPE_ONLY} />
          <Stack.Screen name="WasteSummary" component={WasteSummaryScreen} />
        </>
      ) : (
        <Stack.Screen name="FirstRun" component={FirstRunScreen} />
      )}
    </Stack.Navigator>
  );
}
