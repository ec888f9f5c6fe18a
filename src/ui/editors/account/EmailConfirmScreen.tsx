import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function EmailConfirmScreen({ navigation, route }: RootScreenProps<"EmailConfirm">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
