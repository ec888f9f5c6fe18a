import { fireEvent, waitFor } from "@testing-library/react-native";

import type { Device } from "../../src/protocol/api/types";
import type { TestUser } from "./backend";
import { renderApp } from "./renderApp";
import type { InstallOptions } from "./storageItems";

/** Launches the app, and resolves once the controls of `device` are enabled. */
export async function openDashboard(account: TestUser, device: Device) {
  return openFromButton(await renderApp({ account }), new RegExp(device.name));
}

/** Like `openDashboard`, for the test device on a fresh install. */
export async function openTestDeviceDashboard() {
  return openFromButton(await renderApp(), "Try test device");
}

async function openFromButton(app: Awaited<ReturnType<typeof renderApp>>, name: string | RegExp) {
  fireEvent.press(await app.findByRole("button", { name }));
  await waitFor(() => expect(app.getAllByRole("switch", { disabled: false })).toHaveLength(3));
  return app;
}

export async function openAlarms(options: InstallOptions) {
  const app = await renderApp(options);
  fireEvent.press(await app.findByRole("tab", { name: /^Alarms/ }));
  await app.findByLabelText("Alarm list");
  return app;
}

export async function openRules(account: TestUser, device: Device) {
  const app = await openDashboard(account, device);
  fireEvent.press(app.getByRole("tab", { name: "Rules" }));
  await app.findByText("Always on");
  return app;
}
