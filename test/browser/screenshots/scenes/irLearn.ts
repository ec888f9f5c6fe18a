import { sendIrSignalWhenListening } from "../../../support/channelSetup";
import { updateModule } from "../../../support/simulator";
import type { AppPage } from "../../support/createAppPage";
import { createColdRoom, openChannelEditor } from "../../support/dashboardSetup";
import { clickButtons } from "../../support/formActions";
import type { Scene } from "../Scene";

const LEARN_TIMEOUT_MS = 40_000;

/** Resolves to the serial of the device. */
async function openIrLearn(appPage: AppPage) {
  const coldRoom = await createColdRoom();
  await openChannelEditor(appPage, coldRoom, "Dock cooler");
  await clickButtons(appPage.page, "Replace On code");
  await appPage.page.getByText("Learn the On button").waitFor();
  return coldRoom.device.serial;
}

export const scenes: Scene[] = [
  {
    name: "ir-learn-instructions",
    async arrange(appPage) {
      await openIrLearn(appPage);
    },
  },
  {
    name: "ir-learn-listening",
    async arrange(appPage) {
      await openIrLearn(appPage);
      await clickButtons(appPage.page, "Learn");
      await appPage.page.getByText("s left").waitFor();
    },
  },
  {
    name: "ir-learn-captured",
    async arrange(appPage) {
      const serial = await openIrLearn(appPage);
      await clickButtons(appPage.page, "Learn");
      await sendIrSignalWhenListening(serial, "on");
      await appPage.page.getByText("Code captured").waitFor();
    },
  },
  {
    name: "ir-learn-nothing-captured",
    async arrange(appPage) {
      await openIrLearn(appPage);
      await clickButtons(appPage.page, "Learn");
      await appPage.page.getByText("Nothing captured").waitFor({ timeout: LEARN_TIMEOUT_MS });
    },
  },
  {
    name: "ir-learn-device-offline",
    async arrange(appPage) {
      await updateModule(await openIrLearn(appPage), { online: false });
      await appPage.page.getByText("It can learn codes once it’s online").waitFor();
    },
  },
];
