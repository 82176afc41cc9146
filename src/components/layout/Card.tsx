import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING, type ColorName, type SpacingName } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Touchable } from "../buttons/Touchable";

type CardProps = {
  children: ReactNode;
  padding?: SpacingName;
  gap?: SpacingName;
  background?: ColorName;
  /** Makes the whole card a button, named by its text. */
  onPress?: () => void;
};

export function Card({
  children,
  padding = "lg",
  gap = "none",
  background = "card",
  onPress,
}: CardProps) {
  const { colors } = useTheme();
  const style = [
    styles.card,
    { padding: SPACING[padding], gap: SPACING[gap], backgroundColor: colors[background] },
  ];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADII.card, overflow: "hidden" } });
