import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Touchable } from "../buttons/Touchable";
import { Text } from "../typography/Text";

const CIRCLE_SIZE = 32;

export function UseOneButton({ name, onPress }: { name: string; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t("stock.actions.consumeOneOf", { name })}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, { backgroundColor: colors.primaryTint }]}>
        <Text variant="badge" color="primary" maxFontSizeMultiplier={1.3}>
          −1
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes back the row's end padding, which leaves the name more room.
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginLeft: -SPACING.md,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
  },
});
