import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function AccountDeleteScreen({ navigation, route }: RootScreenProps<"AccountDelete">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
