import { useProfile } from "@contexts/ProfileContext";
import { identifyName } from "@domain/catalog/identifyName";
import type { ProductReference } from "@domain/prices/productKey";
import type { ProductSummary } from "@domain/product/product";

import { ProductThumbnail } from "../product/ProductThumbnail";

type PricedProductThumbnailProps = {
  product: ProductReference;
  summary: ProductSummary | null;
  size?: number;
};

/** A priced product stores no food, so one without a barcode is illustrated from its name. */
export function PricedProductThumbnail({ product, summary, size }: PricedProductThumbnailProps) {
  const { language } = useProfile();
  const { foodId, category } = summary ?? identifyName(product.name, language);
  return (
    <ProductThumbnail barcode={product.barcode} foodId={foodId} category={category} size={size} />
  );
}
