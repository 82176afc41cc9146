import { useRecyclingState } from "@shopify/flash-list";
import { replaceEqualDeep } from "@tanstack/react-query";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { isCounted } from "@domain/stock/quantity";
import type { StockItem } from "@domain/stock/stockItem";
import type { StockActions } from "@hooks/useStockActions";
import type { StockEntry } from "@workflows/stock/readStockEntries";

import { ExpiryBadge } from "./ExpiryBadge";
import { StockSwipeable } from "./StockSwipeable";
import { StockWarnings } from "./StockWarnings";
import { UseOneButton } from "./UseOneButton";
import { useStockItemDetails } from "./useStockItemDetails";
import { ListRow } from "../layout/ListRow";
import { ProductThumbnail } from "../product/ProductThumbnail";

const SKIPS_LIST_LAYOUT = true;

type StockRowProps = {
  entry: StockEntry;
  showsLocation: boolean;
  actions: StockActions;
  onPress: (item: StockItem) => void;
};

function StockRowContent({ entry, showsLocation, actions, onPress }: StockRowProps) {
  const { t } = useTranslation();
  const { item } = entry;
  const details = useStockItemDetails(item, showsLocation);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [item.id]);
  const actionNames = isCounted(item)
    ? (["consumeOne", "consume", "discard"] as const)
    : (["consume", "discard"] as const);

  return (
    <StockSwipeable
      item={item}
      actions={actions}
      onSwipingChange={(value) => setIsSwiping(value, SKIPS_LIST_LAYOUT)}
    >
      <ListRow
        title={item.name}
        subtitle={details}
        leading={
          <ProductThumbnail barcode={item.barcode} foodId={item.foodId} category={item.category} />
        }
        value={<ExpiryBadge item={item} />}
        action={
          isCounted(item) && (
            <UseOneButton name={item.name} onPress={() => actions.consumeOne(item)} />
          )
        }
        accessibilityActions={actionNames.map((name) => ({
          name,
          label: t(`stock.actions.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const actionName = actionNames.find((name) => name === nativeEvent.actionName);
          if (actionName) actions[actionName](item);
        }}
        onPress={() => {
          // The release that ends a swipe must not open the editor of an item that is leaving.
          if (!isSwiping) onPress(item);
        }}
      >
        <StockWarnings entry={entry} />
      </ListRow>
    </StockSwipeable>
  );
}

// A refetch shares objects by array index, so a removal gives every later row a new, equal entry.
// Comparing by value keeps those rows from rendering again.
export const StockRow = memo(
  StockRowContent,
  (previousProps, nextProps) => replaceEqualDeep(previousProps, nextProps) === previousProps,
);
