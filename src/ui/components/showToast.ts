import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import type { IconName } from "../theme/icons";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export interface ToastContent {
  readonly title: string;
  readonly message?: string;
  readonly tone?: "info" | "success" | "warning" | "danger";
  readonly icon?: IconName;
}

export function showToast(content: ToastContent): void {
  const { title, message } = content;
  Toast.show({ type: "themed", props: content, visibilityTime: message ? LONG_DURATION_MS : SHORT_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}
