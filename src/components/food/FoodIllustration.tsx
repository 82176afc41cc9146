import type { FoodId } from "@data/catalog/foods";
import type { ListCategory } from "@data/vocabulary";

import { getFoodIllustration } from "./getFoodIllustration";
import { Illustration } from "../media/Illustration";

type FoodIllustrationProps = { foodId: FoodId | null; category?: ListCategory; size: number };

export function FoodIllustration({ foodId, category, size }: FoodIllustrationProps) {
  return <Illustration source={getFoodIllustration(foodId, category)} size={size} />;
}
