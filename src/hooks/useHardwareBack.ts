import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/**
 * While `isEnabled` and the calling screen is focused, Android's back button calls `onBack`
 * instead of leaving the screen. The handler that was enabled last takes the press.
 */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  // The startup screens render outside a navigator.
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
