import { useTranslation } from "react-i18next";

import { Badge } from "@components/feedback/Badge";
import { Card } from "@components/layout/Card";
import { Row } from "@components/layout/Flex";
import { Text } from "@components/typography/Text";
import type { Tone } from "@constants/theme";
import { NUTRIENTS, type NutrientLevel, type ProductFacts } from "@domain/product/productFacts";

const LEVEL_TONES: Record<NutrientLevel, Tone> = {
  low: "primary",
  moderate: "neutral",
  high: "accent",
};

/** Renders nothing if the provider states no level. */
export function NutrientLevelsCard({ levels }: { levels: ProductFacts["nutrientLevels"] }) {
  const { t } = useTranslation();
  const statedLevels = NUTRIENTS.flatMap((nutrient) => {
    const level = levels[nutrient];
    return level ? { nutrient, level } : [];
  });
  if (statedLevels.length === 0) return null;

  return (
    <Card gap="md">
      <Text role="heading" variant="bodyStrong">
        {t("product.nutrients.title")}
      </Text>
      {statedLevels.map(({ nutrient, level }) => (
        <Row key={nutrient} accessible isWrapping justify="space-between" gap="xs">
          <Text>{t(`product.nutrients.names.${nutrient}`)}</Text>
          <Badge tone={LEVEL_TONES[level]} label={t(`product.nutrients.levels.${level}`)} />
        </Row>
      ))}
    </Card>
  );
}
