import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { getProductKey } from "@domain/prices/productKey";
import { findStoreByName, type Store } from "@domain/prices/store";
import { isPriceCarriedOver, selectItemPrice, type ItemPrice } from "@domain/shopping/itemPrice";
import type { ListEntry } from "@domain/shopping/listEntry";
import type { ShoppingList } from "@domain/shopping/shoppingList";
import { tripReviewSchema, type ReviewedPrice } from "@domain/shopping/tripReviewSchema";
import { useCurrentPricesQuery } from "@hooks/prices";
import { usePriceFormatters } from "@hooks/usePriceFormatters";

export type TripReviewSubject = { list: ShoppingList; entries: ListEntry[]; stores: Store[] };

export function useTripReviewForm({ list, entries, stores }: TripReviewSubject) {
  const { formatPriceInput } = usePriceFormatters();
  const { data: currentPrices } = useCurrentPricesQuery(entries.map(getProductKey));
  const findStoreName = (storeId: string | null) => stores.find(({ id }) => id === storeId)?.name;

  function suggestPrice(
    itemId: string,
    price: ItemPrice | null,
    storeId: string | null,
  ): ReviewedPrice {
    const isCarriedOver = price !== null && isPriceCarriedOver(price, storeId);
    return {
      itemId,
      text: formatPriceInput(price?.unitPriceCents),
      originStoreName: isCarriedOver ? (findStoreName(price.storeId) ?? null) : null,
      isConfirmed: false,
      isTyped: false,
    };
  }

  const { control, handleSubmit, getValues, setValue, clearErrors } = useForm({
    resolver: zodResolver(tripReviewSchema),
    defaultValues: {
      recordsPrices: true,
      storeName: findStoreName(list.storeId) ?? "",
      prices: entries.map(({ id, price }) => suggestPrice(id, price, list.storeId)),
      addsToStock: true,
      stockItemIds: entries.map(({ id }) => id),
    },
  });

  /** Each price that the user has not typed follows the chosen store. */
  function selectStore(storeName: string) {
    const storeId = findStoreByName(stores, storeName)?.id ?? null;
    setValue("storeName", storeName);
    clearErrors("storeName");
    for (const [index, entry] of entries.entries()) {
      if (getValues(`prices.${index}.isTyped`)) continue;
      const records = currentPrices?.get(getProductKey(entry));
      const price = records ? selectItemPrice(entry, records, storeId) : entry.price;
      setValue(`prices.${index}`, suggestPrice(entry.id, price, storeId));
    }
  }

  function markPriceTyped(index: number) {
    setValue(`prices.${index}.isTyped`, true);
    setValue(`prices.${index}.originStoreName`, null);
  }

  return { control, handleSubmit, selectStore, markPriceTyped };
}
