import { createNavigationContainerRef, NavigationContainer, type ParamListBase } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act } from "@testing-library/react-native";
import type { ComponentType } from "react";

import { ServicesProvider } from "../../src/app/services/ServicesProvider";
import type { ChannelState } from "../../src/protocol/api/types";
import { ToastHost } from "../../src/ui/components/ToastHost";
import { AccountDeleteScreen } from "../../src/ui/editors/account/AccountDeleteScreen";
import { EmailConfirmScreen } from "../../src/ui/editors/account/EmailConfirmScreen";
import { PasswordEditScreen } from "../../src/ui/editors/account/PasswordEditScreen";
import { ProfileEditScreen } from "../../src/ui/editors/account/ProfileEditScreen";
import { AlarmRuleEditScreen } from "../../src/ui/editors/alarmRules/AlarmRuleEditScreen";
import { AlarmNoteEditScreen } from "../../src/ui/editors/alarms/AlarmNoteEditScreen";
import { ChannelEditScreen } from "../../src/ui/editors/channels/ChannelEditScreen";
import { IrLearnScreen } from "../../src/ui/editors/channels/IrLearnScreen";
import { ExportScreen } from "../../src/ui/editors/exports/ExportScreen";
import { DeviceTabs } from "../../src/ui/navigation/DeviceTabs";
import { AlarmRuleListScreen } from "../../src/ui/screens/alarmRules/AlarmRuleListScreen";
import { AlarmListScreen } from "../../src/ui/screens/alarms/AlarmListScreen";
import { DashboardScreen } from "../../src/ui/screens/dashboard/DashboardScreen";
import { DeviceListScreen } from "../../src/ui/screens/devices/DeviceListScreen";
import { FavoriteChannelsScreen } from "../../src/ui/screens/favorites/FavoriteChannelsScreen";
import { registerCleanup } from "./cleanup";
import { createTestServices } from "./createTestServices";
import { buildCredentials, buildDeviceStatus, DOOR, ROOM_TEMP } from "./factories";
import { advanceTime } from "./fakeTimerActions";
import { renderComponent } from "./renderComponent";
import { STUB_API_URL } from "./stubApiRoutes";
import { type DeviceApiOptions, stubDeviceApi } from "./stubDeviceApi";
import { stubLiveChannel } from "./stubLiveChannel";

export interface ScreenOptions extends DeviceApiOptions {
  readonly params?: object;
  readonly sessionStatus?: "signedIn" | "guest";
}

const SCREENS = {
  AccountDelete: AccountDeleteScreen,
  AlarmNoteEdit: AlarmNoteEditScreen,
  AlarmRuleEdit: AlarmRuleEditScreen,
  Alarms: AlarmListScreen,
  ChannelEdit: ChannelEditScreen,
  Dashboard: () => <DashboardScreen deviceId="device-1" />,
  Device: DeviceTabs,
  Devices: DeviceListScreen,
  EmailConfirm: EmailConfirmScreen,
  Export: ExportScreen,
  Favorites: FavoriteChannelsScreen,
  IrLearn: IrLearnScreen,
  PasswordEdit: PasswordEditScreen,
  ProfileEdit: ProfileEditScreen,
  Rules: () => <AlarmRuleListScreen deviceId="device-1" />,
};
const BLANK_ROUTE_NAMES = ["Start", "Home", "Device", "Devices", "AddDevice", "WifiSetup"];
const BLANK_SCREENS = Object.fromEntries(BLANK_ROUTE_NAMES.map((name) => [name, () => null]));

type ScreenName = keyof typeof SCREENS;

const Stack = createNativeStackNavigator();

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse("2027-01-08T14:32:00"), doNotFake: ["nextTick", "queueMicrotask"] }),
);
afterAll(() => jest.useRealTimers());

/**
 * Opens a screen over a stubbed API and live channel, with fake timers that start on 8 January 2027 at 14:32. A route
 * in `BLANK_ROUTE_NAMES` is blank unless it is `screenName`.
 */
export async function renderScreen(screenName: ScreenName, options: ScreenOptions = {}) {
  const defaultDevice = screenName === "Alarms" || screenName === "Rules" ? { channels: [DOOR, ROOM_TEMP] } : {};
  const { device, ...requests } = stubDeviceApi({ ...options, device: { ...defaultDevice, ...options.device } });
  const liveChannel = stubLiveChannel();
  const services = createTestServices({ apiUrl: STUB_API_URL });
  services.sessionManager.session.set({ status: options.sessionStatus ?? "signedIn", credentials: buildCredentials() });
  registerCleanup(services.liveConnection.start());
  await advanceTime(0);

  const navigation = createNavigationContainerRef<ParamListBase>();
  const screens = { ...SCREENS, ...BLANK_SCREENS, [screenName]: SCREENS[screenName] };
  renderComponent(
    <ServicesProvider services={services}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator initialRouteName="Start" screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </ServicesProvider>,
  );

  async function openScreen(name: ScreenName, params?: object) {
    act(() => navigation.navigate(name, { deviceId: device.id, ...params }, { pop: true }));
    await advanceTime();
    // The first responses mount components that have queries of their own.
    await advanceTime();
  }

  /** Delivers a live event that, like a real one, has a new state object and time for every channel. */
  function emitReport(changesByChannelId: Record<string, Partial<ChannelState>>) {
    const updatedAt = new Date().toISOString();
    const channelStates = device.channels.map(({ id, state }) => ({ ...state, updatedAt, ...changesByChannelId[id] }));
    const status = buildDeviceStatus({ revision: 2, lastSeen: updatedAt });
    return liveChannel.emitEvent("deviceState", { deviceId: device.id, status, channelStates });
  }

  function setConnection(connection: { status: "connecting" | "offline" }) {
    act(() => services.liveConnection.connection.set(connection));
  }

  await openScreen(screenName, options.params);
  return { ...requests, services, navigation, liveChannel, openScreen, emitReport, setConnection };
}
