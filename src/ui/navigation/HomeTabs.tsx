import { createMaterialTopTabNavigator, type MaterialTopTabBarProps } from "@react-navigation/material-top-tabs";

import { useDevices } from "../../app/devices/deviceQueries";
import { IconButton } from "../components/IconButton";
import { ScreenHeader } from "../components/ScreenHeader";
import { ScreenLayout } from "../components/ScreenLayout";
import { TabScene } from "../components/TabScene";
import { TopTabBar } from "../components/TopTabBar";
import { AlarmListScreen } from "../screens/alarms/AlarmListScreen";
import { DeviceListScreen } from "../screens/devices/DeviceListScreen";
import { FavoriteChannelsScreen } from "../screens/favorites/FavoriteChannelsScreen";
import type { HomeTabParamList, RootScreenProps } from "./routes";

const Tabs = createMaterialTopTabNavigator<HomeTabParamList>();

export function HomeTabs({ navigation }: RootScreenProps<"Home">) {
  const actions = (
    <>
      <IconButton icon="add" label="Add device" onPress={() => navigation.navigate("AddDevice")} />
      <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate("Settings")} />
    </>
  );
  return (
    <ScreenLayout header={<ScreenHeader title="Farpanel" actions={actions} />}>
      <Tabs.Navigator
        screenOptions={{ lazy: true }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={(props) => <HomeTabBar {...props} />}
      >
        <Tabs.Screen name="Devices" component={DeviceListScreen} />
        <Tabs.Screen name="Favorites" component={FavoriteChannelsScreen} />
        <Tabs.Screen name="Alarms" component={AlarmListScreen} />
      </Tabs.Navigator>
    </ScreenLayout>
  );
}

function HomeTabBar(props: MaterialTopTabBarProps) {
  const { data: devices = [] } = useDevices();
  const activeAlarmCount = devices
    .filter(({ isShared }) => !isShared)
    .reduce((count, device) => count + device.activeAlarmCount, 0);
  return <TopTabBar {...props} badgeCounts={{ Alarms: activeAlarmCount }} />;
}
