import type { ComponentProps } from "react";

import { FoodThumbnail } from "@components/food/FoodThumbnail";
import { useProductPhotoQuery } from "@hooks/products";

type ProductThumbnailProps = Omit<ComponentProps<typeof FoodThumbnail>, "photoUri"> & {
  barcode: string | null;
};

/** The product's stored photo, else its food's illustration. */
export function ProductThumbnail({ barcode, ...thumbnailProps }: ProductThumbnailProps) {
  const { data: photoUri } = useProductPhotoQuery(barcode);
  return <FoodThumbnail {...thumbnailProps} photoUri={photoUri} />;
}
