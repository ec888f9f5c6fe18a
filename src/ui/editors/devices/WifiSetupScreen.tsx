import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function WifiSetupScreen({ navigation, route }: RootScreenProps<"WifiSetup">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
