import type { ComponentProps } from "react";

import type { FoodId } from "@data/catalog/foods";
import type { ListCategory } from "@data/vocabulary";

import { getFoodIllustration } from "./getFoodIllustration";
import { Thumbnail } from "../media/Thumbnail";

type FoodThumbnailProps = Omit<ComponentProps<typeof Thumbnail>, "illustration"> & {
  foodId: FoodId | null;
  /** Gives the illustration when `foodId` is `null`. */
  category?: ListCategory;
};

export function FoodThumbnail({ foodId, category, ...thumbnailProps }: FoodThumbnailProps) {
  return <Thumbnail illustration={getFoodIllustration(foodId, category)} {...thumbnailProps} />;
}
