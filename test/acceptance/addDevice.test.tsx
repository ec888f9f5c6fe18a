import { screen } from "@testing-library/react-native";

import { createAccount } from "../support/backend";
import { renderApp } from "../support/renderApp";
import { addModule } from "../support/simulator";
import { addDevice, pressButtons } from "../support/userActions";

it("opens Wi-Fi setup after a valid serial and code, and lists the device with the owner role", async () => {
  await renderApp({ account: await createAccount() });
  await screen.findByText("No devices yet");

  await addDevice(await addModule());

  await screen.findByText("Step 2 of 2");
  expect(screen.getByRole("heading", { name: "Wi-Fi setup" })).toBeOnTheScreen();
  await pressButtons("Back", /Cold room 2/, "Device settings");
  expect(await screen.findByText("Owner")).toBeOnTheScreen();
});
