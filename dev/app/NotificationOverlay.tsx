import { useEffect } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { useStore } from "../../src/app/services/Store";
import type { FakePushGateway } from "./FakePushGateway";

const DISPLAY_DURATION_MS = 10_000;

/** Draws the fake gateway's notification over the app, as the operating system would. */
export function NotificationOverlay({ gateway }: { readonly gateway: FakePushGateway }) {
  const notification = useStore(gateway.displayedNotification);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => gateway.dismissNotification(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [gateway, notification]);

  if (!notification) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${notification.title}. ${notification.body}`}
      onPress={() => gateway.tapNotification()}
      style={styles.notification}
    >
      <Text style={styles.appName}>Farpanel · now</Text>
      <Text style={styles.title}>{notification.title}</Text>
      <Text style={styles.body}>{notification.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notification: {
    position: "absolute",
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    left: 8,
    right: 8,
    gap: 2,
    padding: 14,
    borderRadius: 18,
    backgroundColor: "#f4f4f6",
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.35)",
  },
  appName: { color: "#5c5c66", fontSize: 12 },
  title: { color: "#111114", fontSize: 15, fontWeight: "600" },
  body: { color: "#111114", fontSize: 14 },
});
