import { useState } from "react";

import { RowGroup } from "@components/layout/RowGroup";
import { Sheet } from "@components/layout/Sheet";
import type { FoodId } from "@data/catalog/foods";
import type { StockIndex } from "@domain/recipes/ingredientStock";
import type { Ingredient } from "@domain/recipes/recipe";
import type { StockItem } from "@domain/stock/stockItem";

import { IngredientRow } from "./IngredientRow";
import { MatchedItems } from "./MatchedItems";

type IngredientListProps = { ingredients: Ingredient[]; stockIndex: StockIndex<StockItem> };

export function IngredientList({ ingredients, stockIndex }: IngredientListProps) {
  const [selection, setSelection] = useState<{ foodId: FoodId; items: StockItem[] } | null>(null);
  return (
    <>
      <RowGroup>
        {ingredients.map((ingredient) => (
          <IngredientRow
            key={ingredient.foodId}
            ingredient={ingredient}
            stock={stockIndex.get(ingredient.foodId)}
            onShowItems={(items) => setSelection({ foodId: ingredient.foodId, items })}
          />
        ))}
      </RowGroup>
      {selection ? (
        <Sheet onClose={() => setSelection(null)}>
          <MatchedItems {...selection} />
        </Sheet>
      ) : null}
    </>
  );
}
