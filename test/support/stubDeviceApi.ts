import type { Alarm, AlarmRule, Command, Device, Schemas } from "../../src/protocol/api/types";
import { buildAlarmRule, buildCommand, buildDevice } from "./factories";
import { getSearchParams, type RouteHandler, STUB_API_URL, stubApiRoutes } from "./stubApiRoutes";

export const SAVE_RULE_ROUTE = "(POST|PATCH) .*/alarm-rules.*";

const PAGE_SIZE = 50;
const EMPTY_LIST = { items: [], nextCursor: null };

export interface DeviceApiOptions {
  readonly device?: Partial<Device>;
  readonly alarms?: readonly Alarm[];
  readonly rules?: readonly AlarmRule[];
  /** The fields of the response to each command. */
  readonly commandReply?: Partial<Command>;
  /** The responses to the first changes of a channel or its codes. Later changes succeed. */
  readonly channelReplies?: readonly Response[];
  /** These add to the default routes or replace them. */
  readonly routes?: Record<string, RouteHandler>;
}

/** Stubs the API of an account with one device, and records the writes. */
export function stubDeviceApi(options: DeviceApiOptions) {
  const { alarms = [], rules = [], commandReply = { status: "done" } } = options;
  const device = buildDevice(options.device);
  const sentCommands: Schemas["CreateCommandRequest"][] = [];
  const savedRuleBodies: object[] = [];
  const channelRequests: { route: string; body?: object }[] = [];
  const channelReplies = [...(options.channelReplies ?? [])];
  stubApiRoutes({
    "GET /devices/device-1": () => device,
    "GET /devices": () => EMPTY_LIST,
    "GET /devices/.+/alarm-rules": () => ({ items: rules }),
    "GET /alarms": (request) => getAlarmPage(alarms, getSearchParams(request)),
    "GET /.*sparklines": () => EMPTY_LIST,
    "GET /me/favorites": () => EMPTY_LIST,
    "POST /devices/.+/commands": async (request) => {
      const body = await request.json();
      sentCommands.push(body);
      return buildCommand({ ...body, ...commandReply });
    },
    "(PATCH|PUT|DELETE) /channels/.+": async (request) => {
      const text = await request.text();
      const path = request.url.replace(`${STUB_API_URL}/api/v1`, "");
      channelRequests.push({ route: `${request.method} ${path}`, body: text ? JSON.parse(text) : undefined });
      return channelReplies.shift() ?? {};
    },
    [SAVE_RULE_ROUTE]: async (request) => {
      savedRuleBodies.push(await request.json());
      return buildAlarmRule();
    },
    ...options.routes,
  });
  return { device, sentCommands, savedRuleBodies, channelRequests };
}

function getAlarmPage(alarms: readonly Alarm[], { status, cursor }: Record<string, string>) {
  const matchingAlarms = alarms.filter(({ clearedAt }) => (clearedAt ? "past" : "active") === status);
  const endIndex = Number(cursor ?? 0) + PAGE_SIZE;
  const nextCursor = endIndex < matchingAlarms.length ? String(endIndex) : null;
  return { items: matchingAlarms.slice(endIndex - PAGE_SIZE, endIndex), nextCursor };
}
