import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";

import { useSession } from "../../app/session/useSession";
import { AccountDeleteScreen } from "../editors/account/AccountDeleteScreen";
import { EmailConfirmScreen } from "../editors/account/EmailConfirmScreen";
import { PasswordEditScreen } from "../editors/account/PasswordEditScreen";
import { ProfileEditScreen } from "../editors/account/ProfileEditScreen";
import { AlarmRuleEditScreen } from "../editors/alarmRules/AlarmRuleEditScreen";
import { AlarmNoteEditScreen } from "../editors/alarms/AlarmNoteEditScreen";
import { ChannelEditScreen } from "../editors/channels/ChannelEditScreen";
import { IrLearnScreen } from "../editors/channels/IrLearnScreen";
import { AddDeviceScreen } from "../editors/devices/AddDeviceScreen";
import { DeviceSettingsScreen } from "../editors/devices/DeviceSettingsScreen";
import { WifiSetupScreen } from "../editors/devices/WifiSetupScreen";
import { ExportScreen } from "../editors/exports/ExportScreen";
import { MemberEditScreen } from "../editors/members/MemberEditScreen";
import { MemberInviteScreen } from "../editors/members/MemberInviteScreen";
import { PasswordResetScreen } from "../screens/auth/PasswordResetScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { SignUpScreen } from "../screens/auth/SignUpScreen";
import { StartScreen } from "../screens/auth/StartScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { createNavigationTheme } from "../theme/navigationTheme";
import { useTheme } from "../theme/useTheme";
import { DeviceTabs } from "./DeviceTabs";
import { HomeTabs } from "./HomeTabs";
import type { RootStackParamList } from "./routes";
import { useExpiredSessionRedirect, useNotificationRedirect } from "./useRedirects";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { status, credentials } = useSession();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useExpiredSessionRedirect(navigationRef);
  useNotificationRedirect(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === "signedIn" ? (
          <Stack.Group>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
            <Stack.Screen name="WifiSetup" component={WifiSetupScreen} />
            <Stack.Screen name="MemberInvite" component={MemberInviteScreen} />
            <Stack.Screen name="MemberEdit" component={MemberEditScreen} />
            <Stack.Screen name="IrLearn" component={IrLearnScreen} />
            <Stack.Screen name="AlarmNoteEdit" component={AlarmNoteEditScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
            <Stack.Screen name="PasswordEdit" component={PasswordEditScreen} />
            <Stack.Screen name="EmailConfirm" component={EmailConfirmScreen} />
            <Stack.Screen name="AccountDelete" component={AccountDeleteScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Start" component={StartScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
          </Stack.Group>
        )}
        {credentials && (
          <Stack.Group navigationKey={credentials.user.id}>
            {/* From iOS 26 on, a swipe anywhere goes back, which would compete with the sliders and the chart. */}
            <Stack.Screen name="Device" component={DeviceTabs} options={{ fullScreenGestureEnabled: false }} />
            <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
            <Stack.Screen name="ChannelEdit" component={ChannelEditScreen} />
            <Stack.Screen name="AlarmRuleEdit" component={AlarmRuleEditScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
