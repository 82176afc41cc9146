import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FoodSearch } from "@components/food/FoodSearch";
import { RowGroup } from "@components/layout/RowGroup";
import { useCloseSheet } from "@components/layout/Sheet";
import { SheetContent } from "@components/layout/SheetContent";
import { ExpiryBadge } from "@components/stock/ExpiryBadge";
import { useProfile } from "@contexts/ProfileContext";
import type { FoodId } from "@data/catalog/foods";
import { getFoodName } from "@domain/catalog/food";
import type { StockItem } from "@domain/stock/stockItem";
import { useSaveStockItemMutation } from "@hooks/stock";

import { StockItemRow } from "./StockItemRow";

/** The stock items that count as the ingredient `foodId`. Tapping one corrects its food. */
export function MatchedItems({ foodId, items }: { foodId: FoodId; items: StockItem[] }) {
  const { t } = useTranslation();
  const { language } = useProfile();
  const closeSheet = useCloseSheet();
  const { mutate: saveItem } = useSaveStockItemMutation();
  const [editedItem, setEditedItem] = useState<StockItem | null>(null);

  function correctFood(item: StockItem, correctedId: FoodId | null) {
    const draft = { ...item, foodId: correctedId, isFoodUserSet: true };
    saveItem({ id: item.id, draft }, { onSuccess: closeSheet });
  }

  if (editedItem)
    return <FoodSearch canClear onSelect={(correctedId) => correctFood(editedItem, correctedId)} />;
  return (
    <SheetContent title={getFoodName(foodId, language)} subtitle={t("recipes.mapping.subtitle")}>
      <RowGroup>
        {items.map((item) => (
          <StockItemRow
            key={item.id}
            item={item}
            value={<ExpiryBadge item={item} />}
            hasChevron
            onPress={() => setEditedItem(item)}
          />
        ))}
      </RowGroup>
    </SheetContent>
  );
}
