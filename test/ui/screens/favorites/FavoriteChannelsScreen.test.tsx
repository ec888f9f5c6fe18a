import { screen } from "@testing-library/react-native";

import { buildChannel, buildDevice } from "../../../support/factories";
import { pressControl } from "../../../support/fakeTimerActions";
import { renderScreen, type ScreenOptions } from "../../../support/renderScreen";
import { buildErrorResponse } from "../../../support/stubApiRoutes";

const RELAY_FAVORITE = { deviceId: "device-1", channelId: "channel-1" };

function createFavoriteRoutes(initialFavorites = [RELAY_FAVORITE]) {
  let items = initialFavorites;
  return {
    "GET /me/favorites": () => ({ items }),
    "PUT /me/favorites/channel-1": () => (items = [RELAY_FAVORITE]),
    "DELETE /me/favorites/channel-1": () => (items = []),
  };
}

function renderFavorites(options: ScreenOptions = {}) {
  return renderScreen("Favorites", { routes: createFavoriteRoutes(), ...options });
}

it("leads from the empty state to the devices", async () => {
  const { navigation } = await renderFavorites({ routes: createFavoriteRoutes([]) });
  await pressControl("button", "Go to devices");
  expect(navigation.getCurrentRoute()?.name).toBe("Devices");
});

it("shows only starred channels, each under the name of its device", async () => {
  const channels = ["Vent", "Mister"].map((name) => buildChannel({ id: name, deviceId: "device-2", name }));
  const routes = {
    ...createFavoriteRoutes([RELAY_FAVORITE, { deviceId: "device-2", channelId: "Vent" }]),
    "GET /devices/device-2": () => buildDevice({ id: "device-2", name: "Greenhouse", channels }),
  };
  await renderFavorites({ routes });
  const names = screen
    .getAllByText(/^(Cold room 2|Relay 1|Greenhouse|Vent|Mister)$/)
    .map(({ props }) => props.children);
  expect(names).toEqual(["Cold room 2", "Relay 1", "Greenhouse", "Vent"]);
});

it("shares a pending command with the Dashboard", async () => {
  const { openScreen } = await renderFavorites({ commandReply: { status: "pending" } });
  await pressControl("switch", "Relay 1");
  await openScreen("Dashboard");
  expect(screen.getByRole("switch", { name: "Relay 1" })).toBeBusy();
});

it("shows a relay that was starred on the Dashboard", async () => {
  const { openScreen } = await renderScreen("Dashboard", { routes: createFavoriteRoutes([]) });
  await pressControl("button", "Favorite Relay 1");
  await openScreen("Favorites");
  expect(screen.getByRole("switch", { name: "Relay 1" })).toBeEnabled();
});

it("keeps an unstarred tile until the user leaves the tab", async () => {
  const { openScreen } = await renderFavorites();
  await pressControl("button", "Favorite Relay 1");
  expect(screen.getByRole("button", { name: "Favorite Relay 1" })).not.toBeSelected();
  await openScreen("Dashboard");
  await openScreen("Favorites");
  expect(screen.getByText("No favorites yet")).toBeOnTheScreen();
});

it("restores the star when the server does not save the change", async () => {
  const replyError = () => buildErrorResponse(500, "internalError");
  await renderFavorites({ routes: { ...createFavoriteRoutes(), "DELETE /me/favorites/channel-1": replyError } });
  await pressControl("button", "Favorite Relay 1");
  expect(screen.getByText("Favorites not changed")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Favorite Relay 1" })).toBeSelected();
});

it("disables the tiles while the phone is offline", async () => {
  const { setConnection } = await renderFavorites();
  setConnection({ status: "offline" });
  expect(screen.getByText(/^Last updated .+ Controls are off/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Relay 1" })).toBeDisabled();
});

it("disables the tiles of an offline device", async () => {
  await renderFavorites({ device: { online: false } });
  expect(screen.getByText(/^Offline · last seen/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Relay 1" })).toBeDisabled();
});
