import { useTranslation } from "react-i18next";

import { deleteScanBatchEntries, saveScanBatchEntries } from "@db/repositories/scanBatchRepository";
import type { ScanBatchEntry } from "@domain/product/scanBatch";
import type { StockDraft } from "@domain/stock/stockItem";
import { addScanBatchToStock } from "@workflows/scanBatch/addScanBatchToStock";
import { addScanToBatch } from "@workflows/scanBatch/addScanToBatch";
import { editScanBatchEntry } from "@workflows/scanBatch/editScanBatchEntry";
import { getScanBatch, SCAN_BATCH_READ_TABLES } from "@workflows/scanBatch/getScanBatch";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSessionMutation } from "./useSessionMutation";
import { useSnackbar } from "./useSnackbar";
import { useToday } from "./useToday";

export function useScanBatchQuery() {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ["scanBatch", today],
    tables: SCAN_BATCH_READ_TABLES,
    keepsPreviousData: true,
    read: ({ database }) => getScanBatch(database, today),
  });
}

export function useAddScanToBatchMutation() {
  return useSessionMutation(addScanToBatch);
}

export function useEditScanBatchEntryMutation() {
  return useSessionMutation((session, edit: { entry: ScanBatchEntry; draft: StockDraft }) =>
    editScanBatchEntry(session, edit.entry, edit.draft),
  );
}

/** Makes an entry a stock item of its own, instead of updating the one that it matched. */
export function useSeparateScanBatchEntryMutation() {
  return useSessionMutation(({ database }, entry: ScanBatchEntry) =>
    saveScanBatchEntries(database, [{ ...entry, isSeparate: true }]),
  );
}

/** Offers Undo in the snackbar. */
export function useRemoveScanBatchEntriesMutation() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const restoreMutation = useSessionMutation(({ database }, entries: ScanBatchEntry[]) =>
    saveScanBatchEntries(database, entries),
  );
  return useSessionMutation(
    ({ database }, entries: ScanBatchEntry[]) => deleteScanBatchEntries(database, entries),
    {
      onSuccess: (_result, entries) =>
        showSnackbar({
          text: t("scanner.batch.removed", { count: entries.length }),
          actions: [
            { label: t("common.actions.undo"), onPress: () => restoreMutation.mutate(entries) },
          ],
        }),
    },
  );
}

export function useAddScanBatchToStockMutation() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useSessionMutation(addScanBatchToStock, {
    onSuccess: (count) => {
      if (count > 0) showSnackbar({ text: t("scanner.batch.added", { count }) });
    },
  });
}
