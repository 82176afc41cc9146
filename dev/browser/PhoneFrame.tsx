import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { DevEnvironment } from "../createDevEnvironment";
import { DevMenu } from "../menu/DevMenu";
import { MENU_COLORS } from "../menu/MenuControls";

export const FRAMED_PARAMETER = "framed";

const ENVIRONMENT_EVENT = "cellier-environment";
const SCREEN_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 12;
const PAGE_PADDING = 20;

/** Hands the framed app's environment to the dev menu on the parent page. */
export function announceEnvironment(environment: DevEnvironment): void {
  window.parent.dispatchEvent(new CustomEvent(ENVIRONMENT_EVENT, { detail: environment }));
}

/** The app runs in an iframe, so that its window size, sheets and modals are the phone's. */
export function PhoneFrame() {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  const availableHeight = useWindowDimensions().height - 2 * PAGE_PADDING;
  const phoneHeight = SCREEN_SIZE.height + 2 * BEZEL_WIDTH;
  const scale = Math.min(1, availableHeight / phoneHeight);

  useEffect(() => {
    const handleEnvironment = (event: Event) => setEnvironment((event as CustomEvent).detail);
    window.addEventListener(ENVIRONMENT_EVENT, handleEnvironment);
    return () => window.removeEventListener(ENVIRONMENT_EVENT, handleEnvironment);
  }, []);

  return (
    <View style={styles.page}>
      <View style={[styles.phone, { transform: [{ scale }] }]}>
        <iframe
          title="Cellier"
          src={`?${FRAMED_PARAMETER}`}
          allow="camera"
          style={{ ...SCREEN_SIZE, border: 0, borderRadius: 44, background: "#FAF6EE" }}
        />
        <View style={styles.notch} />
        <View style={styles.homeIndicator} />
      </View>
      <View style={[styles.menu, { height: phoneHeight * scale }]}>
        {environment && <DevMenu environment={environment} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 28,
    overflow: "hidden",
    backgroundColor: "#DAD5C8",
  },
  phone: {
    padding: BEZEL_WIDTH,
    alignItems: "center",
    borderRadius: 56,
    backgroundColor: "#111111",
    boxShadow: "0 16px 48px rgba(0, 0, 0, 0.3)",
  },
  notch: {
    position: "absolute",
    top: BEZEL_WIDTH + 10,
    width: 110,
    height: 30,
    borderRadius: 15,
    backgroundColor: "#111111",
  },
  homeIndicator: {
    position: "absolute",
    bottom: BEZEL_WIDTH + 8,
    width: 134,
    height: 5,
    borderRadius: 3,
    backgroundColor: "#808080",
    pointerEvents: "none",
  },
  menu: {
    width: 360,
    overflow: "hidden",
    borderRadius: 24,
    backgroundColor: MENU_COLORS.background,
  },
});
