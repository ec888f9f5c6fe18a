import { screen, waitFor } from "@testing-library/react-native";

import { addOperator, createAccount, createDevice, type TestAccount } from "../../support/backend";
import { renderApp } from "../../support/renderApp";
import { enterOneTimeCode, fillFields, pressButtons } from "../../support/userActions";

async function openSetting(account: TestAccount, buttonName: string | RegExp) {
  await renderApp({ account });
  await pressButtons("Settings", buttonName);
}

it("removes the confirmation banner once the e-mail is confirmed", async () => {
  const account = await createAccount({ isVerified: false });
  await openSetting(account, "Confirm e-mail");

  await enterOneTimeCode(account.email);

  await screen.findByRole("heading", { name: "Settings" });
  await waitFor(() => expect(screen.queryByRole("button", { name: "Confirm e-mail" })).not.toBeOnTheScreen());
});

it("shows the new display name after a save", async () => {
  await openSetting(await createAccount(), /^Name/);

  await fillFields({ Name: "Night shift" });
  await pressButtons("Save");

  expect(await screen.findByRole("button", { name: /Night shift/ })).toBeOnTheScreen();
});

it("refuses a password change with a wrong current password", async () => {
  await openSetting(await createAccount(), "Change password");

  await fillFields({ "Current password": "wrong-password", "New password": "new-password" });
  await pressButtons("Save password");

  expect(await screen.findByText("That password is wrong.")).toBeOnTheScreen();
});

it("changes the password with a one-time code instead of the current one", async () => {
  const account = await createAccount();
  await openSetting(account, "Change password");
  await pressButtons("Use a one-time code instead");
  await enterOneTimeCode(account.email, "One-time code");

  await fillFields({ "New password": "new-password" });
  await pressButtons("Save password");

  expect(await screen.findByText("Password saved")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

it("names the members of each owned device before the account is deleted", async () => {
  const account = await createAccount();
  await addOperator(account, (await createDevice(account)).id, "Night shift");

  await openSetting(account, "Delete account");

  expect(await screen.findByText("Night shift will lose access and alarms")).toBeOnTheScreen();
});

it("deletes the account and returns to Start", async () => {
  const account = await createAccount();
  await createDevice(account);
  await openSetting(account, "Delete account");

  await fillFields({ "Current password": account.password });
  await pressButtons("Delete account and 1 device");

  await screen.findByText("Account deleted");
  expect(await screen.findByRole("button", { name: "Try test device" })).toBeOnTheScreen();
  await expect(account.api.GET("/api/v1/me")).rejects.toMatchObject({ code: "unauthorized" });
});
