import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Touchable } from "../buttons/Touchable";
import { Icon } from "../media/Icon";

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
        <Icon name="numeric-negative-1" size={24} color="primary" />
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
