import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@components/buttons/Button";
import { Touchable } from "@components/buttons/Touchable";
import { ProgressBar } from "@components/feedback/ProgressBar";
import { FoodThumbnail } from "@components/food/FoodThumbnail";
import { Card } from "@components/layout/Card";
import { Column, Row } from "@components/layout/Flex";
import { ListMenuButton } from "@components/lists/ListMenuButton";
import { Text } from "@components/typography/Text";
import { SPACING } from "@constants/theme";
import type { ShoppingListSummary } from "@domain/shopping/shoppingList";

export function ListCard({ list }: { list: ShoppingListSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: listId, name, itemCount, tickedCount, previewItems } = list;
  const openList = () => navigation.navigate("ListDetail", { listId });

  function describeProgress(): string {
    if (itemCount === 0) return t("lists.nothingListed");
    if (tickedCount === 0) return t("lists.itemCount", { count: itemCount });
    return t("lists.inBasketCount", { tickedCount, itemCount });
  }

  return (
    <Card padding="none">
      <Row align="flex-start">
        <Touchable onPress={openList} style={styles.heading}>
          <Text variant="section" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {describeProgress()}
          </Text>
        </Touchable>
        <Column style={styles.menu}>
          <ListMenuButton variant="plain" list={list} itemCount={itemCount} />
        </Column>
      </Row>
      {itemCount > 0 ? (
        <Column gap="md" style={styles.body}>
          {tickedCount > 0 ? (
            <ProgressBar
              progress={tickedCount / itemCount}
              label={t("lists.shopping.progressLabel")}
            />
          ) : null}
          <Row isWrapping gap="md" justify="space-between">
            <Touchable aria-hidden tabIndex={-1} onPress={openList} style={styles.preview}>
              {previewItems.map(({ id, foodId, category }) => (
                <FoodThumbnail key={id} foodId={foodId} category={category} size={36} />
              ))}
            </Touchable>
            <Button
              variant="secondary"
              size="small"
              icon="cart-outline"
              label={t("lists.shop")}
              accessibilityLabel={t("lists.shopList", { name })}
              onPress={() => navigation.navigate("Shopping", { listId })}
            />
          </Row>
        </Column>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, gap: SPACING.xxs, padding: SPACING.lg, paddingRight: 0 },
  menu: { padding: SPACING.sm },
  body: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  preview: { flexGrow: 1, flexDirection: "row", gap: SPACING.xs },
});
