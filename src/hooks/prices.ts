import { useTranslation } from "react-i18next";

import { getCurrentPrices } from "@db/repositories/priceRepository";
import type { ProductReference } from "@domain/prices/productKey";
import { recordPrice, removePrice, type PriceRequest } from "@workflows/shopping/changePrices";
import {
  PRICE_TABLES,
  readPriceIndexPage,
  readProductPrices,
  type PriceIndexEntry,
} from "@workflows/shopping/readPrices";

import { useDatabaseQuery, usePagedDatabaseQuery } from "./useDatabaseQuery";
import { useSessionMutation } from "./useSessionMutation";
import { useSnackbar } from "./useSnackbar";

export function useProductPricesQuery({ barcode, name }: ProductReference) {
  return useDatabaseQuery({
    queryKey: ["productPrices", barcode, name],
    tables: PRICE_TABLES,
    read: ({ database }) => readProductPrices(database, { barcode, name }),
  });
}

export function useCurrentPricesQuery(productKeys: readonly string[]) {
  return useDatabaseQuery({
    queryKey: ["currentPrices", productKeys],
    tables: ["price_records", "stores"],
    read: ({ database }) => getCurrentPrices(database, productKeys),
  });
}

export function usePriceIndexQuery(searchText: string) {
  return usePagedDatabaseQuery<PriceIndexEntry>({
    queryKey: ["priceIndex", searchText],
    tables: PRICE_TABLES,
    keepsPreviousData: true,
    readPage: ({ database }, range) => readPriceIndexPage(database, searchText, range),
  });
}

export function useRecordPriceMutation() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useSessionMutation(recordPrice, {
    onSuccess: () => showSnackbar({ text: t("prices.recorded") }),
  });
}

/** Offers Undo in the snackbar. */
export function useDeletePriceMutation() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { mutate: restorePrice } = useSessionMutation(recordPrice);

  return useSessionMutation((session, price: PriceRequest) => removePrice(session, price.id), {
    onSuccess: (_result, price) =>
      showSnackbar({
        text: t("prices.deleted"),
        actions: [{ label: t("common.actions.undo"), onPress: () => restorePrice(price) }],
      }),
  });
}
