import type { Page } from "playwright-core";

import type { InstallOptions } from "../../support/storageItems";
import type { AppPage } from "./createAppPage";
import { type DeviceFixture, getSeededDevice } from "./deviceFixtures";
import { clickButtons, waitForText } from "./formActions";

type DeviceTabName = "Trends" | "Rules" | "History" | "Members";

export async function openHomeTab({ page, launchApp }: AppPage, name: "Favorites" | "Alarms", options: InstallOptions) {
  await launchApp(options);
  await page.getByRole("tab", { name }).click();
}

export async function openDashboard({ page, launchApp }: AppPage, { account, device }: DeviceFixture) {
  await launchApp({ account });
  await page.getByRole("button", { name: device.name }).first().click();
  await waitForFreshState(page);
}

export async function openGuestDashboard({ page, launchApp }: AppPage) {
  await launchApp();
  await clickButtons(page, "Try test device");
  await waitForFreshState(page);
}

/** Without `fixture`, opens the seeded cold room, which has a month of records. */
export async function openDeviceTab(appPage: AppPage, name: DeviceTabName, fixture?: DeviceFixture) {
  await openDashboard(appPage, fixture ?? (await getSeededDevice()));
  await appPage.page.getByRole("tab", { name }).click();
}

export async function openGuestTab(appPage: AppPage, name: DeviceTabName) {
  await openGuestDashboard(appPage);
  await appPage.page.getByRole("tab", { name }).click();
}

export async function openChannelEditor(appPage: AppPage, fixture: DeviceFixture, channelName: string) {
  await openDashboard(appPage, fixture);
  await appPage.page
    .getByRole("button", { name: `Edit ${channelName}`, exact: true })
    .first()
    .click();
  await appPage.page.getByRole("textbox", { name: "Name" }).waitFor();
}

function waitForFreshState(page: Page) {
  return waitForText(page, /operated/);
}
