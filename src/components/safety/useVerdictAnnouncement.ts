import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

import { triggerHaptic } from "../feedback/haptics";

/** Speaks each new `text` once its screen is in front, with a haptic if it is a conflict. */
export function useVerdictAnnouncement(text: string, isConflict: boolean): void {
  const isFocused = useIsFocused();
  const announcedText = useRef<string>(null);

  useEffect(() => {
    if (!isFocused || announcedText.current === text) return;
    announcedText.current = text;
    AccessibilityInfo.announceForAccessibility(text);
    if (isConflict) triggerHaptic("warning");
  }, [text, isConflict, isFocused]);
}
