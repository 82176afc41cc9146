import { StyleSheet, View } from "react-native";

import { RADII, SPACING, TONES, type Tone } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Icon, type IconName } from "../media/Icon";
import { Text } from "../typography/Text";

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon ? <Icon name={icon} size={15} color={foreground} /> : null}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.thumbnail,
  },
});
