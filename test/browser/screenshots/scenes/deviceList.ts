import { createAccount, createDevice } from "../../../support/backend";
import { buildDevice } from "../../../support/factories";
import type { AppPage } from "../../support/createAppPage";
import { signInSeededOwner } from "../../support/signInSeededOwner";
import type { Scene } from "../Scene";

const SITE_NAMES = ["Blast freezer", "Cold room", "Greenhouse", "Pump house"];

async function launchWithManyDevices({ page, launchApp }: AppPage) {
  const items = Array.from({ length: 200 }, (_, index) =>
    buildDevice({
      id: `device-${index}`,
      name: `${SITE_NAMES[Math.floor(index / 50)]} ${(index % 50) + 1}`,
      lastSeen: new Date().toISOString(),
      activeAlarmCount: index === 120 ? 12 : 0,
    }),
  );
  await page.route("**/api/v1/devices", (route) => route.fulfill({ json: { items } }));
  await launchApp({ account: await createAccount() });
  await page.getByText("Online · seen").first().waitFor();
}

async function launchAsSeededOwner({ page, launchApp }: AppPage) {
  await launchApp({ account: await signInSeededOwner() });
  await page.getByText("Online · seen").first().waitFor();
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
      await page.getByText("Online ·").waitFor();
    },
  },
  {
    name: "device-list-first-device",
    async arrange({ page, launchApp }) {
      const account = await createAccount({ isVerified: false });
      await createDevice(account, { online: false });
      await launchApp({ account, push: { permission: "undetermined" } });
      await page.getByText("Never connected").waitFor();
    },
  },
  {
    name: "device-list-long-texts",
    async arrange({ page, launchApp }) {
      const account = await createAccount();
      const name = "North warehouse blast freezer, loading 2";
      await createDevice(account, { name, reportOverrides: { temp: -21.5, hum: 100 } });
      await createDevice(account, { name: "Ripening room", reportOverrides: { temp: null } });
      await launchApp({ account, push: { permission: "denied" } });
      await page.getByText("Online · seen").first().waitFor();
    },
  },
  {
    name: "device-list-phone-offline",
    async arrange(appPage) {
      await launchAsSeededOwner(appPage);
      await appPage.disconnectNetwork();
      await appPage.page.getByText("No connection").waitFor();
    },
  },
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
      await page.getByText("Couldn’t load your devices").waitFor();
    },
  },
];
