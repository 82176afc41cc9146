import { StyleSheet, View } from "react-native";

import { useTheme } from "@contexts/ThemeContext";
import type { Recipe } from "@domain/recipes/recipe";

import { getDishArt } from "./dishArt";
import { getFoodIllustration } from "../food/getFoodIllustration";
import { Row } from "../layout/Flex";
import { Illustration, type IllustrationSource } from "../media/Illustration";

const DISH_RATIO = 0.72;
const SIDE_RATIO = 0.34;

/** The dish between its first two ingredients that have a drawing of their own. */
export function RecipeBanner({ recipe, height }: { recipe: Recipe; height: number }) {
  const { colors } = useTheme();
  const { icon, tint } = getDishArt(recipe);
  const foodIcons = new Set(recipe.ingredients.map(({ foodId }) => getFoodIllustration(foodId)));
  const [leftIcon, rightIcon] = [...foodIcons].filter((foodIcon) => foodIcon !== icon);
  const renderSide = (source: IllustrationSource | undefined) =>
    source ? <Illustration source={source} size={height * SIDE_RATIO} /> : null;

  return (
    <Row gap="xl" justify="center" style={{ height, backgroundColor: colors[tint] }}>
      <View style={styles.left}>{renderSide(leftIcon)}</View>
      <Illustration source={icon} size={height * DISH_RATIO} />
      <View style={styles.right}>{renderSide(rightIcon)}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  left: { transform: [{ translateY: 14 }, { rotate: "-12deg" }] },
  right: { transform: [{ translateY: -12 }, { rotate: "10deg" }] },
});
