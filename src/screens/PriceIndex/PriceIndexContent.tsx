import { GroupedRow } from "@components/layout/RowGroup";
import { VirtualList } from "@components/layout/VirtualList";
import type { PriceIndexEntry } from "@workflows/shopping/readPrices";

import { PriceIndexRow } from "./components/PriceIndexRow";

type PriceIndexContentProps = { entries: PriceIndexEntry[]; onEndReached: () => void };

export function PriceIndexContent({ entries, onEndReached }: PriceIndexContentProps) {
  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.productKey}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
          <PriceIndexRow entry={item} />
        </GroupedRow>
      )}
    />
  );
}
