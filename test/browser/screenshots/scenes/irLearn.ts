import { sendIrSignalWhenListening } from "../../../support/channelSetup";
import { updateModule } from "../../../support/simulator";
import type { AppPage } from "../../support/createAppPage";
import { createColdRoom } from "../../support/deviceFixtures";
import { clickButtons, waitForText } from "../../support/formActions";
import { openChannelEditor } from "../../support/screenNavigation";
import { createOfflineScene } from "../createOfflineScene";
import type { Scene } from "../Scene";

const LEARN_TIMEOUT_MS = 40_000;

/** Resolves to the serial of the device. */
async function openIrLearn(appPage: AppPage) {
  const coldRoom = await createColdRoom();
  await openChannelEditor(appPage, coldRoom, "Dock cooler");
  await clickButtons(appPage.page, "Replace On code");
  await waitForText(appPage.page, "Learn the On button");
  return coldRoom.device.serial;
}

export const scenes: Scene[] = [
  { name: "ir-learn-instructions", arrange: openIrLearn },
  {
    name: "ir-learn-listening",
    async arrange(appPage) {
      await openIrLearn(appPage);
      await clickButtons(appPage.page, "Learn");
      await waitForText(appPage.page, "s left");
    },
  },
  {
    name: "ir-learn-captured",
    async arrange(appPage) {
      const serial = await openIrLearn(appPage);
      await clickButtons(appPage.page, "Learn");
      await sendIrSignalWhenListening(serial, "on");
      await waitForText(appPage.page, "Code captured");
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
      await waitForText(appPage.page, "It can learn codes once it’s online");
    },
  },
  createOfflineScene("ir-learn-phone-offline", openIrLearn),
];
