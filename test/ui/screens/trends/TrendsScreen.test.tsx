import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Device } from "../../../../src/protocol/api/types";
import { buildChannel, buildReading, buildReadingList } from "../../../support/factories";
import { advanceTime, pressControl } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";
import { buildErrorResponse, getSearchParams } from "../../../support/stubApiRoutes";

const CHANNELS = [
  buildChannel({ id: "pressure", kind: "adc", name: "Pressure", unit: "kPa", scaleMax: 1000 }),
  buildChannel({ id: "temperature", kind: "temp", name: "Room temp", unit: "°C", state: { value: 9.2 } }),
];
const RULES = [
  { channelId: "temperature", condition: "above", threshold: 8, enabled: true },
  { channelId: "temperature", condition: "below", threshold: 0, enabled: false },
  { channelId: "pressure", condition: "above", threshold: 500, enabled: true },
];
const READINGS = {
  temperature: [
    buildReading("2027-01-07T14:30:00", { maximum: 5 }),
    buildReading("2027-01-08T14:30:00", { minimum: 1.8, average: 4.1, maximum: 9.6 }),
  ],
  pressure: [
    buildReading("2026-07-14T03:00:00", { maximum: 6.25, unit: "bar" }),
    buildReading("2027-01-07T14:30:00", { unit: "bar" }),
    buildReading("2027-01-08T14:30:00", { unit: "kPa" }),
  ],
};
const OLD_ALARM_PARAMS = { channelId: "pressure", at: "2026-07-14T01:10:00Z" };

async function openTrends({ params, device }: { params?: object; device?: Partial<Device> } = {}) {
  const listReadings = jest.fn((request: Request): unknown => {
    const { from = "", to = "" } = getSearchParams(request);
    const readings = READINGS[request.url.includes("pressure") ? "pressure" : "temperature"];
    const isInRange = (time: number) => time >= Date.parse(from) && time < Date.parse(to);
    return buildReadingList(readings.filter(({ startedAt }) => isInRange(Date.parse(startedAt))));
  });
  const app = await renderScreen("Device", {
    params: { screen: "Trends", params },
    device: { channels: CHANNELS, ...device },
    routes: { "GET /channels/.+/readings": listReadings, "GET /devices/.+/alarm-rules": () => ({ items: RULES }) },
  });
  return { ...app, listReadings };
}

/** Makes each of the 49 bars 10 points wide, and touches the plot at each of `offsets` in turn. */
async function touchPlot(gestureId: "trend-tap" | "trend-scrub", offsets: number[]) {
  fireEvent(screen.getByTestId("trend-plot"), "layout", { nativeEvent: { layout: { width: 490, height: 224 } } });
  await advanceTime();
  act(() =>
    fireGestureHandler(
      getByGestureTestId(gestureId),
      offsets.map((x) => ({ x })),
    ),
  );
}

it("shows the temperature's low, average and high of the last 24 hours", async () => {
  await openTrends();

  for (const text of ["Last 24 hours", "1.8 °C", "4.1 °C", "9.6 °C"]) expect(screen.getByText(text)).toBeOnTheScreen();
});

it("summarizes the chart for screen readers", async () => {
  await openTrends();

  expect(screen.getByRole("adjustable")).toHaveAccessibleName(
    "Chart of Room temp. Last 24 hours: low 1.8 °C, average 4.1 °C, high 9.6 °C",
  );
});

it("names a gap", async () => {
  await openTrends();

  expect(screen.getByText(/No data from 7 Jan, 15:00 to 8 Jan, 14:30\./)).toBeOnTheScreen();
});

it("names the thresholds of the channel's enabled rules", async () => {
  await openTrends();

  expect(screen.getByText(/Alarm limit: above 8 °C\.$/)).toBeOnTheScreen();
});

it("shows the time of an offline device's last value", async () => {
  await openTrends({ device: { online: false, lastSeen: "2027-01-08T14:09:00" } });

  expect(screen.getByText("Last known · 14:09")).toBeOnTheScreen();
});

