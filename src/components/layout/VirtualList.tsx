import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";

import { SPACING } from "@constants/theme";

import { useScrollEndPadding } from "./useScrollEndPadding";

type VirtualListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  hasFloatingAction?: boolean;
};

/** A recycling list with the page margins. */
export function VirtualList<Item>({ hasFloatingAction, ...props }: VirtualListProps<Item>) {
  const paddingBottom = useScrollEndPadding(hasFloatingAction);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Anchoring would leave a row that is sorted to the top above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      {...props}
    />
  );
}
