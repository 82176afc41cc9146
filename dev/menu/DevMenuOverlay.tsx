import { useState, type ReactNode } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";

import { DevMenu } from "./DevMenu";
import { MENU_COLORS } from "./MenuControls";
import type { DevEnvironment } from "../createDevEnvironment";

type DevMenuOverlayProps = { environment: DevEnvironment; children: ReactNode };

/** Adds a tab in the screen's right margin that opens the dev menu over `children`. */
export function DevMenuOverlay({ environment, children }: DevMenuOverlayProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  return (
    <View style={styles.fill}>
      {children}
      <Pressable
        role="button"
        aria-label="Open the dev menu"
        hitSlop={8}
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Text allowFontScaling={false} style={styles.tabLabel}>
          {"D\nE\nV"}
        </Text>
      </Pressable>
      <Modal transparent animationType="fade" visible={isOpen} onRequestClose={closeMenu}>
        <Pressable
          role="button"
          aria-label="Close the dev menu"
          style={styles.backdrop}
          onPress={closeMenu}
        />
        <View style={styles.sheet}>
          <DevMenu environment={environment} onRequestClose={closeMenu} />
        </View>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tab: {
    position: "absolute",
    top: "55%",
    right: 0,
    width: 16,
    paddingVertical: 8,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: MENU_COLORS.control,
  },
  tabLabel: { color: MENU_COLORS.text, fontSize: 10, fontWeight: "700", textAlign: "center" },
  backdrop: { position: "absolute", inset: 0, backgroundColor: "rgba(0, 0, 0, 0.5)" },
  sheet: {
    height: "80%",
    marginTop: "auto",
    paddingBottom: 24,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: MENU_COLORS.background,
  },
});
