import { screen } from "@testing-library/react-native";

import { buildCooler } from "../../../support/factories";
import { pressControl } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";

it.each([
  [{ linkedCtIndex: 1, state: { on: true, value: 1, linkedCurrent: 0.52 } }, "Cooling · drawing 0.52 A"],
  [{ linkedCtIndex: 1, ctThreshold: 0.1, state: { on: false, linkedCurrent: 0.1 } }, "Checking… · drawing 0.10 A"],
  [{ linkedCtIndex: 1, ctThreshold: 0.1, state: { on: false, linkedCurrent: 0.09 } }, "Off · drawing 0.09 A"],
  [{ linkedCtIndex: 1, state: { on: null, value: null } }, "Unknown · no sensor reading"],
  [{ linkedCtIndex: null, state: { on: null, value: null } }, "Unknown · no sensor linked"],
])("describes %j as %p", async (overrides, expectedText) => {
  await renderScreen("Dashboard", { device: { channels: [buildCooler(["toggle"], overrides)] } });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each(["off", "toggle"] as const)("sends Off with a code in the %s slot", async (slot) => {
  const { sentCommands } = await renderScreen("Dashboard", { device: { channels: [buildCooler([slot])] } });
  await pressControl("button", "Turn Cooler off");
  expect(sentCommands).toMatchObject([{ type: "irSend", value: 0 }]);
});

it("leads to IR Learn from a button with no usable code", async () => {
  const { navigation, sentCommands } = await renderScreen("Dashboard", { device: { channels: [buildCooler(["on"])] } });
  await pressControl("button", "Turn Cooler off");
  expect(navigation.getCurrentRoute()).toMatchObject({ name: "IrLearn", params: { slot: "off" } });
  expect(sentCommands).toEqual([]);
});

it("leads from the empty section to the editor of a new remote", async () => {
  const { navigation } = await renderScreen("Dashboard");
  expect(screen.getByText("No remotes yet")).toBeOnTheScreen();
  await pressControl("button", "Add remote");
  expect(navigation.getCurrentRoute()).toMatchObject({ name: "ChannelEdit", params: { deviceId: "device-1" } });
});

it("disables Add remote at 10 remotes", async () => {
  const channels = Array.from({ length: 10 }, (_, index) => buildCooler([], { id: `ir-${index}`, index }));
  await renderScreen("Dashboard", { device: { channels } });
  expect(screen.getByRole("button", { name: "Add remote" })).toBeDisabled();
});

it("has no Add remote on the test device", async () => {
  await renderScreen("Dashboard", { device: { isShared: true, channels: [buildCooler(["toggle"])] } });
  expect(screen.queryByRole("button", { name: "Add remote" })).toBeNull();
});
