import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function SettingsScreen({ navigation, route }: RootScreenProps<"Settings">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
