import { AccessibilityInfo, Platform, type HostInstance } from "react-native";

const HAS_SYSTEM_SCREEN_READER = ["ios", "android"].includes(Platform.OS);

/** Moves the focus of VoiceOver or TalkBack to `element`. */
export function focusAccessibilityElement(element: HostInstance): void {
  if (HAS_SYSTEM_SCREEN_READER) AccessibilityInfo.sendAccessibilityEvent(element, "focus");
}
