import type { MaterialTopTabScreenProps } from "@react-navigation/material-top-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type HomeTabParamList = {
  Devices: undefined;
  Favorites: undefined;
  Alarms: undefined;
};

export type DeviceTabParamList = {
  Dashboard: undefined;
  /** `at` is an RFC 3339 time that the chart must include. */
  Trends: { channelId?: string; at?: string } | undefined;
  Rules: undefined;
  History: undefined;
  Members: undefined;
};

export type RootStackParamList = {
  Start: undefined;
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  PasswordReset: { email: string };
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  Device: { deviceId: string } | ({ deviceId: string } & NavigatorScreenParams<DeviceTabParamList>);
  AddDevice: undefined;
  WifiSetup: { deviceId: string; isNewDevice?: boolean };
  DeviceSettings: { deviceId: string };
  MemberInvite: { deviceId: string };
  MemberEdit: { deviceId: string; userId: string };
  /** Without `channelId`, the editor adds an IR entry. */
  ChannelEdit: { deviceId: string; channelId?: string };
  IrLearn: { deviceId: string; channelId: string; slot?: "on" | "off" | "toggle" };
  /** Without `ruleId`, the editor adds a rule, for `channelId` if that is given. */
  AlarmRuleEdit: { deviceId: string; ruleId?: string; channelId?: string };
  AlarmNoteEdit: { alarmId: string; alarmName: string; note: string };
  Export: { deviceId: string };
  Settings: undefined;
  ProfileEdit: undefined;
  /** `isReset` follows a sign-in by one-time code, which replaces the re-authentication. */
  PasswordEdit: { isReset?: boolean } | undefined;
  EmailConfirm: undefined;
  AccountDelete: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type HomeTabProps<Name extends keyof HomeTabParamList> = CompositeScreenProps<
  MaterialTopTabScreenProps<HomeTabParamList, Name>,
  RootScreenProps<"Home">
>;

export type DeviceTabProps<Name extends keyof DeviceTabParamList> = CompositeScreenProps<
  MaterialTopTabScreenProps<DeviceTabParamList, Name>,
  RootScreenProps<"Device">
> & { readonly deviceId: string };

/** The type argument of `useNavigation` in a component below a screen. */
export type RootNavigation = RootScreenProps<keyof RootStackParamList>["navigation"];
