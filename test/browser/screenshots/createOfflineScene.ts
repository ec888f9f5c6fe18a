import { waitForText } from "../support/formActions";
import type { Scene } from "./Scene";

/** A scene in which the phone goes offline once `arrange` has opened the screen. */
export function createOfflineScene(name: string, arrange: Scene["arrange"]): Scene {
  return {
    name,
    async arrange(appPage) {
      await arrange(appPage);
      await appPage.disconnectNetwork();
      await waitForText(appPage.page, "No connection");
    },
  };
}
