import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";

const FAVORITES = { items: [{ deviceId: "device-1", channelId: "channel-1" }] };

it.each(["Dashboard", "Favorites"] as const)("%s sends no command for a relay that has just moved", async (name) => {
  const { sentCommands } = await renderScreen(name, { routes: { "GET /me/favorites": () => FAVORITES } });
  fireEvent(screen.getByTestId("layout-shift-guard"), "layout");

  await pressControl("switch", "Relay 1");

  expect(sentCommands).toEqual([]);
});
