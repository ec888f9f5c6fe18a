import { fireEvent, screen } from "@testing-library/react-native";

import type { Device } from "../../../../src/protocol/api/types";
import { buildDevice, buildDeviceStatus } from "../../../support/factories";
import { advanceTime, pressControl } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";
import { buildErrorResponse, type RouteHandler } from "../../../support/stubApiRoutes";

function buildSites(count: number) {
  return Array.from({ length: count }, (_, index) => ({ id: `site-${index}`, name: `Site ${index}` }));
}

async function renderDeviceList(devices: Partial<Device>[], routes: Record<string, RouteHandler> = {}) {
  const items = devices.map(buildDevice);
  const app = await renderScreen("Devices", { routes: { "GET /devices": () => ({ items }), ...routes } });

  async function emitStatus(deviceId: string, changes: Partial<Device>) {
    const status = buildDeviceStatus({ revision: 2, ...changes });
    await app.liveChannel.emitEvent("deviceState", { deviceId, status, channelStates: [] });
    await advanceTime();
  }

  return { ...app, emitStatus };
}

function listNameProps() {
  return screen.getAllByText(/^Site \d+$/).map(({ props }) => props);
}

it.each([
  [{ activeAlarmCount: 2 }, "2 alarms, Online · seen just now, Temperature 4.0 °C, Humidity 80 %RH"],
  [{ online: false, lastSeen: "2027-01-08T14:09:00" }, "Offline · last seen 14:09, Temperature 4.0 °C"],
  [{ online: false, lastSeen: null }, "Never connected, Power the module"],
  [{ temperature: null }, "Temperature No reading, Humidity 80 %RH"],
])("describes a device with %j", async (device, expectedText) => {
  await renderDeviceList([device]);
  expect(screen.getByRole("button", { name: /^Cold room 2,/ })).toHaveAccessibleName(new RegExp(expectedText));
});

it("opens the device of a pressed card", async () => {
  const { navigation } = await renderDeviceList(buildSites(2));
  await pressControl("button", /^Site 1/);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: "Device", params: { deviceId: "site-1" } });
});

it("leads to Add device if the test device is the only one", async () => {
  const { navigation } = await renderDeviceList([{ isShared: true }]);
  await pressControl("button", "Add device");
  expect(navigation.getCurrentRoute()?.name).toBe("AddDevice");
});

it("does not call a device online while the phone is offline", async () => {
  const { setConnection } = await renderDeviceList([{}]);
  setConnection({ status: "offline" });
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.queryByText(/Online/)).toBeNull();
});

it("loads the list on Retry after a failure", async () => {
  let isFailing = true;
  await renderDeviceList([], {
    "GET /devices": () => (isFailing ? buildErrorResponse(403, "forbidden") : { items: [buildDevice()] }),
  });
  isFailing = false;
  await pressControl("button", "Retry");
  expect(screen.getByText("Cold room 2")).toBeOnTheScreen();
});

describe("an alarm during a touch", () => {
  beforeEach(async () => {
    const { emitStatus } = await renderDeviceList(buildSites(2));
    fireEvent(screen.getByLabelText("Device list"), "touchStart");
    await emitStatus("site-1", { activeAlarmCount: 1 });
  });

  it("shows on its card without regrouping the list", () => {
    expect(screen.getByText("1 alarm")).toBeOnTheScreen();
    expect(screen.queryByText("Needs attention")).toBeNull();
  });

  it("regroups the list after the touch ends", async () => {
    fireEvent(screen.getByLabelText("Device list"), "touchEnd");
    await advanceTime(1_000);
    expect(screen.getByText("Needs attention")).toBeOnTheScreen();
  });

  it("regroups the list even if the end of the touch is lost", async () => {
    await advanceTime(5_000);
    expect(screen.getByText("Needs attention")).toBeOnTheScreen();
  });
});

describe("with 200 devices", () => {
  it("mounts only the cards near the viewport", async () => {
    await renderDeviceList(buildSites(200));
    expect(listNameProps().length).toBeLessThan(30);
  });

  it("loads every chart with one request", async () => {
    const listSparklines = jest.fn((_request: Request) => ({ items: [] }));
    await renderDeviceList(buildSites(200), { "GET /.*sparklines": listSparklines });
    const paths = listSparklines.mock.calls.map(([{ url }]) => new URL(url).pathname);
    expect(paths.filter((path) => !path.includes("favorites"))).toEqual(["/api/v1/sparklines"]);
  });

  it("renders only the card that a live event changed", async () => {
    const { emitStatus } = await renderDeviceList(buildSites(200));
    const previousProps = listNameProps();
    await emitStatus("site-3", { temperature: 5 });
    expect(listNameProps().filter((props) => !previousProps.includes(props))).toMatchObject([{ children: "Site 3" }]);
  });

  it("finds a device by search", async () => {
    await renderDeviceList(buildSites(200));
    fireEvent.changeText(screen.getByLabelText("Search devices"), "site 187");
    expect(listNameProps()).toMatchObject([{ children: "Site 187" }]);
  });
});
