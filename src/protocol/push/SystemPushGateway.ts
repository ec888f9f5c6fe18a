import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import { parsePushData } from "./parsePushData";
import type { PushGateway, PushMessage, PushPermission, PushToken } from "./PushGateway";

// The server names this channel in every Android push.
const ALARM_CHANNEL_ID = "alarms";

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Receives pushes from APNs and FCM directly, with no hosted push service in between. */
export class SystemPushGateway implements PushGateway {
  private registeredToken: string | null = null;

  constructor() {
    // With no handler, a push that arrives in the foreground is dropped. Pushes also arrive before `register`, and
    // after the session has expired.
    Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
  }

  async getPermission(): Promise<PushPermission> {
    // Android lets the user turn one channel off while the app's permission stays granted.
    const channel = await Notifications.getNotificationChannelAsync(ALARM_CHANNEL_ID);
    if (channel?.importance === Notifications.AndroidImportance.NONE) return "denied";
    return toPushPermission(await Notifications.getPermissionsAsync());
  }

  async requestPermission(): Promise<PushPermission> {
    // Android 13 shows the prompt only after the app has created a channel.
    await createAlarmChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  }

  openSystemSettings(): Promise<void> {
    return Linking.openSettings();
  }

  async getToken(): Promise<PushToken | null> {
    try {
      const deviceToken = await Notifications.getDevicePushTokenAsync();
      const platform = deviceToken.type === "ios" ? "ios" : "android";
      return { token: String(deviceToken.data), platform };
    } catch {
      return null;
    }
  }

  async register({ token }: PushToken): Promise<void> {
    this.registeredToken = token;
    await createAlarmChannel();
  }

  async unregister({ token }: PushToken): Promise<void> {
    if (this.registeredToken === token) this.registeredToken = null;
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    const handleTap = ({ notification }: Notifications.NotificationResponse): void => {
      // Otherwise the next subscriber would get the same tap again.
      Notifications.clearLastNotificationResponse();
      handler({ event: "tapped", data: parsePushData(notification.request.content.data) });
    };
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleTap),
      Notifications.addNotificationReceivedListener(({ request }) => {
        handler({ event: "received", data: parsePushData(request.content.data) });
      }),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);

    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  }

  onTokenRotation(handler: () => void): () => void {
    // The listener also fires for every getDevicePushTokenAsync call, with an unchanged token.
    const subscription = Notifications.addPushTokenListener(({ data }) => {
      if (this.registeredToken !== null && data !== this.registeredToken) handler();
    });
    return () => {
      subscription.remove();
    };
  }
}

/** Has no effect on iOS, where the push itself asks for time-sensitive delivery. */
async function createAlarmChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL_ID, {
    name: "Alarms",
    description: "Alarms from your equipment",
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    vibrationPattern: [0, 500, 250, 500, 250, 500],
  });
}

function toPushPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return "granted";
  // Android 13 reports the status "denied" before the first prompt, too.
  return canAskAgain && !granted ? "undetermined" : "denied";
}
