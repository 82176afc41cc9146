import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { RADII } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { ListRow } from "../layout/ListRow";

const THUMB_TRAVEL = 20;

type SwitchRowProps = {
  label: string;
  description?: string | null;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.border }]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: value ? colors.onPrimary : colors.outline },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 4, borderRadius: RADII.round },
  thumb: { width: 22, height: 22, borderRadius: RADII.round },
});
