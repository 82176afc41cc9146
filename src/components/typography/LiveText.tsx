import { useEffect, useRef, type ComponentProps } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { Text } from "./Text";

type LiveTextProps = Omit<ComponentProps<typeof Text>, "children"> & { children: string | number };

/**
 * Text that a screen reader speaks when it changes and, with `role="alert"`, when it appears.
 * React Native ignores `aria-live` on text, and iOS has no live regions.
 */
export function LiveText(props: LiveTextProps) {
  const text = String(props.children);
  const previousText = useRef(props.role === "alert" ? null : text);

  useEffect(() => {
    if (Platform.OS !== "ios" || previousText.current === text) return;
    previousText.current = text;
    // Queued, so that it never interrupts an allergen or recall warning.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);

  return <Text {...props} accessibilityLiveRegion="polite" />;
}
