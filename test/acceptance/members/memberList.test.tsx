import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Device } from "../../../src/protocol/api/types";
import { setAppState } from "../../support/appState";
import {
  addOperator,
  createAccount,
  createDevice,
  createEmailAddress,
  createInvitation,
  fetchDevice,
  type TestAccount,
} from "../../support/backend";
import { renderApp } from "../../support/renderApp";
import type { InstallOptions } from "../../support/storageItems";
import { fillFields, pressButtons, selectOption } from "../../support/userActions";

let owner: TestAccount;
let device: Device;

beforeEach(async () => {
  owner = await createAccount();
  device = await createDevice(owner);
});

async function openMembers(push?: InstallOptions["push"]) {
  const app = await renderApp({ account: owner, push });
  await app.waitForPushToken();
  await pressButtons(new RegExp(device.name));
  fireEvent.press(await screen.findByRole("tab", { name: "Members" }));
  await screen.findByText("Site manager (you)");
  return app;
}

async function inviteMember(email: string) {
  await pressButtons("Invite a member");
  await fillFields({ "E-mail": email });
  await pressButtons("Send invitation");
}

it("lists an invitation to a pasted address as pending", async () => {
  const email = createEmailAddress();
  await openMembers();

  await inviteMember(` ${email.toUpperCase()} `);

  expect(await screen.findByRole("button", { name: `Revoke invitation to ${email}` })).toBeOnTheScreen();
});

it("refuses to invite a member again", async () => {
  await openMembers();

  await inviteMember(owner.email);

  expect(await screen.findByText("This person is already a member.")).toBeOnTheScreen();
});

it("revokes a pending invitation", async () => {
  await createInvitation(owner, device.id, createEmailAddress());
  await openMembers();

  await pressButtons(/^Revoke invitation to/, "Revoke invitation");

  expect(await screen.findByText("Only you so far")).toBeOnTheScreen();
});

it("shows a member who accepts while the list is open", async () => {
  await openMembers();

  await addOperator(owner, device.id, "Night shift");

  expect(await screen.findByText("Night shift")).toBeOnTheScreen();
});

it("marks only the member who has no phone registered for pushes", async () => {
  await addOperator(owner, device.id, "Night shift");

  await openMembers();

  expect(screen.getByRole("button", { name: /Night shift/ })).toContainElement(
    screen.getByText("No phone set up for alarms"),
  );
});

it("marks a member whose phone denies notifications until it allows them", async () => {
  const { pushGateway } = await openMembers({ permission: "denied" });
  await screen.findByText("No phone set up for alarms");

  await pushGateway.updateSettings({ permission: "granted" });
  await setAppState("active");

  await waitFor(() => expect(screen.queryByText("No phone set up for alarms")).not.toBeOnTheScreen());
});

it("removes a member", async () => {
  const operator = await addOperator(owner, device.id, "Night shift");
  await openMembers();

  await pressButtons(/Night shift/, "Remove member", "Remove");

  expect(await screen.findByText("Only you so far")).toBeOnTheScreen();
  await expect(fetchDevice(operator, device.id)).rejects.toMatchObject({ code: "notFound" });
});

it("transfers ownership and closes the Members tab", async () => {
  const operator = await addOperator(owner, device.id, "Night shift");
  await openMembers();
  await pressButtons(/Night shift/);
  await selectOption("Owner");

  await fillFields({ "Current password": owner.password });
  await pressButtons("Transfer ownership");

  await screen.findByRole("tab", { name: "Dashboard", selected: true });
  expect(screen.queryByRole("tab", { name: "Members" })).toBeNull();
  expect(await fetchDevice(operator, device.id)).toMatchObject({ role: "owner" });
});

it("disables inviting while the phone is offline", async () => {
  const { network } = await openMembers();

  network.disconnect();

  expect(await screen.findByRole("button", { name: "Invite a member", disabled: true })).toBeOnTheScreen();
});
