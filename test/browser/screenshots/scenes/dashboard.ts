import { createAlarmRule, getChannel } from "../../../support/backend";
import { updateModule } from "../../../support/simulator";
import {
  createColdRoom,
  createDefaultDevice,
  createDeviceWithLongTexts,
  getSeededDevice,
} from "../../support/deviceFixtures";
import { clickButtons, waitForText } from "../../support/formActions";
import { openDashboard, openGuestDashboard } from "../../support/screenNavigation";
import { setPageHeight } from "../../support/setPageHeight";
import { signInSeededOwner } from "../../support/signInSeededOwner";
import type { Scene } from "../Scene";

const showWholeScreen = setPageHeight(1560);

export const scenes: Scene[] = [
  {
    name: "dashboard-live",
    beforeCapture: showWholeScreen,
    async arrange(appPage) {
      await openDashboard(appPage, await getSeededDevice());
    },
  },
  {
    name: "dashboard-pending",
    async arrange(appPage) {
      const { page } = appPage;
      await openDashboard(appPage, await createColdRoom({ dropAcks: true, reportOverrides: { ct: [6.4, 0] } }));
      await page.getByRole("button", { name: "Set Evaporator fan" }).click();
      await page.getByRole("textbox", { name: "Level" }).fill("80");
      await page.getByRole("button", { name: "Set level" }).click();
      await page.getByRole("button", { name: "Turn Dock cooler on" }).click();
      await page.getByRole("switch", { name: "Lights" }).click();
      await waitForText(page, "Switching…");
    },
  },
  {
    name: "dashboard-timed-out",
    async arrange(appPage) {
      await openDashboard(appPage, await createColdRoom({ dropAcks: true }));
      await appPage.page.getByRole("switch", { name: "Lights" }).click();
      await appPage.page.getByText("Lights timed out", { exact: true }).waitFor();
    },
  },
  {
    name: "dashboard-failed",
    beforeCapture: showWholeScreen,
    async arrange(appPage) {
      const { page } = appPage;
      await openDashboard(appPage, await createColdRoom({ failCommands: true, reportOverrides: { ct: [6.4, 0] } }));
      await page.getByRole("button", { name: "Set Evaporator fan" }).click();
      await page.getByRole("button", { name: "Set level" }).click();
      await page.getByRole("button", { name: "Turn Dock cooler on" }).click();
      await page.getByText("Dock cooler command failed", { exact: true }).waitFor();
    },
  },
  {
    name: "dashboard-confirmation",
    async arrange(appPage) {
      await openDashboard(appPage, await createColdRoom());
      await appPage.page.getByRole("switch", { name: "Defrost" }).click();
      await appPage.page.getByRole("alertdialog").waitFor();
    },
  },
  {
    name: "dashboard-level-entry",
    async arrange(appPage) {
      await openDashboard(appPage, await createColdRoom());
      await appPage.page.getByRole("button", { name: "Set Evaporator fan" }).click();
      await appPage.page.getByRole("button", { name: "Set level" }).waitFor();
    },
  },
  {
    name: "dashboard-no-reading",
    beforeCapture: showWholeScreen,
    async arrange(appPage) {
      const reportOverrides = {
        relay: [null, true, false],
        dac: [null, 4095],
        voltIn: [null, true],
        ct: [6.4, null],
        temp: null,
      };
      const { account, device } = await createColdRoom({ reportOverrides });
      for (const kind of ["relay", "voltIn"] as const) {
        const channelId = getChannel(device, kind, 1).id;
        await createAlarmRule(account, device.id, { channelId, condition: "on", holdSec: 0, repeatMin: 0 });
      }
      await openDashboard(appPage, { account, device });
    },
  },
  {
    name: "dashboard-phone-offline",
    beforeCapture: showWholeScreen,
    async arrange(appPage) {
      await openDashboard(appPage, await getSeededDevice("Greenhouse east"));
      await appPage.disconnectNetwork();
      await appPage.page.getByRole("switch", { disabled: true }).last().waitFor();
    },
  },
  {
    name: "dashboard-reconnecting",
    async arrange(appPage) {
      await openDashboard(appPage, await createColdRoom());
      // A hidden page is in the state in which a resume starts.
      await appPage.page.evaluate(() => {
        Object.defineProperty(document, "visibilityState", { value: "hidden" });
        document.dispatchEvent(new Event("visibilitychange"));
      });
      await waitForText(appPage.page, "Getting the latest state…");
    },
  },
  {
    name: "dashboard-device-offline",
    beforeCapture: showWholeScreen,
    async arrange(appPage) {
      const coldRoom = await createColdRoom();
      await openDashboard(appPage, coldRoom);
      await updateModule(coldRoom.device.serial, { online: false });
      await waitForText(appPage.page, "This device is offline");
    },
  },
  {
    name: "dashboard-long-texts",
    beforeCapture: showWholeScreen,
    async arrange(appPage) {
      await openDashboard(appPage, await createDeviceWithLongTexts());
      await appPage.page.getByRole("switch").last().click();
      await waitForText(appPage.page, "Last operated by");
    },
  },
  {
    name: "dashboard-never-connected",
    beforeCapture: showWholeScreen,
    arrange: async (appPage) => openDashboard(appPage, await createDefaultDevice({ online: false })),
  },
  { name: "dashboard-test-device", arrange: openGuestDashboard },
  {
    name: "dashboard-loading",
    async arrange({ page, launchApp }) {
      await page.route("**/api/v1/devices/*", () => undefined);
      await launchApp({ account: await signInSeededOwner() });
      await page.getByRole("button", { name: "Cold room 2" }).click();
      await page.getByRole("progressbar", { name: "Loading" }).waitFor();
    },
  },
  {
    name: "dashboard-error",
    async arrange({ page, launchApp }) {
      await page.route("**/api/v1/devices/*", (route) => route.abort());
      await launchApp({ account: await signInSeededOwner() });
      await page.getByRole("button", { name: "Cold room 2" }).click();
      await page.getByRole("button", { name: "Retry" }).waitFor();
    },
  },
  {
    name: "dashboard-unknown-relay",
    async arrange(appPage) {
      await openDashboard(appPage, await createColdRoom({ reportOverrides: { relay: [null, true, false] } }));
      await clickButtons(appPage.page, "Compressor");
      await waitForText(appPage.page, "Choose what it should be");
    },
  },
  {
    name: "dashboard-device-deleted",
    async arrange(appPage) {
      const { account, device } = await createDefaultDevice();
      await openDashboard(appPage, { account, device });
      await account.api.DELETE("/api/v1/devices/{id}", { params: { path: { id: device.id } } });
      await waitForText(appPage.page, "This device isn’t available");
    },
  },
];
