import { screen } from "@testing-library/react-native";

import { createAccount } from "../../support/backend";
import { renderApp } from "../../support/renderApp";
import { addModule } from "../../support/simulator";
import { addDevice, pressButtons } from "../../support/userActions";

beforeEach(async () => {
  await renderApp({ account: await createAccount() });
});

it("claims a serial pasted in lowercase with colons", async () => {
  const { serial, pairingCode } = await addModule();

  await addDevice({ serial: serial.toLowerCase().replace(/..(?!$)/g, "$&:"), pairingCode });

  expect(await screen.findByText("Step 2 of 2")).toBeOnTheScreen();
});

it("shows a wrong pairing code inline", async () => {
  await addDevice({ ...(await addModule()), pairingCode: "999999" });

  expect(await screen.findByRole("alert")).toHaveTextContent(/^That serial and pairing code don’t match a module/);
});

it("says that another account has claimed the module", async () => {
  const label = await addModule();
  await (await createAccount()).api.POST("/api/v1/devices", { body: label });

  await addDevice(label);

  expect(await screen.findByRole("alert")).toHaveTextContent(/^This module is already on an account/);
});

it("opens the dashboard when Wi-Fi setup is skipped", async () => {
  await addDevice(await addModule({ online: false }));

  await pressButtons("Skip for now");

  expect(await screen.findByRole("tab", { name: "Dashboard" })).toBeSelected();
});
