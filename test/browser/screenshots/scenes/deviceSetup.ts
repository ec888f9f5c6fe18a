import { addOperator, createAccount, createDevice } from "../../../support/backend";
import { addModule, type ModuleOptions } from "../../../support/simulator";
import type { AppPage } from "../../support/createAppPage";
import { createDefaultDevice, type DeviceFixture, LONG_DEVICE_NAME } from "../../support/deviceFixtures";
import { clickButtons, fillFields, waitForText } from "../../support/formActions";
import { openDashboard } from "../../support/screenNavigation";
import { createOfflineScene } from "../createOfflineScene";
import type { Scene } from "../Scene";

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

async function openDeviceSettings(appPage: AppPage, fixture: DeviceFixture) {
  await openDashboard(appPage, fixture);
  await clickButtons(appPage.page, "Device settings");
  await waitForText(appPage.page, "Firmware");
}

async function openOwnDeviceSettings(appPage: AppPage, options: Parameters<typeof createDevice>[1] = {}) {
  await openDeviceSettings(appPage, await createDefaultDevice(options));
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
  createOfflineScene("setup-add-phone-offline", async ({ page, launchApp }) => {
    await launchApp({ account: await createAccount() });
    await clickButtons(page, "Add device");
  }),
  createOfflineScene("setup-wifi-phone-offline", async (appPage) => {
    await openOwnDeviceSettings(appPage);
    await clickButtons(appPage.page, /^Wi-Fi setup/);
  }),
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
  createOfflineScene("setup-settings-phone-offline", (appPage) =>
    openOwnDeviceSettings(appPage, { name: LONG_DEVICE_NAME }),
  ),
  {
    name: "setup-settings-delete",
    async arrange(appPage) {
      await openOwnDeviceSettings(appPage, { name: LONG_DEVICE_NAME });
      await clickButtons(appPage.page, "Delete device");
    },
  },
  {
    name: "setup-settings-operator",
    async arrange(appPage) {
      const owner = await createAccount();
      const device = await createDevice(owner, { online: false });
      await openDeviceSettings(appPage, { account: await addOperator(owner, device.id), device });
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
