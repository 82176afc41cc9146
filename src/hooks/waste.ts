import { useIsFocused } from "@react-navigation/native";

import { STOCK_TABLE } from "@db/repositories/stockRepository";
import { readWasteSummary, readWasteTotals } from "@workflows/waste/readWasteSummary";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useToday } from "./useToday";

export function useWasteTotalsQuery() {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ["waste", "totals", today],
    tables: [STOCK_TABLE],
    subscribed: useIsFocused(),
    keepsPreviousData: true,
    read: ({ database }) => readWasteTotals(database, today),
  });
}

export function useWasteSummaryQuery() {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ["waste", "summary", today],
    tables: [STOCK_TABLE],
    keepsPreviousData: true,
    read: ({ database }) => readWasteSummary(database, today),
  });
}
