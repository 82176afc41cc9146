import { Column, Row } from "@components/layout/Flex";
import { PricedProductThumbnail } from "@components/prices/PricedProductThumbnail";
import { Text } from "@components/typography/Text";
import { getPriceUnit } from "@domain/money/money";
import type { ProductReference } from "@domain/prices/productKey";
import type { ProductSummary } from "@domain/product/product";
import type { PackSize } from "@domain/product/productFacts";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

type PricedProductHeaderProps = { product: ProductReference; summary: ProductSummary | null };

export function PricedProductHeader({ product, summary }: PricedProductHeaderProps) {
  const { formatQuantity } = useFormatters();
  const isCompact = useIsCompactLayout();

  function formatPackSize({ amount, unit }: PackSize): string {
    if (amount < 1000) return formatQuantity(amount, unit);
    return formatQuantity(amount / 1000, getPriceUnit(unit));
  }

  const details = [summary?.brand, summary?.packSize && formatPackSize(summary.packSize)]
    .filter(Boolean)
    .join(" · ");

  return (
    <Row gap="md">
      {isCompact ? null : <PricedProductThumbnail product={product} summary={summary} size={56} />}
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
