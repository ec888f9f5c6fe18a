import { addOperator, createAlarmRule, getChannel } from "../../../support/backend";
import { createIrEntry, updateChannel } from "../../../support/channelSetup";
import {
  createColdRoom,
  createDefaultDevice,
  createDeviceAtRuleLimit,
  createDeviceWithLongTexts,
  getSeededDevice,
  LONG_CHANNEL_NAME,
} from "../../support/deviceFixtures";
import { clickButtons, waitForText } from "../../support/formActions";
import { openChannelEditor, openDashboard, openGuestDashboard } from "../../support/screenNavigation";
import { setPageHeight } from "../../support/setPageHeight";
import { createOfflineScene } from "../createOfflineScene";
import type { Scene } from "../Scene";

const ADC_NAME = "Suction pressure";

async function createColdRoomWithPressureRule() {
  const { account, device } = await createColdRoom();
  const channelId = getChannel(device, "adc").id;
  await updateChannel(account, channelId, { name: ADC_NAME, unit: "bar", scaleMin: -1, scaleMax: 9 });
  await createAlarmRule(account, device.id, { channelId, condition: "above", threshold: 8, holdSec: 60, repeatMin: 0 });
  return { account, device };
}

export const scenes: Scene[] = [
  {
    name: "channel-edit-relay",
    arrange: async (appPage) => openChannelEditor(appPage, await createColdRoom(), "Compressor"),
  },
  {
    name: "channel-edit-sensor",
    arrange: async (appPage) => openChannelEditor(appPage, await getSeededDevice(), "Room temp"),
  },
  {
    name: "channel-edit-scale",
    arrange: async (appPage) => openChannelEditor(appPage, await createColdRoomWithPressureRule(), ADC_NAME),
  },
  {
    name: "channel-edit-rule-confirmation",
    async arrange(appPage) {
      await openChannelEditor(appPage, await createColdRoomWithPressureRule(), ADC_NAME);
      await appPage.page.getByRole("textbox", { name: "Value at full signal" }).fill("16");
      await clickButtons(appPage.page, "Save");
      await appPage.page.getByRole("alertdialog").waitFor();
    },
  },
  {
    name: "channel-edit-operator",
    async arrange(appPage) {
      const { account, device } = await createColdRoomWithPressureRule();
      await openChannelEditor(appPage, { account: await addOperator(account, device.id), device }, ADC_NAME);
      await waitForText(appPage.page, "only the owner");
    },
  },
  {
    name: "channel-edit-remote",
    beforeCapture: setPageHeight(1200),
    arrange: async (appPage) => openChannelEditor(appPage, await createColdRoom({ applianceOn: true }), "Dock cooler"),
  },
  {
    name: "channel-edit-delete-remote",
    async arrange(appPage) {
      await openChannelEditor(appPage, await createColdRoom(), "Dock cooler");
      await clickButtons(appPage.page, "Delete remote");
    },
  },
  {
    name: "channel-edit-new-remote-invalid",
    async arrange(appPage) {
      await openDashboard(appPage, await createColdRoom());
      await clickButtons(appPage.page, "Add remote");
      await appPage.page.getByRole("textbox", { name: "Text when on" }).fill("Recirculating air");
      await clickButtons(appPage.page, "Save");
    },
  },
  {
    name: "channel-edit-save-failed",
    async arrange(appPage) {
      await openChannelEditor(appPage, await createColdRoom(), "Evaporator fan");
      await appPage.page.route("**/api/v1/channels/*", (route) => route.abort());
      await clickButtons(appPage.page, "Save");
      await waitForText(appPage.page, "Not saved");
    },
  },
  createOfflineScene("channel-edit-phone-offline", async (appPage) =>
    openChannelEditor(appPage, await createColdRoom(), "Defrost"),
  ),
  {
    name: "channel-edit-test-device",
    async arrange(appPage) {
      await openGuestDashboard(appPage);
      await appPage.page.getByRole("button", { name: "Edit" }).first().click();
      await waitForText(appPage.page, "They stay on this phone");
    },
  },
  {
    name: "channel-edit-long-texts",
    arrange: async (appPage) => openChannelEditor(appPage, await createDeviceWithLongTexts(), LONG_CHANNEL_NAME),
  },
  {
    name: "channel-edit-rule-limit",
    async arrange(appPage) {
      await openChannelEditor(appPage, await createDeviceAtRuleLimit(), "Humidity");
      await waitForText(appPage.page, "Delete one to add another");
    },
  },
  {
    name: "channel-edit-remote-deleted",
    async arrange(appPage) {
      const { account, device } = await createDefaultDevice();
      const { id, name } = await createIrEntry(account, device.id, { name: "Dock cooler" });
      await openChannelEditor(appPage, { account, device }, name);
      await account.api.DELETE("/api/v1/channels/{id}", { params: { path: { id } } });
      await waitForText(appPage.page, "This remote was deleted");
    },
  },
];
