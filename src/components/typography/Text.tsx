import type { ComponentPropsWithRef } from "react";
import { Text as NativeText } from "react-native";

import { TEXT_STYLES, type ColorName, type TextVariant } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

/** Titles start large, so they grow less than body text and still fit a narrow phone. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.5,
  section: 1.7,
};

type TextProps = ComponentPropsWithRef<typeof NativeText> & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Equal-width digits, for prices and counts. */
  isTabular?: boolean;
};

export function Text({
  variant = "body",
  color = "text",
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
    />
  );
}
