import type { Device } from "../../../src/protocol/api/types";
import { createAccount, createDevice, getChannel, type TestUser } from "../../support/backend";
import { createIrEntry, starChannel, updateChannel } from "../../support/channelSetup";
import type { ModuleOptions } from "../../support/simulator";
import type { AppPage } from "./createAppPage";
import { clickButtons } from "./formActions";

/** Creates an account whose device has named outputs, a remote and favorites. */
export async function createColdRoom(options: ModuleOptions = {}) {
  const account = await createAccount();
  const device = await createDevice(account, { profile: "coldRoom", ...options });
  const relayTexts = [
    { name: "Compressor", onText: "Running", offText: "Stopped" },
    { name: "Defrost", onText: "Heating", offText: "Idle", confirmBeforeSwitching: true },
    { name: "Lights" },
  ];
  for (const [index, texts] of relayTexts.entries()) {
    await updateChannel(account, getChannel(device, "relay", index).id, texts);
  }
  await updateChannel(account, getChannel(device, "dac").id, { name: "Evaporator fan" });
  const irEntry = await createIrEntry(account, device.id, { name: "Dock cooler", linkedCtIndex: 1 }, ["on", "off"]);
  const favorites = (["relay", "dac", "temp", "hum", "voltIn"] as const).map((kind) => getChannel(device, kind));
  for (const { id } of [...favorites, irEntry]) await starChannel(account, id);
  return { account, device };
}

/** Creates an account whose device has every text at its length limit, and every channel starred. */
export async function createDeviceWithLongTexts() {
  const account = await createAccount({ displayName: "Refrigeration maintenance, weekend shift" });
  const name = "North warehouse blast freezer, loading 2";
  const device = await createDevice(account, { name, profile: "coldRoom", reportOverrides: { temp: -21.5 } });
  const texts = { name: "Emergency compressor", onText: "Recirculated", offText: "Disconnected" };
  const changesByKind = {
    relay: { ...texts, linkedCtIndex: 0 },
    voltIn: texts,
    adc: { unit: "litres/h", scaleMin: 0, scaleMax: 50_000 },
  };
  for (const { id, kind } of device.channels) {
    await updateChannel(account, id, { name: texts.name, ...changesByKind[kind as keyof typeof changesByKind] });
    await starChannel(account, id);
  }
  await createIrEntry(account, device.id, texts);
  return { account, device };
}

export async function openFavorites({ page, launchApp }: AppPage, account: Pick<TestUser, "credentials">) {
  await launchApp({ account });
  await page.getByRole("tab", { name: "Favorites" }).click();
}

export async function openDashboard(
  appPage: AppPage,
  { account, device }: { account: Pick<TestUser, "credentials">; device: Pick<Device, "name"> },
) {
  await appPage.launchApp({ account });
  await appPage.page.getByRole("button", { name: device.name }).first().click();
  await appPage.page.getByText(/operated/).waitFor();
}

export async function openChannelEditor(appPage: AppPage, site: Parameters<typeof openDashboard>[1], name: string) {
  await openDashboard(appPage, site);
  await clickButtons(appPage.page, `Edit ${name}`);
  await appPage.page.getByRole("textbox", { name: "Name" }).waitFor();
}

/** Returns a `beforeCapture` that makes the page tall enough to show a long screen without scrolling. */
export function setPageHeight(height: number) {
  return async ({ page }: AppPage) => {
    await page.setViewportSize({ width: page.viewportSize()?.width ?? 390, height });
    await page.evaluate(() => window.scrollTo(0, 0));
  };
}
