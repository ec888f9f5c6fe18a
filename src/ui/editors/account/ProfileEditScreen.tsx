import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function ProfileEditScreen({ navigation, route }: RootScreenProps<"ProfileEdit">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
