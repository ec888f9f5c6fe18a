import { fireEvent } from "@testing-library/react-native";

import type { Device } from "../../src/protocol/api/types";
import type { TestUser } from "./backend";
import { openDashboard } from "./openDashboard";
import { renderApp } from "./renderApp";
import type { InstallOptions } from "./storageItems";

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
