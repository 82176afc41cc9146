import type { ComponentProps } from "react";

import { FoodThumbnail } from "@components/food/FoodThumbnail";
import { ListRow } from "@components/layout/ListRow";
import { useStockItemDetails } from "@components/stock/useStockItemDetails";
import type { StockItem } from "@domain/stock/stockItem";

type StockItemRowProps = Omit<ComponentProps<typeof ListRow>, "title"> & { item: StockItem };

export function StockItemRow({ item, ...rowProps }: StockItemRowProps) {
  const details = useStockItemDetails(item, true);
  return (
    <ListRow
      {...rowProps}
      title={item.name}
      subtitle={details}
      leading={<FoodThumbnail foodId={item.foodId} />}
    />
  );
}
