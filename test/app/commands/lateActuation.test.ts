import { screen } from "@testing-library/react-native";

import { advanceTime, pressControl } from "../../support/fakeTimerActions";
import { renderScreen } from "../../support/renderScreen";
import { failRequest } from "../../support/stubApiRoutes";

it("sends nothing when the connection that a tap lost returns 5 min later", async () => {
  const postCommand = jest.fn(failRequest);
  const { liveChannel } = await renderScreen("Dashboard", { routes: { "POST /devices/.+/commands": postCommand } });
  await pressControl("switch", "Relay 1");
  await liveChannel.disconnect();
  await advanceTime(300_000);

  await liveChannel.reconnect();
  await advanceTime(60_000);

  expect(screen.getByRole("switch", { name: "Relay 1", disabled: false, busy: false })).not.toBeChecked();
  expect(postCommand).toHaveBeenCalledTimes(1);
});

it.each(["2020-01-01", "2030-01-01"])("sets issuedAt by the server's clock on a phone set to %s", async (date) => {
  const { sentCommands } = await renderScreen("Dashboard");
  await advanceTime(3000);
  jest.setSystemTime(Date.parse(date));

  await pressControl("switch", "Relay 1");

  expect(sentCommands[0]?.issuedAt).toMatch(/^2027-01-08T13:32:03/);
});
