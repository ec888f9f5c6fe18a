import { buildAlarmListItems } from "../../../src/app/alarms/alarmListItems";
import { buildAlarm, CLEARED } from "../../support/factories";

const PAST_PAGES = [{ items: [buildAlarm(CLEARED)], nextCursor: null }];

it("lists an alarm that is in both responses as past only", () => {
  const items = buildAlarmListItems([{ items: [buildAlarm()], nextCursor: null }], PAST_PAGES);
  expect(items.map(({ type }) => type)).toEqual(["header", "noActiveAlarms", "header", "past"]);
});

it("lists no past alarm while more active alarms remain to load", () => {
  const items = buildAlarmListItems([{ items: [buildAlarm({ id: "alarm-2" })], nextCursor: "50" }], PAST_PAGES);
  expect(items.map(({ type }) => type)).toEqual(["header", "active"]);
});
