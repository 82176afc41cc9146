import { Column, Row } from "@components/layout/Flex";
import { PricedProductThumbnail } from "@components/prices/PricedProductThumbnail";
import { Text } from "@components/typography/Text";
import type { ProductReference } from "@domain/prices/productKey";
import type { ProductSummary } from "@domain/product/product";
import { useFormatters } from "@hooks/useFormatters";

type PricedProductHeaderProps = { product: ProductReference; summary: ProductSummary | null };

export function PricedProductHeader({ product, summary }: PricedProductHeaderProps) {
  const { formatQuantity } = useFormatters();
  const packSize = summary?.packSize;
  const details = [summary?.brand, packSize && formatQuantity(packSize.amount, packSize.unit)]
    .filter(Boolean)
    .join(" · ");

  return (
    <Row gap="md">
      <PricedProductThumbnail product={product} summary={summary} size={56} />
      <Column isFlexible gap="xxs">
        <Text role="heading" variant="bodyStrong" numberOfLines={3}>
          {product.name}
        </Text>
        {details ? (
          <Text variant="secondary" color="textSecondary">
            {details}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
