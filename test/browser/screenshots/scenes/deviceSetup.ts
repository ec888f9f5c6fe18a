import { addOperator, createAccount, createDevice, type TestUser } from "../../../support/backend";
import { addModule, type ModuleOptions } from "../../../support/simulator";
import type { AppPage } from "../../support/createAppPage";
import { clickButtons, fillFields, waitForText } from "../../support/formActions";
import type { Scene } from "../Scene";

const LONG_NAME = "North warehouse blast freezer, loading 2";
const WIFI_OUTCOME_TIMEOUT_MS = 90_000;

async function submitLabel({ page, launchApp }: AppPage, label: { serial: string; pairingCode: string }) {
  await launchApp({ account: await createAccount() });
  await clickButtons(page, "Add device");
  await fillFields(page, { Serial: label.serial, "Pairing code": label.pairingCode, Name: "Cold room 2" });
  await clickButtons(page, "Add device");
  return page;
}

function createWifiScene(name: string, moduleOptions: ModuleOptions, expectedText: string | RegExp): Scene {
  return {
    name,
    async arrange(appPage) {
      const page = await submitLabel(appPage, await addModule(moduleOptions));
      await fillFields(page, { "Network name (SSID)": "Warehouse-2G", Password: "wifi-password" });
      await clickButtons(page, "Send to module");
      await page.getByText(expectedText).waitFor({ timeout: WIFI_OUTCOME_TIMEOUT_MS });
    },
  };
}

async function openDeviceSettings({ page, launchApp }: AppPage, account: TestUser, deviceName: string) {
  await launchApp({ account });
  await clickButtons(page, new RegExp(deviceName), "Device settings");
  await waitForText(page, "Firmware");
}

async function openOwnDeviceSettings(appPage: AppPage, options: Parameters<typeof createDevice>[1] = {}) {
  const account = await createAccount();
  await openDeviceSettings(appPage, account, (await createDevice(account, options)).name);
}

export const scenes: Scene[] = [
  {
    name: "setup-add-invalid-serial",
    async arrange(appPage) {
      await waitForText(await submitLabel(appPage, { serial: "A4CF12B03E7", pairingCode: "482913" }), "12 characters");
    },
  },
  {
    name: "setup-add-wrong-code",
    async arrange(appPage) {
      await waitForText(await submitLabel(appPage, { ...(await addModule()), pairingCode: "482913" }), "don’t match");
    },
  },
  {
    name: "setup-wifi-module-offline",
    async arrange(appPage) {
      await waitForText(await submitLabel(appPage, await addModule({ online: false })), "Power the module");
    },
  },
  {
    name: "setup-wifi-modem",
    async arrange(appPage) {
      await openOwnDeviceSettings(appPage);
      await clickButtons(appPage.page, /^Wi-Fi setup/);
      await appPage.page.getByRole("radio", { name: "Mobile modem" }).click();
    },
  },
  createWifiScene("setup-wifi-pending", { dropAcks: true }, /^4\d s$/),
  createWifiScene("setup-wifi-timeout", { dropAcks: true }, "Setup timed out"),
  createWifiScene("setup-wifi-done", {}, "The module is set up"),
  createWifiScene("setup-wifi-failed", { failCommands: true }, "Setup failed"),
  { name: "setup-settings-owner", arrange: (appPage) => openOwnDeviceSettings(appPage) },
  {
    name: "setup-settings-phone-offline",
    async arrange(appPage) {
      await openOwnDeviceSettings(appPage, { name: LONG_NAME });
      await appPage.disconnectNetwork();
      await waitForText(appPage.page, "No connection");
    },
  },
  {
    name: "setup-settings-delete",
    async arrange(appPage) {
      await openOwnDeviceSettings(appPage, { name: LONG_NAME });
      await clickButtons(appPage.page, "Delete device");
    },
  },
  {
    name: "setup-settings-operator",
    async arrange(appPage) {
      const owner = await createAccount();
      const device = await createDevice(owner, { online: false });
      await openDeviceSettings(appPage, await addOperator(owner, device.id), device.name);
    },
  },
  {
    name: "setup-settings-test-device",
    async arrange({ page, launchApp }) {
      await launchApp();
      await clickButtons(page, "Try test device", "Device settings");
      await waitForText(page, "Firmware");
    },
  },
];
