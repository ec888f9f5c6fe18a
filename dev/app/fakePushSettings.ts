import type { PushPermission } from "../../src/protocol/push/PushGateway";

export const FAKE_PUSH_SETTINGS_KEY = "farpanel.dev.fakePush";

/** What a phone's operating system would remember between launches. */
export interface FakePushSettings {
  readonly permission?: PushPermission;
  /** The user's response to the permission prompt. The default is "granted". */
  readonly promptResponse?: "granted" | "denied";
  readonly isUnavailable?: boolean;
  readonly token?: string;
}
