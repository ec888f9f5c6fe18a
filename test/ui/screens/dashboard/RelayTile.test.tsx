import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildChannel, buildCommand } from "../../../support/factories";
import { advanceTime, pressControl } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";
import { buildErrorResponse } from "../../../support/stubApiRoutes";

const FAILED_REPLY = { status: "failed", error: "deviceError" } as const;

function getRelay() {
  return screen.getByRole("switch", { name: "Relay 1" });
}

function renderRelay(overrides: Parameters<typeof buildChannel>[0]) {
  return renderScreen("Dashboard", { device: { channels: [buildChannel(overrides)] } });
}

it.each([
  [false, 1],
  [true, 0],
])("sends an absolute value when on is %s", async (on, expectedValue) => {
  const { sentCommands } = await renderRelay({ state: { on, value: Number(on) } });
  await pressControl("switch", "Relay 1");
  expect(sentCommands).toMatchObject([{ type: "set", channelId: "channel-1", value: expectedValue }]);
});

it("keeps the reported state while the command is pending", async () => {
  await renderScreen("Dashboard", { commandReply: { status: "pending" } });
  await pressControl("switch", "Relay 1");
  expect(screen.getByRole("switch", { busy: true, checked: false })).toHaveTextContent(/Switching…/);
});

it("sends one command for a double tap", async () => {
  const { sentCommands } = await renderScreen("Dashboard", { commandReply: { status: "pending" } });
  fireEvent.press(getRelay());
  await pressControl("switch", "Relay 1");
  expect(sentCommands).toHaveLength(1);
});

it("shows the current of a linked CT", async () => {
  await renderRelay({ linkedCtIndex: 0, state: { linkedCurrent: 1.2 } });
  expect(getRelay()).toHaveTextContent(/1\.20 A/);
});

it("opens the editor from the pencil without switching", async () => {
  const { navigation, sentCommands } = await renderScreen("Dashboard");
  await pressControl("button", "Edit Relay 1");
  expect(navigation.getCurrentRoute()).toMatchObject({ name: "ChannelEdit", params: { channelId: "channel-1" } });
  expect(sentCommands).toEqual([]);
});

describe("after a failure", () => {
  it("keeps the cause on the screen once the toast is gone", async () => {
    await renderScreen("Dashboard", { commandReply: FAILED_REPLY });
    await pressControl("switch", "Relay 1");
    await advanceTime(30_000);
    expect(screen.queryByText("Relay 1 command failed")).toBeNull();
    expect(screen.getByRole("alert")).toHaveTextContent(/Relay 1 command failed. The device couldn’t/);
  });

  it("clears the cause with the next command", async () => {
    const commandReply = { ...FAILED_REPLY };
    await renderScreen("Dashboard", { commandReply });
    await pressControl("switch", "Relay 1");
    Object.assign(commandReply, { status: "pending", error: null });
    await pressControl("switch", "Relay 1");
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("names a missing permission", async () => {
    await renderScreen("Dashboard", {
      routes: { "POST /devices/.+/commands": () => buildErrorResponse(403, "forbidden") },
    });
    await pressControl("switch", "Relay 1");
    expect(screen.getByRole("alert")).toHaveTextContent(/You don’t have permission/);
  });

  it("shows the toast although the user has left the screen", async () => {
    const replyTimeout = ({ url }: Request) => buildCommand({ id: url.split("/").at(-1), status: "timeout" });
    const { navigation } = await renderScreen("Dashboard", {
      commandReply: { status: "pending" },
      routes: { "GET /commands/.+": replyTimeout },
    });
    await pressControl("switch", "Relay 1");
    act(() => navigation.reset({ routes: [{ name: "Home" }] }));
    await advanceTime(10_000);
    expect(screen.getByText("Relay 1 timed out")).toBeOnTheScreen();
  });
});

describe("with ask before switching", () => {
  async function openConfirmation() {
    const dashboard = await renderRelay({ confirmBeforeSwitching: true });
    await pressControl("switch", "Relay 1");
    return dashboard;
  }

  it("sends nothing on Cancel", async () => {
    const { sentCommands } = await openConfirmation();
    await pressControl("button", "Cancel");
    expect(sentCommands).toEqual([]);
  });

  it("sends the confirmed direction although the relay has switched meanwhile", async () => {
    const { sentCommands, emitReport } = await openConfirmation();
    await emitReport({ "channel-1": { on: true, value: 1 } });
    await pressControl("button", "Turn on");
    expect(sentCommands).toMatchObject([{ value: 1 }]);
  });

  it("closes the confirmation when the phone goes offline", async () => {
    const { setConnection } = await openConfirmation();
    setConnection({ status: "offline" });
    expect(screen.queryByText("Turn Relay 1 on?")).toBeNull();
  });
});

describe("with an unknown state", () => {
  const state = { on: null, value: null };

  it("is not presented as off", async () => {
    await renderRelay({ state });
    expect(screen.queryByRole("switch")).toBeNull();
    expect(screen.getByRole("button", { name: "Relay 1" })).toHaveTextContent(/No reading/);
  });

  it("sends only the direction that the user chooses", async () => {
    const { sentCommands } = await renderRelay({ state });
    await pressControl("button", "Relay 1");
    await pressControl("button", "Turn off");
    expect(sentCommands).toMatchObject([{ value: 0 }]);
  });
});
