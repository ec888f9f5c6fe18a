import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function AddDeviceScreen({ navigation, route }: RootScreenProps<"AddDevice">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
