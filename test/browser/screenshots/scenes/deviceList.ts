import { createAccount, createDevice } from "../../../support/backend";
import { buildDevice } from "../../../support/factories";
import type { AppPage } from "../../support/createAppPage";
import { LONG_DEVICE_NAME } from "../../support/deviceFixtures";
import { waitForText } from "../../support/formActions";
import { signInSeededOwner } from "../../support/signInSeededOwner";
import { createOfflineScene } from "../createOfflineScene";
import type { Scene } from "../Scene";

const NAME_PREFIXES = ["Blast freezer", "Cold room", "Greenhouse", "Pump house"];

async function launchWithManyDevices({ page, launchApp }: AppPage) {
  const items = Array.from({ length: 200 }, (_, index) =>
    buildDevice({
      id: `device-${index}`,
      name: `${NAME_PREFIXES[Math.floor(index / 50)]} ${(index % 50) + 1}`,
      lastSeen: new Date().toISOString(),
      activeAlarmCount: index === 120 ? 12 : 0,
    }),
  );
  await page.route("**/api/v1/devices", (route) => route.fulfill({ json: { items } }));
  await launchApp({ account: await createAccount() });
  await waitForText(page, "Online · seen");
}

async function launchAsSeededOwner({ page, launchApp }: AppPage) {
  await launchApp({ account: await signInSeededOwner() });
  await waitForText(page, "Online · seen");
}

export const scenes: Scene[] = [
  { name: "device-list-live", arrange: launchAsSeededOwner },
  { name: "device-list-many", arrange: launchWithManyDevices },
  {
    name: "device-list-no-match",
    async arrange(appPage) {
      await launchWithManyDevices(appPage);
      await appPage.page.getByLabel("Search devices").fill("boiler");
    },
  },
  {
    name: "device-list-empty",
    async arrange({ page, launchApp }) {
      await launchApp({ account: await createAccount() });
      await waitForText(page, "Online ·");
    },
  },
  {
    name: "device-list-first-device",
    async arrange({ page, launchApp }) {
      const account = await createAccount({ isVerified: false });
      await createDevice(account, { online: false });
      await launchApp({ account, push: { permission: "undetermined" } });
      await waitForText(page, "Never connected");
    },
  },
  {
    name: "device-list-long-texts",
    async arrange({ page, launchApp }) {
      const account = await createAccount();

      await createDevice(account, { name: LONG_DEVICE_NAME, reportOverrides: { temp: -21.5, hum: 100 } });
      await createDevice(account, { name: "Ripening room", reportOverrides: { temp: null } });
      await launchApp({ account, push: { permission: "denied" } });
      await waitForText(page, "Online · seen");
    },
  },
  createOfflineScene("device-list-phone-offline", launchAsSeededOwner),
  {
    name: "device-list-loading",
    async arrange({ page, launchApp }) {
      await page.route("**/api/v1/devices", () => undefined);
      await launchApp({ account: await createAccount() });
    },
  },
  {
    name: "device-list-error",
    async arrange({ page, launchApp }) {
      await page.route("**/api/v1/devices", (route) => route.abort());
      await launchApp({ account: await createAccount() });
      await waitForText(page, "Couldn’t load your devices");
    },
  },
];
