import { FAKE_PUSH_SETTINGS_KEY, type FakePushSettings } from "../../dev/app/fakePushSettings";
import type { Credentials } from "../../src/protocol/api/types";
import { storageKeys } from "../../src/storage/storageKeys";

export interface InstallOptions {
  /** The account that is signed in at launch. */
  readonly account?: { readonly credentials: Credentials };
  /** Notification permission is granted unless this says otherwise. */
  readonly push?: FakePushSettings;
}

/** Returns the storage contents of a phone in the given state. */
export function createStorageItems({ account, push }: InstallOptions): Record<string, string> {
  return {
    [FAKE_PUSH_SETTINGS_KEY]: JSON.stringify({ permission: "granted", ...push }),
    ...(account && { [storageKeys.accountCredentials]: JSON.stringify(account.credentials) }),
  };
}
