import { screen } from "@testing-library/react-native";

import { buildCredentials } from "../../../support/factories";
import { renderScreen } from "../../../support/renderScreen";

it.each([
  ["ProfileEdit", "Save"],
  ["PasswordEdit", "Save password"],
  ["EmailConfirm", "Send code"],
  ["AccountDelete", /^Delete/],
] as const)("explains why %s cannot be submitted while the phone is offline", async (screenName, buttonName) => {
  const routes = { "GET /me": () => buildCredentials().user, "GET /me/owned-devices": () => ({ items: [] }) };
  const { setConnection } = await renderScreen(screenName, { routes });
  setConnection({ status: "offline" });
  expect(screen.getByText("No connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: buttonName })).toBeDisabled();
});
