import { useEffect, useState } from "react";
import { KeyboardEvents, useKeyboardState } from "react-native-keyboard-controller";

/** The height that the keyboard has or is moving to. */
export function useKeyboardHeight(): number {
  // `useKeyboardState` reports a closing keyboard only at the end of its animation.
  const height = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener("keyboardWillShow", () => setIsClosing(false)),
      KeyboardEvents.addListener("keyboardWillHide", () => setIsClosing(true)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isClosing ? 0 : height;
}
