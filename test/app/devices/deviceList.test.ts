import { buildDeviceListItems } from "../../../src/app/devices/deviceList";
import type { Device } from "../../../src/protocol/api/types";
import { buildDevice } from "../../support/factories";

function listKeys(devices: Partial<Device>[], searchText?: string) {
  return buildDeviceListItems(devices.map(buildDevice), searchText).map(({ key }) => key);
}

it("orders devices by urgency under their group headers", () => {
  const devices = [
    { id: "normal" },
    { id: "neverConnected", online: false, lastSeen: null },
    { id: "offline", online: false },
    { id: "inAlarm", activeAlarmCount: 1 },
  ];
  expect(listKeys(devices)).toEqual(["Needs attention", "inAlarm", "offline", "neverConnected", "Normal", "normal"]);
});

it("does not list a device with an unreadable temperature as normal", () => {
  expect(listKeys([{ id: "faulty", temperature: null }])).toEqual(["Needs attention", "faulty"]);
});

it("orders the numbers in names by value", () => {
  const devices = ["Store 10", "store 9", "Store 1"].map((name) => ({ id: name, name }));
  expect(listKeys(devices)).toEqual(["Normal", "Store 1", "store 9", "Store 10"]);
});

it("pins the test device above the groups, even in alarm", () => {
  expect(listKeys([{ id: "own" }, { id: "test", isShared: true, activeAlarmCount: 1 }])).toEqual([
    "test",
    "Normal",
    "own",
  ]);
});

it.each([
  ["  KUHL ", ["first"]],
  ["2 room", ["second"]],
  ["2", ["second"]],
  ["a4:cf:12", ["first"]],
  ["   ", ["second", "first"]],
  [".*", []],
  ["----", []],
])("finds the devices that match %j", (searchText, expectedIds) => {
  const devices = [
    { id: "first", name: "Kühlraum", serial: "A4CF12B03E7D" },
    { id: "second", name: "Cold room 2", serial: "000000000000" },
  ];
  expect(listKeys(devices, searchText).slice(1)).toEqual(expectedIds);
});
