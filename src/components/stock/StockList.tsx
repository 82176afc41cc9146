import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "@contexts/ProfileContext";
import type { StockFilter } from "@db/repositories/stockRepository";
import { getDueDate, getExpiryState } from "@domain/expiry/expiryState";
import { useStockEntriesQuery } from "@hooks/stock";
import { useToday } from "@hooks/useToday";
import type { StockEntry } from "@workflows/stock/readStockEntries";

import { StockItemSheet } from "./StockItemSheet";
import { StockRow } from "./StockRow";
import { useStockRowControls } from "./useStockRowControls";
import { ErrorState } from "../feedback/ErrorState";
import { ListSkeleton } from "../feedback/Skeleton";
import { groupRows } from "../layout/groupRows";
import { GroupedRow } from "../layout/RowGroup";
import { GroupLabel } from "../layout/SectionHeader";
import { VirtualList } from "../layout/VirtualList";

type StockListProps = { filter: StockFilter; emptyState: ReactNode; hasFloatingAction?: boolean };

/** The active items that match `filter`, paged, in sections by expiry state. */
export function StockList({ filter, emptyState, hasFloatingAction }: StockListProps) {
  const { t } = useTranslation();
  const { warnDays } = useProfile();
  const today = useToday();
  const { data: entries, isError, refetch, loadNextPage } = useStockEntriesQuery(filter);
  const { rowProps, sheetProps } = useStockRowControls();

  const getSection = ({ item }: StockEntry) =>
    getDueDate(item) === null ? "undated" : getExpiryState(item, today, warnDays);

  function renderContent() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!entries) return <ListSkeleton />;
    if (entries.length === 0) return emptyState;
    return (
      <VirtualList
        data={groupRows(entries, getSection, ({ item }) => item.id)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        hasFloatingAction={hasFloatingAction}
        keyboardDismissMode="on-drag"
        onEndReached={loadNextPage}
        renderItem={({ item: row }) =>
          row.type === "label" ? (
            <GroupLabel title={t(`stock.sections.${row.group}`)} />
          ) : (
            <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
              <StockRow entry={row.item} showsLocation={filter.kind !== "location"} {...rowProps} />
            </GroupedRow>
          )
        }
      />
    );
  }

  return (
    <>
      {renderContent()}
      <StockItemSheet {...sheetProps} />
    </>
  );
}
