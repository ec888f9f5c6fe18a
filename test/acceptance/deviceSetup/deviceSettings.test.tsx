import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { addOperator, createAccount, createDevice, fetchDevice } from "../../support/backend";
import { renderApp } from "../../support/renderApp";
import { fillFields, pressButtons } from "../../support/userActions";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

async function openDeviceSettings(role: "owner" | "operator") {
  const owner = await createAccount();
  const device = await createDevice(owner);
  await renderApp({ account: role === "owner" ? owner : await addOperator(owner, device.id) });
  await pressButtons(new RegExp(device.name), "Device settings");
  return { owner, device };
}

it("shows the new name on the dashboard after a save", async () => {
  await openDeviceSettings("owner");

  await fillFields({ Name: "Blast freezer" });
  await pressButtons("Save");

  expect(await screen.findByRole("heading", { name: "Blast freezer" })).toBeOnTheScreen();
});

it("copies the serial", async () => {
  const { device } = await openDeviceSettings("owner");

  await pressButtons("Copy serial");

  await screen.findByText("Serial copied");
  expect(setStringAsync).toHaveBeenCalledWith(device.serial);
});

it("deletes the device after a confirmation that says that outputs stay as they are", async () => {
  const { owner, device } = await openDeviceSettings("owner");
  await pressButtons("Delete device");
  await screen.findByText(/^Its outputs stay as they are/);

  await pressButtons("Delete for everyone");

  expect(await screen.findByText("No devices yet")).toBeOnTheScreen();
  await expect(fetchDevice(owner, device.id)).rejects.toMatchObject({ code: "notFound" });
});

it("offers an operator no rename, Wi-Fi setup or deletion", async () => {
  await openDeviceSettings("operator");

  await screen.findByText(/^Only the owner can rename/);
  expect(screen.queryAllByRole("button", { name: /Save|Wi-Fi setup|Delete/ })).toHaveLength(0);
});

it("lets an operator leave without deleting the device", async () => {
  const { owner, device } = await openDeviceSettings("operator");

  await pressButtons("Leave device", "Leave");

  expect(await screen.findByText("No devices yet")).toBeOnTheScreen();
  expect(await fetchDevice(owner, device.id)).toMatchObject({ role: "owner" });
});
