import { StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import type { ChoiceProps } from "./Option";
import { Touchable } from "../buttons/Touchable";
import { Text } from "../typography/Text";

/** Segments wrap onto further lines when their labels do not fit on one. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { colors, scheme } = useTheme();
  const selectedColor = scheme === "dark" ? colors.background : colors.card;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.muted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}
          >
            <Text
              variant="secondaryStrong"
              color={isSelected ? "text" : "textSecondary"}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: 3, borderRadius: RADII.card },
  segment: {
    flexGrow: 1,
    maxWidth: "100%",
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card - 3,
  },
});
