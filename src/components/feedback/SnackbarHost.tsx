import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { hideSnackbar } from "@redux/overlaySlice";
import { useAppDispatch, useAppSelector } from "@redux/store";

import { triggerHaptic } from "./haptics";
import { Touchable } from "../buttons/Touchable";
import { Row } from "../layout/Flex";
import { Text } from "../typography/Text";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export function SnackbarHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const message = useAppSelector((state) => state.overlay.snackbar);
  const hasOpenSheet = useAppSelector((state) => state.overlay.openSheetCount > 0);
  const bottomBarHeight = useAppSelector((state) => state.overlay.bottomBarHeight);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useEffect(() => {
    if (!message) return;
    triggerHaptic(message.isError ? "warning" : "impact");
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = message.isError || message.actions ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => dispatch(hideSnackbar()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, message]);

  if (!message) return null;

  const { text, isError, actions = [] } = message;
  const positionStyle =
    hasOpenSheet || isKeyboardVisible
      ? { top: insets.top + SPACING.sm }
      : { bottom: bottomBarHeight + SPACING.sm };

  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      style={[
        styles.snackbar,
        positionStyle,
        { backgroundColor: isError ? colors.danger : colors.inverse },
        actions.length === 0 && styles.passThrough,
      ]}
    >
      <Text
        variant="secondaryStrong"
        color={isError ? "onDanger" : "onInverse"}
        numberOfLines={isError ? undefined : 3}
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {text}
      </Text>
      <Row isWrapping justify="flex-end" style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable
            key={label}
            style={styles.action}
            onPress={() => {
              dispatch(hideSnackbar());
              onPress();
            }}
          >
            <Text
              variant="secondaryStrong"
              color={isError ? "onDanger" : "primaryOnInverse"}
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
  passThrough: { pointerEvents: "none" },
  text: { flexGrow: 1, flexBasis: 130, paddingHorizontal: SPACING.sm, paddingVertical: 14 },
  actions: { maxWidth: "100%" },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", paddingHorizontal: SPACING.sm },
});
