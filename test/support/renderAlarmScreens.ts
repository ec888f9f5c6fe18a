import { act } from "@testing-library/react-native";
import { type ComponentType, createElement } from "react";

import type { Alarm, AlarmRule } from "../../src/protocol/api/types";
import { AlarmRuleEditScreen } from "../../src/ui/editors/alarmRules/AlarmRuleEditScreen";
import { AlarmNoteEditScreen } from "../../src/ui/editors/alarms/AlarmNoteEditScreen";
import { AlarmRuleListScreen } from "../../src/ui/screens/alarmRules/AlarmRuleListScreen";
import { AlarmListScreen } from "../../src/ui/screens/alarms/AlarmListScreen";
import { DeviceListScreen } from "../../src/ui/screens/devices/DeviceListScreen";
import { buildAlarmRule, DOOR, ROOM_TEMP } from "./alarmFactories";
import { advanceTime, type ChannelScreenOptions, renderChannelScreens } from "./renderChannelScreens";

export const SAVE_RULE_ROUTE = "(POST|PATCH) .*/alarm-rules.*";

const PAGE_SIZE = 50;

const SCREENS = {
  Devices: DeviceListScreen as ComponentType,
  AddDevice: () => null,
  Alarms: AlarmListScreen,
  AlarmNoteEdit: AlarmNoteEditScreen as ComponentType,
  Rules: () => createElement(AlarmRuleListScreen, { deviceId: "device-1" }),
  AlarmRuleEdit: AlarmRuleEditScreen as ComponentType,
};

export interface AlarmScreenOptions extends ChannelScreenOptions {
  readonly alarms?: readonly Alarm[];
  readonly rules?: readonly AlarmRule[];
}

/** Like `renderChannelScreens`, for Device List, Alarms, Rules and their editors, on 8 January 2027 at 14:32. */
export async function renderAlarmScreens(screenName: keyof typeof SCREENS, options: AlarmScreenOptions = {}) {
  const { alarms = [], rules = [] } = options;
  const savedRuleBodies: object[] = [];
  jest.setSystemTime(Date.parse("2027-01-08T14:32:00"));
  const app = await renderChannelScreens({
    initialRouteName: "Favorites",
    screens: SCREENS,
    device: { channels: [DOOR, ROOM_TEMP], ...options.device },
    routes: {
      "GET /alarms": (request) => getAlarmPage(alarms, new URL(request.url).searchParams),
      "GET /devices/.+/alarm-rules": () => ({ items: rules }),
      [SAVE_RULE_ROUTE]: async (request) => {
        savedRuleBodies.push(await request.json());
        return buildAlarmRule();
      },
      ...options.routes,
    },
  });
  act(() => app.navigation.navigate(screenName));
  await advanceTime();
  await advanceTime();
  return { ...app, savedRuleBodies };
}

function getAlarmPage(alarms: readonly Alarm[], query: URLSearchParams) {
  const matchingAlarms = alarms.filter(({ clearedAt }) => (clearedAt ? "past" : "active") === query.get("status"));
  const endIndex = Number(query.get("cursor")) + PAGE_SIZE;
  const nextCursor = endIndex < matchingAlarms.length ? String(endIndex) : null;
  return { items: matchingAlarms.slice(endIndex - PAGE_SIZE, endIndex), nextCursor };
}
