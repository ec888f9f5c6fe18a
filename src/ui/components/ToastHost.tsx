import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { RADII, SPACING } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";
import type { ToastContent } from "./showToast";
import { ThemedText } from "./ThemedText";

const APPEARANCES = {
  info: { colorName: "link", defaultIcon: "info" },
  success: { colorName: "success", defaultIcon: "check_circle" },
  warning: { colorName: "warning", defaultIcon: "warning" },
  danger: { colorName: "danger", defaultIcon: "error" },
} as const;

const TOAST_CONFIG: ToastConfig = {
  themed: ({ props, isVisible }: ToastConfigParams<ToastContent>) => <ToastCard {...props} visible={isVisible} />,
};

/** Displays the toasts of `showToast`. Of several hosts, the one that mounted last displays them. */
export function ToastHost({ position = "bottom" }: { readonly position?: "top" | "bottom" }) {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="themed"
      position={position}
      topOffset={insets.top + SPACING.small}
      bottomOffset={insets.bottom + SPACING.large}
    />
  );
}

function ToastCard({ title, message, tone = "info", icon, visible }: ToastContent & { readonly visible: boolean }) {
  const { inverseColors } = useTheme();
  const { colorName, defaultIcon } = APPEARANCES[tone];
  return (
    <View
      accessible
      aria-hidden={!visible}
      style={[styles.card, { backgroundColor: inverseColors.surface, boxShadow: `0 6px 20px ${inverseColors.shadow}` }]}
    >
      <Icon name={icon ?? defaultIcon} color={inverseColors[colorName]} />
      <View style={styles.texts}>
        <ThemedText weight="semiBold" color={inverseColors.text}>
          {title}
        </ThemedText>
        {message ? (
          <ThemedText variant="note" color={inverseColors.text}>
            {message}
          </ThemedText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginHorizontal: SPACING.screen,
    padding: SPACING.card,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
});