it("offers no export on the test device", async () => {
  await openTrends({ device: { isShared: true, role: null } });

  expect(screen.getByRole("adjustable")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Export records" })).toBeNull();
});

it("loads a failed chart on Retry", async () => {
  const { listReadings } = await openTrends();
  listReadings.mockReturnValueOnce(buildErrorResponse(429, "rateLimited"));
  await pressControl("radio", "6 h");

  await pressControl("button", "Retry");

  expect(screen.getByRole("adjustable", { name: /Last 6 hours/ })).toBeOnTheScreen();
});

describe("inspecting", () => {
  it("shows the interval under a tap", async () => {
    await openTrends();

    await touchPlot("trend-tap", [5]);

    expect(screen.getByText("7 Jan, 14:30 – 15:00")).toBeOnTheScreen();
    expect(screen.getByText("Low 2.0 °C · High 5.0 °C")).toBeOnTheScreen();
  });

  it("shows no data for a drag that ends in a gap", async () => {
    await openTrends();

    await touchPlot("trend-scrub", [5, 5, 15, 15]);

    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: "7 Jan, 15:00 to 15:30: no data" });
  });

  it("steps through the intervals with a screen reader", async () => {
    await openTrends();

    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: /^14:30 to 15:00: low 1.8 °C/ });
  });

  it("centers a shorter range on the inspected interval", async () => {
    await openTrends();
    await touchPlot("trend-tap", [5]);

    await pressControl("radio", "6 h");

    expect(screen.getByText("7 Jan, 11:45 – 17:50")).toBeOnTheScreen();
  });
});

describe("after a change of unit", () => {
  it("says that the earlier readings are left out", async () => {
    await openTrends({ params: { channelId: "pressure" } });

    expect(screen.getByText(/Readings in bar are left out/)).toBeOnTheScreen();
  });

  it("shows an inspected earlier reading in its own unit", async () => {
    await openTrends({ params: { channelId: "pressure" } });

    await touchPlot("trend-tap", [5]);

    expect(screen.getByText("Low 2.00 bar · High 6.00 bar")).toBeOnTheScreen();
  });

  it("says that a chart is in the earlier unit", async () => {
    await openTrends({ params: OLD_ALARM_PARAMS });

    expect(screen.getByText(/^The bars are in the unit that this input had/)).toBeOnTheScreen();
  });

  it("draws no current threshold over readings in the earlier unit", async () => {
    await openTrends({ params: OLD_ALARM_PARAMS });

    expect(screen.getByRole("adjustable", { name: /high 6.25 bar/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Alarm limit/)).toBeNull();
  });
});

describe("moving in time", () => {
  it("steps back by one range", async () => {
    await openTrends();

    await pressControl("button", "Earlier");

    expect(screen.getByRole("adjustable", { name: /6 Jan, 14:30 – 7 Jan, 15:00: .*high 5.0 °C/ })).toBeOnTheScreen();
  });

  it("returns to the current time, and no further", async () => {
    await openTrends({ params: OLD_ALARM_PARAMS });

    await pressControl("button", "Back to now");

    expect(screen.getByRole("button", { name: "Later" })).toBeDisabled();
  });

  it("opens the channel and time of an old alarm while the tab is mounted", async () => {
    const { openScreen } = await openTrends();

    await openScreen("Device", { screen: "Trends", params: OLD_ALARM_PARAMS });

    expect(screen.getByRole("adjustable", { name: /Pressure/ })).toHaveAccessibilityValue({
      text: /^14 Jul 2026, 03:00/,
    });
  });

  it("opens the same alarm a second time", async () => {
    const { openScreen } = await openTrends({ params: OLD_ALARM_PARAMS });
    await pressControl("button", "Back to now");

    await openScreen("Device", { screen: "Trends", params: { ...OLD_ALARM_PARAMS } });

    expect(screen.getByText("14 Jul 2026, 03:00 – 03:30")).toBeOnTheScreen();
  });

  it("keeps the user's period across a visit to another tab", async () => {
    await openTrends({ params: OLD_ALARM_PARAMS });
    await pressControl("button", "Back to now");
    // Before its first layout, the tab view unmounts every tab that is not focused.
    fireEvent(screen.getByRole("button", { name: "Earlier" }), "layout", {
      nativeEvent: { layout: { width: 390, height: 700 } },
    });

    for (const name of ["Dashboard", "Trends"]) {
      fireEvent.press(screen.getByRole("tab", { name }));
      await advanceTime();
    }

    expect(screen.getByRole("adjustable", { name: /Pressure. Last 24 hours/ })).toBeOnTheScreen();
  });
});
