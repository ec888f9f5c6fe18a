export type PushPermission = "granted" | "denied" | "undetermined";

/** The operating system's own device token: APNs on iOS, FCM on Android. */
export interface PushToken {
  readonly token: string;
  readonly platform: "android" | "ios";
}

export interface PushData {
  readonly type: "alarm" | "test" | "notice";
  readonly deviceId?: string;
  readonly alarmId?: string;
}

export interface PushMessage {
  readonly event: "received" | "tapped";
  readonly data: PushData;
}

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<PushPermission>;
  openSystemSettings(): Promise<void>;
  /** Returns null while push is unavailable, as during an outage or in an Android build without Firebase. */
  getToken(): Promise<PushToken | null>;
  /** Makes this phone display the messages that are sent to `token`. */
  register(token: PushToken): Promise<void>;
  /** Removes the displayed messages, and makes the system stop delivery to `token`. */
  unregister(token: PushToken): Promise<void>;
  /** Also delivers the tap that launched the app. Returns the function that unsubscribes. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Reports that the system replaced the registered token. Returns the function that unsubscribes. */
  onTokenRotation(handler: () => void): () => void;
}
