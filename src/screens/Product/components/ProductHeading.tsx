import { useTranslation } from "react-i18next";

import { Column, Row } from "@components/layout/Flex";
import { ProductThumbnail } from "@components/product/ProductThumbnail";
import { Text } from "@components/typography/Text";
import type { Product } from "@domain/product/product";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

const LONG_NAME_LENGTH = 48;
const NO_BREAK_SPACE = "\u00A0";

/** Its height is capped, so that the verdict under it is always in view. */
export function ProductHeading({ product }: { product: Product }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { barcode, brand, category, facts, foodId } = product;
  const name = product.name ?? t("product.unnamed");
  const details = [brand, facts?.quantityText?.replaceAll(" ", NO_BREAK_SPACE)]
    .filter(Boolean)
    .join(" · ");

  return (
    <Row gap="lg">
      <ProductThumbnail
        barcode={barcode}
        foodId={foodId}
        category={category}
        size={isCompact ? 64 : 96}
        background="card"
      />
      <Column isFlexible gap="xxs">
        <Text
          role="heading"
          variant={isCompact || name.length > LONG_NAME_LENGTH ? "section" : "heading"}
          numberOfLines={3}
          maxFontSizeMultiplier={1.2}
        >
          {name}
        </Text>
        <Text
          variant="secondary"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {details || t(`common.categories.${category}`)}
        </Text>
      </Column>
    </Row>
  );
}
