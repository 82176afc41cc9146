import { useRef, type RefObject } from "react";
import { ScrollView, TextInput, type ScrollViewProps, type View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/** Leaves room for a field's label above the focused input. */
const FOCUSED_INPUT_MARGIN = 40;

/** A scroll view that keeps its focused input in view when the keyboard shrinks it. */
export function FormScrollView(props: Omit<ScrollViewProps, "onLayout">) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput() {
    // React Native's `Keyboard.isVisible()` stays false until the keyboard has finished opening.
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_INPUT_MARGIN) }),
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    />
  );
}
