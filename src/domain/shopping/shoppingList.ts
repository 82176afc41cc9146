import type { FoodId } from "@data/catalog/foods";
import type { ListCategory } from "@data/vocabulary";

import type { Amount } from "../money/money";
import type { ProductReference } from "../prices/productKey";

export type ShoppingList = {
  id: string;
  name: string;
  /** The store chosen in shopping mode, which estimates prefer. */
  storeId: string | null;
  createdAt: string;
  lastUsedAt: string;
};

export type ShoppingListSummary = ShoppingList & {
  itemCount: number;
  tickedCount: number;
  /** The first few items, for their illustrations. */
  previewItems: Pick<ListItem, "id" | "foodId" | "category">[];
};

export type ListItem = ProductReference &
  Amount & {
    id: string;
    listId: string;
    foodId: FoodId | null;
    category: ListCategory;
    /** The price that the user typed, per piece, kilogram or litre according to `unit`. */
    estUnitPriceCents: number | null;
    /** The store that was chosen when the user typed that price in shopping mode. */
    priceStoreId: string | null;
  };

/** What is remembered about a product from the last time it was put on any list. */
export type ListItemHistoryEntry = ProductReference &
  Amount & { correctedCategory: ListCategory | null; lastAddedAt: string };
