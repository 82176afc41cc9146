import type { ListItem } from "./shoppingList";
import { getPriceUnit } from "../money/money";
import type { PriceRecord } from "../prices/priceRecord";

export type ItemPrice = {
  unitPriceCents: number;
  /** The store at which the price was seen; `null` for an estimate typed on the list. */
  storeId: string | null;
};

/**
 * Returns the price that the user typed, else the latest record at `storeId`, else the latest at
 * any store. `currentPrices` is latest first; a record in another price unit does not apply.
 */
export function selectItemPrice(
  item: ListItem,
  currentPrices: readonly PriceRecord[],
  storeId: string | null,
): ItemPrice | null {
  if (item.estUnitPriceCents !== null) {
    return { unitPriceCents: item.estUnitPriceCents, storeId: item.priceStoreId };
  }
  const records = currentPrices.filter((record) => record.priceUnit === getPriceUnit(item.unit));
  const record = records.find((candidate) => candidate.storeId === storeId) ?? records[0];
  return record ? { unitPriceCents: record.priceCents, storeId: record.storeId } : null;
}

/** A carried-over price was seen at another store, and is recorded only if the user confirms it. */
export function isPriceCarriedOver(price: ItemPrice, storeId: string | null): boolean {
  return price.storeId !== null && price.storeId !== storeId;
}
