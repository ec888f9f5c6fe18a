import { acknowledgeAlarm, createActiveAlarm, listAlarms, shelveRule } from "../../../support/alarmSetup";
import { createAccount, createAlarmRule, getChannel } from "../../../support/backend";
import type { InstallOptions } from "../../../support/storageItems";
import type { AppPage } from "../../support/createAppPage";
import { createDeviceWithLongTexts } from "../../support/deviceFixtures";
import { clickButtons, fillFields, waitForText } from "../../support/formActions";
import { openHomeTab } from "../../support/screenNavigation";
import { setPageHeight } from "../../support/setPageHeight";
import { signInSeededOwner } from "../../support/signInSeededOwner";
import { createOfflineScene } from "../createOfflineScene";
import type { Scene } from "../Scene";

const NOTE =
  "The dock door was left open after a delivery. Closed it, probed three pallets at 4 °C and kept the stock.";

async function openAlarms(appPage: AppPage, options: InstallOptions, expectedText?: string | RegExp) {
  await openHomeTab(appPage, "Alarms", options);
  if (expectedText) await waitForText(appPage.page, expectedText);
}

async function typeNote(appPage: AppPage) {
  await openAlarms(appPage, await createActiveAlarm(), /^Now$/);
  await clickButtons(appPage.page, /^Acknowledge/, /^Add note/);
  await fillFields(appPage.page, { "What was done": NOTE });
}

export const scenes: Scene[] = [
  {
    name: "alarms-live",
    arrange: async (appPage) => openAlarms(appPage, { account: await signInSeededOwner() }, /^Past$/),
  },
  {
    name: "alarms-notifications-denied",
    arrange: async (appPage) =>
      openAlarms(appPage, { account: await signInSeededOwner(), push: { permission: "denied" } }, /^Past$/),
  },
  {
    name: "alarms-none-active",
    async arrange(appPage) {
      const { account, rule } = await createActiveAlarm();
      await shelveRule(account, rule.id);
      await openAlarms(appPage, { account }, "No active alarms");
    },
  },
  {
    name: "alarms-long-texts",
    beforeCapture: setPageHeight(1000),
    async arrange(appPage) {
      const { account, device } = await createDeviceWithLongTexts();
      const settings = { channelId: getChannel(device, "adc").id, condition: "below", threshold: 49_999.5 } as const;
      await shelveRule(account, (await createAlarmRule(account, device.id, settings)).id);
      await createAlarmRule(account, device.id, settings);
      for (const { id } of await listAlarms(account)) {
        await acknowledgeAlarm(account, id);
        await account.api.PUT("/api/v1/alarms/{id}/note", { params: { path: { id } }, body: { note: NOTE } });
      }
      await createAlarmRule(account, device.id, settings);
      await openAlarms(appPage, { account }, /^Now$/);
    },
  },
  { name: "alarms-note", arrange: typeNote },
  createOfflineScene("alarms-note-offline", typeNote),
  createOfflineScene("alarms-phone-offline", async (appPage) =>
    openAlarms(appPage, await createActiveAlarm(), /^Now9\.0/),
  ),
  {
    name: "alarms-empty",
    arrange: async (appPage) => openAlarms(appPage, { account: await createAccount() }, "No alarms"),
  },
  {
    name: "alarms-loading",
    async arrange(appPage) {
      await appPage.page.route("**/api/v1/alarms?*", () => undefined);
      await openAlarms(appPage, { account: await createAccount() });
    },
  },
  {
    name: "alarms-error",
    async arrange(appPage) {
      await appPage.page.route("**/api/v1/alarms?*", (route) => route.abort());
      await openAlarms(appPage, { account: await createAccount() }, "Couldn’t load alarms");
    },
  },
];
