import { addOperator, createAlarmRule, getChannel } from "../../../support/backend";
import { updateChannel } from "../../../support/channelSetup";
import { createColdRoom, openChannelEditor, openDashboard, setPageHeight } from "../../support/dashboardSetup";
import { clickButtons } from "../../support/formActions";
import { signInSeededOwner } from "../../support/signInSeededOwner";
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
    async arrange(appPage) {
      const site = { account: await signInSeededOwner(), device: { name: "Cold room 2" } };
      await openChannelEditor(appPage, site, "Room temp");
    },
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
      await appPage.page.getByText("only the owner").waitFor();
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
      await appPage.page.getByText("Not saved").waitFor();
    },
  },
  {
    name: "channel-edit-phone-offline",
    async arrange(appPage) {
      await openChannelEditor(appPage, await createColdRoom(), "Defrost");
      await appPage.disconnectNetwork();
      await appPage.page.getByText("Last known").waitFor();
    },
  },
  {
    name: "channel-edit-test-device",
    async arrange(appPage) {
      await appPage.launchApp();
      await clickButtons(appPage.page, "Try test device");
      await appPage.page.getByRole("button", { name: "Edit" }).first().click();
      await appPage.page.getByText("They stay on this phone").waitFor();
    },
  },
];
