import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function PasswordEditScreen({ navigation, route }: RootScreenProps<"PasswordEdit">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
