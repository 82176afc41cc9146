import { useTranslation } from "react-i18next";

import { Card } from "@components/layout/Card";
import { Row } from "@components/layout/Flex";
import { Icon } from "@components/media/Icon";
import { Text } from "@components/typography/Text";
import type { Recipe } from "@domain/recipes/recipe";
import { listSafetyTopics } from "@domain/recipes/safetyTopics";

/** How to handle the recipe's raw meat and eggs. Renders nothing if it has none. */
export function SafetyGuidance({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const topics = listSafetyTopics(recipe);
  if (topics.length === 0) return null;
  return (
    <Card background="muted" gap="xs">
      <Row gap="xs">
        <Icon name="thermometer" size={20} color="accent" />
        <Text variant="bodyStrong">{t("recipes.guidance.title")}</Text>
      </Row>
      {topics.map((topic) => (
        <Text key={topic} variant="secondary">
          {t(`recipes.guidance.${topic}`)}
        </Text>
      ))}
    </Card>
  );
}
