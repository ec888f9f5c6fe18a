import type { Alarm } from "../../protocol/api/types";
import type { AlarmPage } from "./alarmQueries";

export type AlarmListItem = { readonly key: string } & (
  | { readonly type: "header"; readonly title: string }
  | { readonly type: "noActiveAlarms" }
  | { readonly type: "active"; readonly alarm: Alarm }
  | { readonly type: "past"; readonly alarm: Alarm; readonly continuesGroup: boolean; readonly isLast: boolean }
);

/** The active alarms, and after their last page the past ones. Empty if there is no alarm at all. */
export function buildAlarmListItems(
  activePages: readonly AlarmPage[],
  pastPages: readonly AlarmPage[] = [],
): AlarmListItem[] {
  const pastAlarms = activePages.at(-1)?.nextCursor ? [] : pastPages.flatMap(({ items }) => items);
  // The two lists load separately, so an alarm that has just cleared can be in both.
  const pastIds = new Set(pastAlarms.map(({ id }) => id));
  const activeAlarms = activePages.flatMap(({ items }) => items).filter(({ id }) => !pastIds.has(id));
  if (activeAlarms.length === 0 && pastAlarms.length === 0) return [];
  return [...buildActiveItems(activeAlarms), ...buildPastItems(pastAlarms)];
}

function buildActiveItems(alarms: readonly Alarm[]): AlarmListItem[] {
  const header: AlarmListItem = { type: "header", key: "active", title: "Active" };
  if (alarms.length === 0) return [header, { type: "noActiveAlarms", key: "noActiveAlarms" }];
  return [header, ...alarms.map((alarm): AlarmListItem => ({ type: "active", key: `active-${alarm.id}`, alarm }))];
}

function buildPastItems(alarms: readonly Alarm[]): AlarmListItem[] {
  if (alarms.length === 0) return [];
  const rows = alarms.map((alarm, index): AlarmListItem => ({
    type: "past",
    key: `past-${alarm.id}`,
    alarm,
    continuesGroup: index > 0,
    isLast: index === alarms.length - 1,
  }));
  return [{ type: "header", key: "past", title: "Past" }, ...rows];
}
