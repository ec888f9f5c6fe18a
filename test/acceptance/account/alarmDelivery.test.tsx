import { fireEvent, screen } from "@testing-library/react-native";

import { createAccount } from "../../support/backend";
import { renderApp } from "../../support/renderApp";
import type { InstallOptions } from "../../support/storageItems";
import { pressButtons } from "../../support/userActions";

async function openSettings(push?: InstallOptions["push"]) {
  const app = await renderApp({ account: await createAccount(), push });
  await pressButtons("Settings");
  return app;
}

it("delivers a test notification to this phone", async () => {
  await openSettings();

  await pressButtons(/^Send test notification/);

  expect(await screen.findByRole("button", { name: /^Notification:/ })).toBeOnTheScreen();
});

it("turns notifications on through the system prompt", async () => {
  await openSettings({ permission: "undetermined" });

  await pressButtons("Turn on notifications");

  expect(await screen.findByText("On for this phone")).toBeOnTheScreen();
});

it.each([
  [{ permission: "denied" }, "Off. Alarms won’t reach this phone."],
  [{ isUnavailable: true }, "Not available on this phone. Keep alarm e-mails on."],
] as const)("explains why no test notification can be sent with %j", async (push, expectedText) => {
  await openSettings(push);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Send test notification/ })).toBeDisabled();
});

it("turns alarm e-mails off", async () => {
  const { services } = await openSettings();

  fireEvent.press(await screen.findByRole("switch", { name: "Alarm e-mails", checked: true }));

  await screen.findByRole("switch", { name: "Alarm e-mails", checked: false });
  expect((await services.api.GET("/api/v1/me")).data?.alarmEmailsEnabled).toBe(false);
});

it("disables the alarm e-mail switch while the phone is offline", async () => {
  const { network } = await openSettings();

  network.disconnect();

  await screen.findByText("No connection");
  expect(screen.getByRole("switch", { name: "Alarm e-mails" })).toBeDisabled();
});
