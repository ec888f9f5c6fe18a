import { screen } from "@testing-library/react-native";

import { buildAlarmRule, buildChannel, buildCooler } from "../../../support/factories";
import { pressControl, typeIntoField } from "../../../support/fakeTimerActions";
import { openChannelEditor } from "../../../support/openChannelEditor";
import { buildErrorResponse } from "../../../support/stubApiRoutes";

const RELAY = buildChannel();
const ADC = buildChannel({ kind: "adc", name: "Pressure", state: { value: 20, rawValue: 819 } });

it.each(["relay", "dac", "ir", "voltIn", "adc", "ct", "temp", "hum"] as const)(
  "sends only the changed name of a %s channel, and closes",
  async (kind) => {
    const { channelRequests, navigation } = await openChannelEditor(buildChannel({ kind, index: 1 }));
    typeIntoField("Name", " Heater ");
    await pressControl("button", "Save");
    expect(channelRequests.map(({ body }) => body)).toEqual([{ name: "Heater", confirmRuleChange: false }]);
    expect(navigation.getCurrentRoute()?.name).toBe("Dashboard");
  },
);

it("sends nothing while a text is too long", async () => {
  const { channelRequests } = await openChannelEditor(RELAY);
  typeIntoField("Text when on", "Recirculating");
  await pressControl("button", "Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Use at most 12 characters.");
  expect(channelRequests).toEqual([]);
});

it("counts a decomposed name as it will be stored", async () => {
  await openChannelEditor(RELAY);
  typeIntoField("Name", "냉장고 café 🧊 ".normalize("NFD"));
  expect(screen.getByText("10/20")).toBeOnTheScreen();
});

it("keeps the typed name when the save fails", async () => {
  await openChannelEditor(RELAY, { channelReplies: [buildErrorResponse(500, "internalError")] });
  typeIntoField("Name", "Heater");
  await pressControl("button", "Save");
  expect(screen.getByText(/^The server ran into a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Heater");
});

it("asks before Back discards a change", async () => {
  await openChannelEditor(RELAY);
  typeIntoField("Name", "Heater");
  await pressControl("button", "Back");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

it("disables Save while the phone is offline", async () => {
  const { setConnection } = await openChannelEditor(RELAY);
  setConnection({ status: "offline" });
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

it("removes the CT link of a relay", async () => {
  const { channelRequests } = await openChannelEditor(buildChannel({ linkedCtIndex: 0 }));
  await pressControl("button", "Current sensor: Cooler load");
  await pressControl("radio", "None");
  await pressControl("button", "Save");
  expect(channelRequests).toMatchObject([{ body: { linkedCtIndex: null } }]);
});

it("leads the owner to a new alarm rule for the channel", async () => {
  const { navigation } = await openChannelEditor(RELAY);
  await pressControl("button", /Add alarm rule/);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: "AlarmRuleEdit", params: { channelId: RELAY.id } });
});

it("disables Add alarm rule on a device with 20 rules", async () => {
  await openChannelEditor(RELAY, {
    rules: Array.from({ length: 20 }, (_, index) => buildAlarmRule({ id: `${index}` })),
  });
  expect(screen.getByRole("button", { name: /Add alarm rule/ })).toBeDisabled();
});

it("offers an operator no alarm rule", async () => {
  await openChannelEditor(RELAY, { device: { role: "operator" } });
  expect(screen.queryByText("Add alarm rule")).toBeNull();
});

describe("the ADC preview", () => {
  it("follows the typed scale and unit", async () => {
    await openChannelEditor(ADC);
    typeIntoField("Value at no signal", "-1");
    typeIntoField("Value at full signal", "1,5");
    typeIntoField("Unit", "bar");
    expect(screen.getByText("−0.50 bar")).toBeOnTheScreen();
  });

  it("follows reports", async () => {
    const { emitReport } = await openChannelEditor(ADC);
    typeIntoField("Value at full signal", "500");
    await emitReport({ [ADC.id]: { value: 100, rawValue: 4095 } });
    expect(screen.getByText("500")).toBeOnTheScreen();
  });

  it("has no value while the scale is incomplete", async () => {
    await openChannelEditor(ADC);
    typeIntoField("Value at no signal", "-");
    expect(screen.getByText("No preview")).toBeOnTheScreen();
  });
});

it.each([
  ["0,52", "Cooling"],
  ["0.53", "Idle"],
])("previews 0.52 A with a threshold of %s as %s", async (threshold, expectedState) => {
  await openChannelEditor(buildCooler([], { linkedCtIndex: 0, offText: "Idle", state: { value: null, on: null } }));
  typeIntoField("Counts as on from", threshold);
  expect(screen.getByText("0.52 A")).toBeOnTheScreen();
  expect(screen.getByText(expectedState)).toBeOnTheScreen();
});

describe("on the test device", () => {
  const options = { device: { isShared: true, role: null }, sessionStatus: "guest" } as const;

  it("renames a channel without a request", async () => {
    const { channelRequests } = await openChannelEditor(RELAY, options);
    typeIntoField("Name", "Heater");
    await pressControl("button", "Save");
    expect(screen.getByRole("switch", { name: "Heater" })).toBeOnTheScreen();
    expect(channelRequests).toEqual([]);
  });

  it.each([RELAY, ADC, buildCooler(["toggle"])])("offers only the texts of a $kind channel", async (channel) => {
    await openChannelEditor(channel, options);
    expect(screen.getAllByRole("button")).toEqual(screen.getAllByRole("button", { name: /^(Back|Save)$/ }));
  });
});
