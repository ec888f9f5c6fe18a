import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function DeviceSettingsScreen({ navigation, route }: RootScreenProps<"DeviceSettings">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
