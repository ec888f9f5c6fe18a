import { createNavigationContainerRef, NavigationContainer, type ParamListBase } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import type { ComponentType } from "react";

import { cacheDeviceState } from "../../src/app/live/cacheUpdates";
import type { Connection } from "../../src/app/live/LiveConnection";
import { ServicesProvider } from "../../src/app/services/ServicesProvider";
import type { ChannelState, Command, Device, Schemas } from "../../src/protocol/api/types";
import { ToastHost } from "../../src/ui/components/ToastHost";
import { ChannelEditScreen } from "../../src/ui/editors/channels/ChannelEditScreen";
import { IrLearnScreen } from "../../src/ui/editors/channels/IrLearnScreen";
import { DashboardScreen } from "../../src/ui/screens/dashboard/DashboardScreen";
import { FavoriteChannelsScreen } from "../../src/ui/screens/favorites/FavoriteChannelsScreen";
import { buildCommand, type RouteHandler, STUB_API_URL, stubApiRoutes } from "./commandFixtures";
import { createTestServices } from "./createTestServices";
import { buildCredentials, buildDevice, buildDeviceStatus } from "./factories";
import { renderComponent } from "./renderComponent";

export interface ChannelScreenOptions {
  readonly device?: Partial<Device>;
  readonly initialRouteName?: "Dashboard" | "Favorites";
  readonly sessionStatus?: "signedIn" | "guest";
  /** The fields of the response to each command. */
  readonly commandReply?: Partial<Command>;
  /** The responses to the first changes of a channel or its codes. Later changes succeed. */
  readonly channelReplies?: readonly Response[];
  readonly routes?: Record<string, RouteHandler>;
  /** Screens by route name, which add to the blank routes or replace them. */
  readonly screens?: Record<string, ComponentType>;
}

const Stack = createNativeStackNavigator();
const DESTINATION_NAMES = ["Home", "Device", "Devices", "AlarmRuleEdit", "WifiSetup"];
const BLANK_SCREENS = Object.fromEntries(DESTINATION_NAMES.map((name) => [name, () => null]));
const EMPTY_LIST = { items: [], nextCursor: null };

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));
afterAll(() => jest.useRealTimers());

/** The default is long enough for a raised button's delayed `onPress` and the request that it makes. */
export function advanceTime(durationMs = 200) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: "button" | "switch" | "radio", name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Renders the Dashboard, Favorites and their editors over a stubbed API and fake timers. Other routes are blank. */
export async function renderChannelScreens(options: ChannelScreenOptions = {}) {
  const { initialRouteName, sessionStatus = "signedIn", commandReply = { status: "done" } } = options;
  const device = buildDevice(options.device);
  const sentCommands: Schemas["CreateCommandRequest"][] = [];
  const channelRequests: { route: string; body?: object }[] = [];
  const channelReplies = [...(options.channelReplies ?? [])];
  stubApiRoutes({
    "GET /devices/device-1": () => device,
    "GET /devices": () => EMPTY_LIST,
    "GET /devices/.+/alarm-rules": () => EMPTY_LIST,
    "GET /alarms": () => EMPTY_LIST,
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
    ...options.routes,
  });
  const services = createTestServices({ apiUrl: STUB_API_URL });
  services.sessionManager.session.set({ status: sessionStatus, credentials: buildCredentials() });
  services.liveConnection.connection.set({ status: "live", liveSince: 0 });
  const navigation = createNavigationContainerRef<ParamListBase>();

  renderComponent(
    <ServicesProvider services={services}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Dashboard">{() => <DashboardScreen deviceId={device.id} />}</Stack.Screen>
          <Stack.Screen name="Favorites" component={FavoriteChannelsScreen as ComponentType} />
          <Stack.Screen name="ChannelEdit" component={ChannelEditScreen as ComponentType} />
          <Stack.Screen name="IrLearn" component={IrLearnScreen as ComponentType} />
          {Object.entries({ ...BLANK_SCREENS, ...options.screens }).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </ServicesProvider>,
  );
  await advanceTime();
  // The first responses mount components that have queries of their own.
  await advanceTime();

  /** Delivers a live event that, like a real one, has a new state object and time for every channel. */
  async function emitReport(changesByChannelId: Record<string, Partial<ChannelState>>) {
    const updatedAt = new Date().toISOString();
    const channelStates = device.channels.map(({ id, state }) => ({ ...state, updatedAt, ...changesByChannelId[id] }));
    const status = buildDeviceStatus({ revision: 2, lastSeen: updatedAt });
    cacheDeviceState(services.queryClient, { deviceId: device.id, status, channelStates });
    await advanceTime();
  }

  function setConnection(connection: Connection) {
    act(() => services.liveConnection.connection.set(connection));
  }

  return { services, sentCommands, channelRequests, navigation, emitReport, setConnection };
}
