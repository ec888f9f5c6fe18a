import type { AppPage } from "../../support/createAppPage";
import { createDeviceWithLongTexts } from "../../support/deviceFixtures";
import { waitForText } from "../../support/formActions";
import { openDeviceTab, openGuestDashboard } from "../../support/screenNavigation";
import type { Scene } from "../Scene";

const HISTORY_URL = "**/api/v1/devices/*/history*";

function waitForEntries({ page }: AppPage) {
  return page.getByLabel("History entries").getByRole("heading").first().waitFor();
}

function createSeededScene(name: string, act?: Scene["arrange"]): Scene {
  return {
    name,
    async arrange(appPage) {
      await openDeviceTab(appPage, "History");
      await waitForEntries(appPage);
      await act?.(appPage);
    },
  };
}

export const scenes: Scene[] = [
  createSeededScene("history-list"),
  createSeededScene("history-dates", async ({ page }) => {
    await page.getByRole("button", { name: "Dates: Any date" }).click();
    await page.getByRole("radio", { name: "Last 7 days" }).click();
  }),
  createSeededScene("history-no-match", async ({ page }) => {
    await page.route(HISTORY_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
    await page.getByRole("button", { name: "Channel: All channels" }).click();
    await page.getByRole("radio", { name: "Evaporator fan" }).click();
    await waitForText(page, "Nothing matches");
  }),
  createSeededScene("history-phone-offline", async ({ page, disconnectNetwork }) => {
    await disconnectNetwork();
    await page.getByLabel("History entries").getByText("No connection").waitFor();
  }),
  {
    name: "history-guest",
    async arrange(appPage) {
      // The History of a newly seeded test device is empty.
      await openGuestDashboard(appPage);
      await appPage.page.getByRole("switch").first().click();
      await waitForText(appPage.page, "(you)");
      await appPage.page.getByRole("tab", { name: "History" }).click();
      await waitForEntries(appPage);
    },
  },
  {
    name: "history-long-texts",
    async arrange(appPage) {
      await openDeviceTab(appPage, "History", await createDeviceWithLongTexts());
      await waitForEntries(appPage);
    },
  },
  {
    name: "history-loading",
    async arrange(appPage) {
      await appPage.page.route(HISTORY_URL, () => undefined);
      await openDeviceTab(appPage, "History");
    },
  },
  {
    name: "history-error",
    async arrange(appPage) {
      await appPage.page.route(HISTORY_URL, (route) => route.abort());
      await openDeviceTab(appPage, "History");
      await waitForText(appPage.page, "Couldn’t load History");
    },
  },
  {
    name: "history-empty",
    async arrange(appPage) {
      await appPage.page.route(HISTORY_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
      await openDeviceTab(appPage, "History");
      await waitForText(appPage.page, "Nothing has happened yet");
    },
  },
];
