import { screen, waitFor } from "@testing-library/react-native";

import { createAccount, createDevice, createInvitation } from "../../support/backend";
import { renderApp } from "../../support/renderApp";
import { enterOneTimeCode, pressButtons } from "../../support/userActions";

async function launchWithInvitation({ isVerified = true } = {}) {
  const [owner, account] = await Promise.all([createAccount(), createAccount({ isVerified })]);
  await createInvitation(owner, (await createDevice(owner)).id, account.email);
  await renderApp({ account });
  return account;
}

function waitForInvitationRemoval() {
  return waitFor(() =>
    expect(screen.queryByText(/invited you/, { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
}

it("lists the device after its invitation is accepted", async () => {
  await launchWithInvitation();

  await pressButtons("Accept invitation to Cold room 2");

  await waitForInvitationRemoval();
  expect(await screen.findByRole("button", { name: /^Cold room 2/ })).toBeOnTheScreen();
});

it("lists no device after its invitation is declined", async () => {
  await launchWithInvitation();

  await pressButtons("Decline invitation to Cold room 2", "Decline invitation");

  await waitForInvitationRemoval();
  expect(await screen.findByText("No devices yet")).toBeOnTheScreen();
});

it("shows the invitation once the address is confirmed", async () => {
  const { email } = await launchWithInvitation({ isVerified: false });

  await pressButtons("Confirm e-mail");
  await enterOneTimeCode(email);

  expect(await screen.findByRole("button", { name: "Accept invitation to Cold room 2" })).toBeOnTheScreen();
});
