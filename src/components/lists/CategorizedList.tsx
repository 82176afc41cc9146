import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import type { ListCategory } from "@data/vocabulary";
import type { ListEntry } from "@domain/shopping/listEntry";

import { groupRows, type GroupedEntry } from "../layout/groupRows";
import { GroupedRow } from "../layout/RowGroup";
import { GroupLabel } from "../layout/SectionHeader";
import { VirtualList } from "../layout/VirtualList";

type CategorizedListProps = {
  entries: readonly ListEntry[];
  renderEntry: (entry: ListEntry) => ReactElement;
  /** The list scrolls to this item when it is set, or when the item arrives. */
  revealedItemId: string | null;
  header?: ReactElement;
  footer?: ReactElement;
};

export function CategorizedList({
  entries,
  renderEntry,
  revealedItemId,
  header,
  footer,
}: CategorizedListProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<GroupedEntry<ListEntry, ListCategory>>>(null);
  const rows = groupRows(
    entries,
    (entry) => entry.category,
    (entry) => entry.id,
  );

  const isRevealedItemListed = entries.some((entry) => entry.id === revealedItemId);
  const scrollToItem = useEffectEvent((itemId: string) => {
    const index = rows.findIndex((row) => row.key === itemId);
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
  });
  useEffect(() => {
    if (revealedItemId && isRevealedItemListed) scrollToItem(revealedItemId);
  }, [revealedItemId, isRevealedItemListed]);

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: row }) =>
        row.type === "label" ? (
          <GroupLabel title={t(`common.categories.${row.group}`)} />
        ) : (
          <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
            {renderEntry(row.item)}
          </GroupedRow>
        )
      }
    />
  );
}
