import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Schemas } from "../../../../src/protocol/api/types";
import { buildCooler } from "../../../support/factories";
import { advanceTime, pressControl } from "../../../support/fakeTimerActions";
import { renderScreen, type ScreenOptions } from "../../../support/renderScreen";
import { buildErrorResponse } from "../../../support/stubApiRoutes";

const PAYLOAD = "AP8C/Q==";
const LISTENING = { commandReply: { status: "pending" } } as const;

async function openIrLearn(slots: Schemas["IrSlot"][] = [], options: ScreenOptions = {}) {
  const view = await renderScreen("Dashboard", {
    commandReply: { status: "done", payload: PAYLOAD },
    ...options,
    device: { channels: [buildCooler(slots)], ...options.device },
  });
  act(() => view.navigation.navigate("IrLearn", { deviceId: "device-1", channelId: "channel-1" }));
  await advanceTime();
  return view;
}

async function pressLearn() {
  fireEvent.press(screen.getByLabelText("Learn"));
  await advanceTime();
}

it("counts down from 20 s while the module listens", async () => {
  await openIrLearn([], LISTENING);
  await pressLearn();
  expect(screen.getByText("20 s left")).toBeOnTheScreen();
  await advanceTime(6000);
  expect(screen.getByText("14 s left")).toBeOnTheScreen();
});

it("resumes the open learn window after Cancel", async () => {
  const { sentCommands } = await openIrLearn([], LISTENING);
  await pressLearn();
  await pressControl("button", "Cancel");
  await advanceTime(5000);
  await pressLearn();
  expect(screen.getByText("15 s left")).toBeOnTheScreen();
  expect(sentCommands).toHaveLength(1);
});

it.each([
  [{ status: "failed", error: "irCodeNotCaptured" }, "Nothing captured"],
  [{ status: "done", payload: null }, "Nothing captured"],
  [{ status: "failed", error: "relayServerUnavailable" }, "Couldn’t learn the code"],
  [{ status: "timeout" }, "Couldn’t learn the code"],
] as const)("reports %j as %p", async (commandReply, expectedTitle) => {
  await openIrLearn([], { commandReply });
  await pressLearn();
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
});

it("explains that another learn window is open", async () => {
  await openIrLearn([], {
    routes: { "POST /devices/.+/commands": () => buildErrorResponse(409, "commandInProgress") },
  });
  await pressLearn();
  expect(screen.getByText("The module is busy")).toBeOnTheScreen();
});

it("disables Learn while the device is offline", async () => {
  await openIrLearn([], { device: { online: false } });
  expect(screen.getByText("This device is offline")).toBeOnTheScreen();
  expect(screen.getByLabelText("Learn")).toBeDisabled();
});

it.each(["On", "Off", "Toggle"])("saves a captured code as the %s code", async (label) => {
  const { channelRequests } = await openIrLearn();
  await pressLearn();
  await pressControl("radio", label);
  await pressControl("button", `Save as ${label} code`);
  const route = `PUT /channels/channel-1/ir-codes/${label.toLowerCase()}`;
  expect(channelRequests).toEqual([{ route, body: { payload: PAYLOAD } }]);
});

it("saves nothing until the user has named the button", async () => {
  const { channelRequests } = await openIrLearn();
  await pressLearn();
  await pressControl("button", "Save code");
  expect(screen.getByRole("alert")).toHaveTextContent("Choose the button you pressed.");
  expect(channelRequests).toEqual([]);
});

it("keeps a saved code until the user replaces it with the captured one", async () => {
  const { channelRequests } = await openIrLearn(["on"]);
  await pressControl("button", "Replace On code");
  expect(channelRequests).toEqual([]);
  await pressControl("button", "Replace On code");
  expect(channelRequests).toMatchObject([{ route: "PUT /channels/channel-1/ir-codes/on" }]);
});

it("keeps the captured code when the save fails", async () => {
  await openIrLearn(["on"], { channelReplies: [buildErrorResponse(500, "internalError")] });
  await pressLearn();
  await pressControl("button", "Save as Off code");
  expect(screen.getByRole("alert")).toHaveTextContent(/^The server ran into a problem/);
  expect(screen.getByText("Code captured")).toBeOnTheScreen();
});

it("asks before Back discards a captured code", async () => {
  await openIrLearn();
  await pressLearn();
  await pressControl("button", "Back");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

it("removes a code after a confirmation", async () => {
  const { channelRequests } = await openIrLearn(["off"]);
  await pressControl("button", "Remove Off code");
  await pressControl("button", "Remove");
  expect(channelRequests).toEqual([{ route: "DELETE /channels/channel-1/ir-codes/off" }]);
});

it("warns about a Toggle code with no linked CT", async () => {
  await openIrLearn(["toggle"]);
  expect(screen.getByText("Toggle needs a current sensor")).toBeOnTheScreen();
});

it("says that the remote was deleted", async () => {
  await openIrLearn([], { device: { channels: [] } });
  expect(screen.getByText("This remote was deleted")).toBeOnTheScreen();
});
