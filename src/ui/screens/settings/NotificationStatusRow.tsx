import type { ComponentProps } from "react";

import type { NotificationStatus } from "../../../app/account/notificationStatus";
import { useNotificationPermission } from "../../../app/push/useNotificationPermission";
import { ListRow } from "../../components/ListRow";
import { type LabeledAction, TextLink } from "../../components/TextLink";

type Appearance = Pick<ComponentProps<typeof ListRow>, "icon" | "iconTone" | "subtitle">;

const OFF_APPEARANCE: Appearance = {
  icon: "notifications_off",
  iconTone: "warning",
  subtitle: "Off. Alarms won’t reach this phone.",
};

const APPEARANCES: Record<NotificationStatus, Appearance> = {
  active: { icon: "notifications_active", iconTone: "success", subtitle: "On for this phone" },
  checking: { icon: "notifications", subtitle: "Checking…" },
  unregistered: { icon: "notifications", subtitle: "Allowed. Waiting for the server to confirm this phone." },
  denied: OFF_APPEARANCE,
  undetermined: OFF_APPEARANCE,
  unavailable: { ...OFF_APPEARANCE, subtitle: "Not available on this phone. Keep alarm e-mails on." },
};

export function NotificationStatusRow({ status }: { readonly status: NotificationStatus }) {
  const { requestPermission, openSystemSettings } = useNotificationPermission();
  const action: LabeledAction =
    status === "undetermined"
      ? { label: "Turn on", accessibilityLabel: "Turn on notifications", onPress: requestPermission }
      : { label: "Settings", accessibilityLabel: "Open notification settings", onPress: openSystemSettings };
  return (
    <ListRow
      {...APPEARANCES[status]}
      title="Notifications"
      trailing={status !== "unavailable" && <TextLink {...action} variant="label" />}
    />
  );
}
