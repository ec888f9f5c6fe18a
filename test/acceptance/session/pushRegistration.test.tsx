import { fireEvent, screen } from "@testing-library/react-native";

import { createTemperatureRule } from "../../support/alarmSetup";
import { setAppState } from "../../support/appState";
import { createAccount, createDevice, type TestUser } from "../../support/backend";
import { launchFromNotification } from "../../support/launchFromNotification";
import { renderApp } from "../../support/renderApp";
import { listPushes } from "../../support/simulator";
import { waitUntil } from "../../support/waitUntil";

async function raiseAlarm(owner: TestUser) {
  const device = await createDevice(owner, { reportOverrides: { temp: 9 } });
  await createTemperatureRule(owner, device);
  return device;
}

function findSelectedAlarmsTab() {
  return screen.findByRole("tab", { name: /^Alarms/, selected: true });
}

async function waitForPushedDeviceIds(token: string) {
  await waitUntil(async () => (await listPushes(token)).length > 0);
  return (await listPushes(token)).map(({ data }) => data.deviceId);
}

it("opens Alarms when a push from the server is tapped", async () => {
  const account = await createAccount();
  const app = await renderApp({ account });
  await app.waitForPushToken();
  await raiseAlarm(account);

  fireEvent.press(await screen.findByRole("button", { name: /^Notification:/ }));

  expect(await findSelectedAlarmsTab()).toBeOnTheScreen();
});

it("opens Alarms when a tap launches the app", async () => {
  await launchFromNotification({ account: await createAccount() });

  expect(await findSelectedAlarmsTab()).toBeOnTheScreen();
});

it("opens Alarms after the sign-in that follows a tap", async () => {
  const app = await launchFromNotification();
  await screen.findByRole("heading", { name: /^Sign ?in$/i });

  await app.services.sessionManager.signIn((await createAccount()).credentials);

  expect(await findSelectedAlarmsTab()).toBeOnTheScreen();
});

it("gets alarms on the new token after a rotation", async () => {
  const account = await createAccount();
  const app = await renderApp({ account });
  const firstToken = await app.waitForPushToken();
  await app.pushGateway.rotateToken();
  await waitUntil(async () => (await app.waitForPushToken()) !== firstToken);

  const device = await raiseAlarm(account);

  expect(await waitForPushedDeviceIds(await app.waitForPushToken())).toEqual([device.id]);
});

it("stops the alarms of an account that signed out offline once another signs in", async () => {
  const [firstAccount, secondAccount] = await Promise.all([createAccount(), createAccount()]);
  const app = await renderApp({ account: firstAccount });
  await app.waitForPushToken();
  app.network.disconnect();
  await app.services.sessionManager.signOut();
  await waitUntil(() => app.pushGateway.registeredToken.get() === null);
  app.network.reconnect();
  await app.services.sessionManager.signIn(secondAccount.credentials);
  const token = await app.waitForPushToken();

  await raiseAlarm(firstAccount);
  const secondDevice = await raiseAlarm(secondAccount);

  expect(await waitForPushedDeviceIds(token)).toEqual([secondDevice.id]);
});

it("checks the notification permission again on resume", async () => {
  const app = await renderApp({ push: { permission: "denied" } });
  await app.pushGateway.updateSettings({ permission: "granted" });

  await setAppState("active");

  expect(app.services.pushRegistrar.permission.get()).toBe("granted");
});
