import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Home: undefined;
  Stock: undefined;
  Recipes: undefined;
  Lists: undefined;
  Recalls: undefined;
};

export type SettingsParamList = {
  SettingsOverview: undefined;
  DietarySettings: undefined;
  AdConsentSettings: undefined;
  DataSettings: undefined;
  About: undefined;
};

export type RootStackParamList = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: NavigatorScreenParams<SettingsParamList> | undefined;
  Scanner: undefined;
  /** `barcode` is in normalized form. */
  Product: { barcode: string };
  /** The items of a reminder, or without `itemIds` every item to use first. */
  UseFirst: { itemIds?: string[] } | undefined;
  OverdueReview: undefined;
  WasteSummary: undefined;
  RecipeDetail: { recipeId: number };
  ListDetail: { listId: string };
  Shopping: { listId: string };
  Stores: undefined;
  PriceIndex: undefined;
  /** A product without a barcode keeps its prices under its name. */
  Prices: { barcode: string | null; name: string };
  RecallDetail: { recallId: string };
  StockCheck: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
