import { createActiveAlarm, createTemperatureRule, shelveRule } from "../../../support/alarmSetup";
import { addOperator, createAccount, createAlarmRule, getChannel } from "../../../support/backend";
import type { AppPage } from "../../support/createAppPage";
import {
  createDefaultDevice,
  createDeviceAtRuleLimit,
  createDeviceWithLongTexts,
  type DeviceFixture,
} from "../../support/deviceFixtures";
import { clickButtons, fillFields, waitForText } from "../../support/formActions";
import { openDeviceTab } from "../../support/screenNavigation";
import { setPageHeight } from "../../support/setPageHeight";
import { createOfflineScene } from "../createOfflineScene";
import type { Scene } from "../Scene";

/** One rule in each state: in alarm, paused, on and off. */
async function createDeviceWithRules() {
  const { account, device } = await createActiveAlarm({ repeatMin: 15, deadband: 0.5 });
  const frostRule = await createTemperatureRule(account, device, { condition: "below", threshold: 0, holdSec: 300 });
  await shelveRule(account, frostRule.id);
  await createAlarmRule(account, device.id, {
    channelId: getChannel(device, "voltIn").id,
    condition: "on",
    holdSec: 1800,
  });
  const loadRule = { condition: "above", threshold: 9, repeatMin: 60, enabled: false } as const;
  await createAlarmRule(account, device.id, { ...loadRule, channelId: getChannel(device, "ct").id });
  return { account, device };
}

async function openRules(appPage: AppPage, fixture: DeviceFixture, expectedText = "Always on") {
  await openDeviceTab(appPage, "Rules", fixture);
  await waitForText(appPage.page, expectedText);
}

async function openRulesWithLongTexts(appPage: AppPage) {
  const { account, device } = await createDeviceWithLongTexts();
  const settings = { condition: "below", threshold: -49_999.5, holdSec: 3599, repeatMin: 1439 } as const;
  await createAlarmRule(account, device.id, { ...settings, channelId: getChannel(device, "adc").id });
  await openRules(appPage, { account, device });
}

async function openRuleEditor(appPage: AppPage, ...buttonNames: (string | RegExp)[]) {
  await openRules(appPage, await createDeviceWithRules());
  await clickButtons(appPage.page, ...buttonNames);
}

export const scenes: Scene[] = [
  { name: "rule-list-owner", arrange: async (appPage) => openRules(appPage, await createDeviceWithRules()) },
  { name: "rule-list-empty", arrange: async (appPage) => openRules(appPage, await createDefaultDevice()) },
  {
    name: "rule-list-operator",
    async arrange(appPage) {
      const { account, device } = await createDeviceWithRules();
      await openRules(appPage, { account: await addOperator(account, device.id), device });
    },
  },
  {
    name: "rule-list-test-device",
    arrange: async (appPage) => openRules(appPage, { account: await createAccount(), device: { name: "Test device" } }),
  },
  createOfflineScene("rule-list-offline-long-texts", openRulesWithLongTexts),
  {
    name: "rule-list-error",
    async arrange(appPage) {
      await appPage.page.route("**/alarm-rules", (route) => route.abort());
      await openRules(appPage, await createDefaultDevice(), "Couldn’t load");
    },
  },
  {
    name: "rule-list-loading",
    async arrange(appPage) {
      await appPage.page.route("**/alarm-rules", () => undefined);
      await openDeviceTab(appPage, "Rules");
    },
  },
  {
    name: "rule-list-full",
    beforeCapture: ({ page }) => page.getByText("Sensor fault").scrollIntoViewIfNeeded(),
    arrange: async (appPage) => openRules(appPage, await createDeviceAtRuleLimit()),
  },
  { name: "rule-editor-saved", arrange: (appPage) => openRuleEditor(appPage, /^Temperature above 8 °C,/) },
  { name: "rule-editor-paused", arrange: (appPage) => openRuleEditor(appPage, /^Temperature below/) },
  { name: "rule-editor-pause", arrange: (appPage) => openRuleEditor(appPage, / is On, For 30 min/, "Pause rule") },
  { name: "rule-editor-channels", arrange: (appPage) => openRuleEditor(appPage, "Add rule", /^Channel:/) },
  { name: "rule-editor-delete", arrange: (appPage) => openRuleEditor(appPage, /^Temperature below/, "Delete rule") },
  {
    name: "rule-editor-advanced",
    beforeCapture: setPageHeight(1000),
    async arrange(appPage) {
      await openRuleEditor(appPage, /^Temperature above 8 °C,/, "Advanced");
      await appPage.page.getByRole("radio", { name: "Other" }).first().click();
      await fillFields(appPage.page, { "Hold time in seconds": "90" });
    },
  },
  { name: "rule-editor-invalid", arrange: (appPage) => openRuleEditor(appPage, "Add rule", "Save") },
  {
    name: "rule-editor-discard",
    async arrange(appPage) {
      await openRuleEditor(appPage, "Add rule");
      await fillFields(appPage.page, { Threshold: "12" });
      await clickButtons(appPage.page, "Back");
    },
  },
  createOfflineScene("rule-editor-offline-long-texts", async (appPage) => {
    await openRulesWithLongTexts(appPage);
    await clickButtons(appPage.page, / below /);
  }),
];
