import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { useHardwareBack } from "@hooks/useHardwareBack";
import { useAppSelector } from "@redux/store";

import { useKeyboardHeight } from "./useKeyboardHeight";

const HANDLE_HEIGHT = 24;
const FADE_DURATION_MS = 160;

export function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: colors.outline }]} />
    </View>
  );
}

/** `true` while a sheet that opened later lies over the calling one. */
function useIsCovered(): boolean {
  const openSheetCount = useAppSelector((state) => state.overlay.openSheetCount);
  const [countAtMount] = useState(openSheetCount);
  return openSheetCount > countAtMount;
}

type SheetFrameProps = {
  label: string;
  children: ReactNode;
  canDragToClose: boolean;
  /** Called for a drag down, a tap on the backdrop, Android's back button and VoiceOver's escape. */
  onRequestClose: () => void;
  /** Called once the sheet has slid into view. */
  onOpen: () => void;
};

/** The backdrop and the sliding surface, which fits its content and stays above the keyboard. */
export function SheetFrame({
  label,
  children,
  canDragToClose,
  onRequestClose,
  onOpen,
}: SheetFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const keyboardHeight = useKeyboardHeight();
  const isCovered = useIsCovered();
  useHardwareBack(onRequestClose);

  const contentStyle = {
    maxHeight: height - insets.top - HANDLE_HEIGHT - SPACING.sm,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + SPACING.md,
  };

  return (
    <Animated.View
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      aria-label={label}
      accessibilityViewIsModal={!isCovered}
      onAccessibilityEscape={onRequestClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onRequestClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <BottomSheet
        // The defaults merge the content into one element with an English label.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        enablePanDownToClose={canDragToClose}
        onChange={(index) => index === 0 && onOpen()}
        onClose={onRequestClose}
        style={[styles.surface, { backgroundColor: colors.background }]}
      >
        <BottomSheetView>
          <View style={contentStyle}>{children}</View>
        </BottomSheetView>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  grip: { width: 40, height: 4, borderRadius: RADII.round, opacity: 0.45 },
});
