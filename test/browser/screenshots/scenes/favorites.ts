import { createAccount } from "../../../support/backend";
import type { AppPage } from "../../support/createAppPage";
import { createColdRoom, createDeviceWithLongTexts, openFavorites, setPageHeight } from "../../support/dashboardSetup";
import { signInSeededOwner } from "../../support/signInSeededOwner";
import type { Scene } from "../Scene";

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
      await appPage.page.getByText("No favorites yet").waitFor();
    },
  },
  {
    name: "favorites-phone-offline",
    async arrange(appPage) {
      await openFavorites(appPage, (await createColdRoom()).account);
      await waitForControls(appPage);
      await appPage.disconnectNetwork();
      await appPage.page.getByText("Controls are off").waitFor();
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
      await appPage.page.getByText("Couldn’t load your favorites").waitFor();
    },
  },
];
