import { countMemberDevices } from "../../app/devices/deviceList";
import { useDevices } from "../../app/devices/deviceQueries";
import { useNotificationPermission } from "../../app/push/useNotificationPermission";
import { Banner } from "../components/Banner";

/** Renders only while the system would not show this phone's alarm notifications. */
export function NotificationPermissionBanner() {
  const { permission, requestPermission, openSystemSettings } = useNotificationPermission();
  const hasDevice = countMemberDevices(useDevices().data) > 0;

  if (permission === "denied") {
    return (
      <Banner
        tone="warning"
        icon="notifications_off"
        message="Notifications are off, so alarms won’t reach this phone."
        action={{ label: "Settings", accessibilityLabel: "Open notification settings", onPress: openSystemSettings }}
      />
    );
  }
  // The system shows its prompt only once, so the request waits until its reason applies.
  if (permission !== "undetermined" || !hasDevice) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications_active"
      title="Get alarms on this phone"
      message="Allow notifications, so alarms reach you even when the app is closed."
      action={{ label: "Allow", accessibilityLabel: "Allow notifications", onPress: requestPermission }}
    />
  );
}
