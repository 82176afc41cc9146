import type { ComponentPropsWithRef } from "react";
import { View, type FlexStyle } from "react-native";

import { SPACING, type SpacingName } from "@constants/theme";

type FlexProps = ComponentPropsWithRef<typeof View> & {
  gap?: SpacingName;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
};

export function Column({ gap = "none", align, justify, isFlexible, style, ...props }: FlexProps) {
  const flexStyle = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[flexStyle, isFlexible && { flex: 1 }, style]} />;
}

export function Row({
  align = "center",
  isWrapping,
  style,
  ...props
}: FlexProps & { isWrapping?: boolean }) {
  const flexWrap = isWrapping ? "wrap" : "nowrap";
  return <Column {...props} align={align} style={[{ flexDirection: "row", flexWrap }, style]} />;
}
