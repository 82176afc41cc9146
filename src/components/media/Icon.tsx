import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import type { ColorName } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = "text" }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
