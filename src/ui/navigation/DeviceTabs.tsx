import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { memo } from "react";

import { useDevice } from "../../app/devices/deviceQueries";
import { useDeviceSummary } from "../../app/devices/useDeviceSummary";
import { hasErrorCode } from "../../protocol/api/ApiError";
import { EmptyListMessage } from "../components/EmptyListMessage";
import { IconButton } from "../components/IconButton";
import { ScreenHeader } from "../components/ScreenHeader";
import { ScreenLayout } from "../components/ScreenLayout";
import { TabScene } from "../components/TabScene";
import { TopTabBar } from "../components/TopTabBar";
import { PlaceholderLayout } from "../editors/PlaceholderLayout";
import { AlarmRuleListScreen } from "../screens/alarmRules/AlarmRuleListScreen";
import { DashboardScreen } from "../screens/dashboard/DashboardScreen";
import { DeviceSubtitle } from "../screens/DeviceSubtitle";
import { HistoryScreen } from "../screens/history/HistoryScreen";
import { MemberListScreen } from "../screens/members/MemberListScreen";
import { TrendsScreen } from "../screens/trends/TrendsScreen";
import type { DeviceTabParamList, RootScreenProps } from "./routes";

const Tabs = createMaterialTopTabNavigator<DeviceTabParamList>();

export function DeviceTabs({ navigation, route }: RootScreenProps<"Device">) {
  const { deviceId } = route.params;
  const { error } = useDevice(deviceId);
  const device = useDeviceSummary(deviceId);
  const title = device?.name ?? "Device";

  if (hasErrorCode(error, "notFound")) return <UnavailableDevice title={title} onBack={navigation.goBack} />;

  const header = (
    <ScreenHeader
      title={title}
      subtitle={device && <DeviceSubtitle device={device} />}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="tune"
          label="Device settings"
          onPress={() => navigation.navigate("DeviceSettings", { deviceId })}
        />
      }
    />
  );
  return (
    <ScreenLayout header={header}>
      <DeviceTabNavigator key={deviceId} deviceId={deviceId} isOwner={device?.role === "owner"} />
    </ScreenLayout>
  );
}

interface DeviceTabNavigatorProps {
  readonly deviceId: string;
  readonly isOwner: boolean;
}

// The memo keeps each report from rendering every tab.
const DeviceTabNavigator = memo(function DeviceTabNavigator({ deviceId, isOwner }: DeviceTabNavigatorProps) {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ lazy: true }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TopTabBar {...props} />}
    >
      <Tabs.Screen name="Dashboard">{(props) => <DashboardScreen {...props} deviceId={deviceId} />}</Tabs.Screen>
      <Tabs.Screen name="Trends">{(props) => <TrendsScreen {...props} deviceId={deviceId} />}</Tabs.Screen>
      <Tabs.Screen name="Rules">{(props) => <AlarmRuleListScreen {...props} deviceId={deviceId} />}</Tabs.Screen>
      <Tabs.Screen name="History">{(props) => <HistoryScreen {...props} deviceId={deviceId} />}</Tabs.Screen>
      {isOwner && (
        <Tabs.Screen name="Members">{(props) => <MemberListScreen {...props} deviceId={deviceId} />}</Tabs.Screen>
      )}
    </Tabs.Navigator>
  );
});

function UnavailableDevice({ title, onBack }: { readonly title: string; readonly onBack: () => void }) {
  return (
    <PlaceholderLayout title={title}>
      <EmptyListMessage
        icon="link_off"
        title="This device isn’t available"
        message="It was deleted, or you’re no longer one of its members."
        action={{ label: "Go back", onPress: onBack }}
      />
    </PlaceholderLayout>
  );
}
