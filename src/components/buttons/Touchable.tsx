import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

const PRESSED_OPACITY = 0.65;
const DISABLED_OPACITY = 0.45;

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role by default, and pressed and disabled states. */
export function Touchable({ role = "button", disabled, style, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
