import type { NotificationMessage } from "@services/notifications/NotificationService";
import { useEffect, useState } from "react";
import { Pressable, StyleSheet, Text } from "react-native";

import type { NotificationStandIn } from "../standIns/notificationStandIn";

const VISIBLE_DURATION_MS = 6000;

type NotificationBannerProps = { notificationCenter: NotificationStandIn };

/** Shows each delivered notification as a phone does; a tap opens its target. */
export function NotificationBanner({ notificationCenter }: NotificationBannerProps) {
  const [message, setMessage] = useState<NotificationMessage | null>(null);

  useEffect(() => notificationCenter.subscribeToDeliveries(setMessage), [notificationCenter]);

  useEffect(() => {
    const timer = setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <Pressable
      role="button"
      style={styles.banner}
      onPress={() => {
        notificationCenter.simulateTap(message);
        setMessage(null);
      }}
    >
      <Text style={styles.title}>{message.title}</Text>
      <Text style={styles.body}>{message.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: 50,
    left: 8,
    right: 8,
    padding: 14,
    gap: 2,
    borderRadius: 20,
    backgroundColor: "#2C2C2E",
    boxShadow: "0 8px 24px rgba(0, 0, 0, 0.3)",
  },
  title: { color: "#FFFFFF", fontSize: 15, fontWeight: "600" },
  body: { color: "#FFFFFF", fontSize: 15 },
});
