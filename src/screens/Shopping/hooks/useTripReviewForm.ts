import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { findStoreByName, type Store } from "@domain/prices/store";
import { isPriceCarriedOver, selectItemPrice } from "@domain/shopping/itemPrice";
import type { ListEntry } from "@domain/shopping/listEntry";
import type { ShoppingList } from "@domain/shopping/shoppingList";
import { tripReviewSchema, type ReviewedPrice } from "@domain/shopping/tripReviewSchema";
import { usePriceFormatters } from "@hooks/usePriceFormatters";

export type TripReviewSubject = { list: ShoppingList; entries: ListEntry[]; stores: Store[] };

export function useTripReviewForm({ list, entries, stores }: TripReviewSubject) {
  const { formatPriceInput } = usePriceFormatters();
  const findStoreName = (storeId: string | null) => stores.find(({ id }) => id === storeId)?.name;

  function suggestPrice(entry: ListEntry, storeId: string | null): ReviewedPrice {
    const price = selectItemPrice(entry, entry.currentPrices, storeId);
    const isCarriedOver = price !== null && isPriceCarriedOver(price, storeId);
    return {
      itemId: entry.id,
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
      prices: entries.map((entry) => suggestPrice(entry, list.storeId)),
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
      setValue(`prices.${index}`, suggestPrice(entry, storeId));
    }
  }

  function markPriceTyped(index: number) {
    setValue(`prices.${index}.isTyped`, true);
    setValue(`prices.${index}.originStoreName`, null);
  }

  return { control, handleSubmit, selectStore, markPriceTyped };
}
