import type { DeviceSummary } from "../../protocol/api/types";

/** From this many devices on, the list has a search field. */
export const MIN_SEARCHABLE_DEVICE_COUNT = 8;

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

export type DeviceListItem =
  | { readonly type: "header"; readonly key: string; readonly title: string }
  | { readonly type: "testDevice" | "device"; readonly key: string; readonly device: DeviceSummary };

export function countMemberDevices(devices: readonly DeviceSummary[] = []): number {
  return devices.filter(({ isShared }) => !isShared).length;
}

/** The test device, then the devices that need attention with the most urgent first, then the others. */
export function buildDeviceListItems(devices: readonly DeviceSummary[], searchText = ""): DeviceListItem[] {
  const matchingDevices = filterDevices(devices, searchText);
  const memberDevices = matchingDevices
    .filter(({ isShared }) => !isShared)
    .sort((first, second) => getUrgency(second) - getUrgency(first) || NAME_COLLATOR.compare(first.name, second.name));
  return [
    ...matchingDevices.filter(({ isShared }) => isShared).map(buildDeviceItem),
    ...buildGroupItems(
      "Needs attention",
      memberDevices.filter((device) => getUrgency(device) > 0),
    ),
    ...buildGroupItems(
      "Normal",
      memberDevices.filter((device) => getUrgency(device) === 0),
    ),
  ];
}

function buildGroupItems(title: string, devices: readonly DeviceSummary[]): DeviceListItem[] {
  return devices.length === 0 ? [] : [{ type: "header", key: title, title }, ...devices.map(buildDeviceItem)];
}

function buildDeviceItem(device: DeviceSummary): DeviceListItem {
  return { type: device.isShared ? "testDevice" : "device", key: device.id, device };
}

function getUrgency({ activeAlarmCount, online, lastSeen, temperature, humidity }: DeviceSummary): number {
  if (activeAlarmCount > 0) return 3;
  if (online) return temperature === null || humidity === null ? 1 : 0;
  return lastSeen === null ? 1 : 2;
}

/** Each word must be part of the name, or the whole text must be part of the serial. */
function filterDevices(devices: readonly DeviceSummary[], searchText: string): readonly DeviceSummary[] {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return devices;
  const serialText = words.join("").replace(/[:-]/g, "");
  // Shorter text, such as the "2" of "Cold room 2", is part of most serials.
  const canMatchSerial = serialText.length >= 4;
  return devices.filter(
    ({ name, serial }) =>
      words.every((word) => foldText(name).includes(word)) || (canMatchSerial && foldText(serial).includes(serialText)),
  );
}

/** Removes case and accents. */
function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
