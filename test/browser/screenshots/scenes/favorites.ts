import { createAccount } from "../../../support/backend";
import { updateModule } from "../../../support/simulator";
import type { AppPage } from "../../support/createAppPage";
import { createColdRoom, createDeviceWithLongTexts, type DeviceFixture } from "../../support/deviceFixtures";
import { waitForText } from "../../support/formActions";
import { openHomeTab } from "../../support/screenNavigation";
import { setPageHeight } from "../../support/setPageHeight";
import { signInSeededOwner } from "../../support/signInSeededOwner";
import { createOfflineScene } from "../createOfflineScene";
import type { Scene } from "../Scene";

function openFavorites(appPage: AppPage, account: DeviceFixture["account"]) {
  return openHomeTab(appPage, "Favorites", { account });
}

function waitForControls({ page }: AppPage) {
  return page.getByRole("switch", { disabled: false }).first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: "favorites-live",
    beforeCapture: setPageHeight(1200),
    async arrange(appPage) {
      await openFavorites(appPage, await signInSeededOwner());
      await waitForControls(appPage);
    },
  },
  {
    name: "favorites-empty",
    async arrange(appPage) {
      await openFavorites(appPage, await createAccount());
      await waitForText(appPage.page, "No favorites yet");
    },
  },
  createOfflineScene("favorites-phone-offline", async (appPage) => {
    await openFavorites(appPage, (await createColdRoom()).account);
    await waitForControls(appPage);
  }),
  {
    name: "favorites-device-offline",
    async arrange(appPage) {
      const { account, device } = await createColdRoom();
      await updateModule(device.serial, { online: false });
      await openFavorites(appPage, account);
      await appPage.page.getByRole("switch", { disabled: true }).waitFor();
      await waitForText(appPage.page, "Offline · last seen");
    },
  },
  {
    name: "favorites-long-texts",
    async arrange(appPage) {
      await openFavorites(appPage, (await createDeviceWithLongTexts()).account);
      await waitForControls(appPage);
    },
  },
  {
    name: "favorites-loading",
    async arrange(appPage) {
      await appPage.page.route("**/api/v1/me/favorites", () => undefined);
      await openFavorites(appPage, await createAccount());
    },
  },
  {
    name: "favorites-error",
    async arrange(appPage) {
      await appPage.page.route("**/api/v1/me/favorites", (route) => route.abort());
      await openFavorites(appPage, await createAccount());
      await waitForText(appPage.page, "Couldn’t load your favorites");
    },
  },
];
