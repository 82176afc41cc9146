import { useIsFocused } from "@react-navigation/native";

import { useProfile } from "@contexts/ProfileContext";
import { getStockHistory } from "@db/repositories/stockHistoryRepository";
import {
  countStockItemsByLocation,
  listActiveStockItems,
  STOCK_TABLE,
  type StockFilter,
  type StockRange,
} from "@db/repositories/stockRepository";
import type { StockDraft, StockItem, StockSubject } from "@domain/stock/stockItem";
import { requestReminderPermission } from "@workflows/reminders/requestReminderPermission";
import { addStockItems } from "@workflows/stock/addStockItems";
import { attachBarcode, findUnscannedStockItem } from "@workflows/stock/attachBarcode";
import { updateStockItem } from "@workflows/stock/changeStockItem";
import { HOME_SUMMARY_TABLES, readHomeSummary } from "@workflows/stock/readHomeSummary";
import { readStockEntries, STOCK_ENTRY_TABLES } from "@workflows/stock/readStockEntries";
import { dismissStockConflicts, type StockConflict } from "@workflows/stock/stockConflicts";
import { suggestStockNames } from "@workflows/stock/suggestStockNames";

import { useDatabaseQuery, usePagedDatabaseQuery } from "./useDatabaseQuery";
import { useSessionMutation } from "./useSessionMutation";
import { useToday } from "./useToday";

export function useStockEntriesQuery(filter: StockFilter) {
  return usePagedDatabaseQuery({
    queryKey: ["stock", "entries", filter],
    tables: STOCK_ENTRY_TABLES,
    keepsPreviousData: filter.kind === "search",
    readPage: ({ database }, range: StockRange) => readStockEntries(database, filter, range),
  });
}

export function useStockCountsQuery() {
  return useDatabaseQuery({
    queryKey: ["stock", "counts"],
    tables: [STOCK_TABLE],
    read: ({ database }) => countStockItemsByLocation(database),
  });
}

export function useHomeSummaryQuery() {
  const today = useToday();
  const { warnDays } = useProfile();
  return useDatabaseQuery({
    queryKey: ["stock", "home", today, warnDays],
    tables: HOME_SUMMARY_TABLES,
    subscribed: useIsFocused(),
    keepsPreviousData: true,
    read: ({ database }) => readHomeSummary(database, today, warnDays),
  });
}

/** The latest entries of a product, and those of its items that are still in stock. */
export function useStockHistoryQuery({ barcode, name }: Pick<StockSubject, "barcode" | "name">) {
  const filter: StockFilter =
    barcode === null ? { kind: "name", name } : { kind: "barcode", barcode };
  return useDatabaseQuery({
    queryKey: ["stock", "history", filter],
    tables: [STOCK_TABLE],
    read: async ({ database }) => ({
      history: await getStockHistory(database, { barcode, name }),
      activeItems: await listActiveStockItems(database, filter),
    }),
  });
}

export function useStockNamesQuery(text: string) {
  const { language } = useProfile();
  return useDatabaseQuery({
    queryKey: ["stock", "names", text, language],
    tables: [STOCK_TABLE],
    keepsPreviousData: true,
    read: ({ database }) => suggestStockNames(database, text, language),
  });
}

export function useUnscannedStockItemQuery({ name, foodId }: StockSubject) {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ["stock", "unscanned", name, foodId, today],
    tables: [STOCK_TABLE],
    read: ({ database }) => findUnscannedStockItem(database, { name, foodId }, today),
  });
}

export function useAddStockItemMutation() {
  return useSessionMutation(async (session, draft: StockDraft) => {
    await addStockItems(session.database, session.services, [draft]);
    void requestReminderPermission(session);
  });
}

/** Saves the fields that `draft` has onto the item `id`. */
export function useSaveStockItemMutation() {
  return useSessionMutation((session, { id, draft }: { id: string; draft: Partial<StockDraft> }) =>
    updateStockItem(session, id, draft),
  );
}

export function useAttachBarcodeMutation() {
  return useSessionMutation(
    ({ database }, { item, subject }: { item: StockItem; subject: StockSubject }) =>
      attachBarcode(database, item, subject),
  );
}

export function useDismissConflictsMutation() {
  return useSessionMutation(({ database }, conflicts: StockConflict[]) =>
    dismissStockConflicts(database, conflicts),
  );
}
