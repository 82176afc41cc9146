import type { ItemPrice } from "./itemPrice";
import type { ListItem, ShoppingList } from "./shoppingList";
import { getFoodLineage } from "../catalog/food";
import type { ProductSummary } from "../product/product";
import type { MatchKind } from "../recalls/recallMatch";
import { hasPlaceholderName } from "../stock/stockItem";
import { normalizeText } from "../text/normalize";

/** A list item as it is shown. Only one with a barcode has a `product` or a `recallKind`. */
export type ListEntry = ListItem & {
  /** The price for the list's store. */
  price: ItemPrice | null;
  product: ProductSummary | null;
  recallKind: MatchKind | null;
};

/** `entries` is ordered by category, then by name. */
export type ListContent = { list: ShoppingList; entries: ListEntry[] };

/** An item scanned before its lookup finished has its barcode as name; this fills it in. */
export function completeListItem(item: ListItem, product: ProductSummary | null): ListItem {
  if (!product?.name || !hasPlaceholderName(item)) return item;
  const category = item.category === "other" ? product.category : item.category;
  return { ...item, name: product.name, foodId: product.foodId, category };
}

/**
 * Returns the barcode-less item that `product` stands for: one with the same name, else one with
 * its food, else one with a more generic food ("cheese" for a Comté). Earlier items win.
 */
export function findItemForProduct<Item extends Pick<ListItem, "barcode" | "name" | "foodId">>(
  items: readonly Item[],
  product: Pick<ProductSummary, "name" | "foodId">,
): Item | undefined {
  const candidates = items.filter((item) => item.barcode === null);
  if (candidates.length === 0) return undefined;
  const productName = normalizeText(product.name ?? "");
  const foodIds = product.foodId ? getFoodLineage(product.foodId) : [];
  const matches = [
    ...candidates.filter((item) => normalizeText(item.name) === productName),
    ...foodIds.flatMap((foodId) => candidates.filter((item) => item.foodId === foodId)),
  ];
  return matches[0];
}
