import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Card } from "@components/layout/Card";
import { Column, Row } from "@components/layout/Flex";
import { Sheet } from "@components/layout/Sheet";
import { SheetContent } from "@components/layout/SheetContent";
import { Text } from "@components/typography/Text";
import type { ProductFacts } from "@domain/product/productFacts";

import { getGradeScales } from "./gradeScales";
import { GradeTile } from "./GradeTile";

/** Below this width at normal text size, the longest titles do not fit a third of the row. */
const MIN_TILE_ROW_WIDTH = 360;

/** The three grades. Each opens the sheet that explains them. */
export function ProductGrades({ facts }: { facts: ProductFacts }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [isExplaining, setIsExplaining] = useState(false);
  const scales = getGradeScales(facts, t);
  const isStacked = width / fontScale < MIN_TILE_ROW_WIDTH;
  const Container = isStacked ? Column : Row;

  return (
    <Container gap="sm" align="stretch">
      {scales.map((scale) => (
        <GradeTile
          key={scale.id}
          scale={scale}
          isWide={isStacked}
          onPress={() => setIsExplaining(true)}
        />
      ))}
      {isExplaining ? (
        <Sheet onClose={() => setIsExplaining(false)}>
          <SheetContent title={t("product.grades.title")}>
            {scales.map(({ id, grade }) => (
              <Card key={id} gap="xs">
                <Text variant="bodyStrong">
                  {t(`product.grades.${id}.title`)}
                  {grade ? ` · ${grade.symbol} · ${grade.description}` : null}
                </Text>
                <Text variant="secondary" color="textSecondary">
                  {t(`product.grades.${id}.explanation`)}
                </Text>
              </Card>
            ))}
          </SheetContent>
        </Sheet>
      ) : null}
    </Container>
  );
}
