import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function SignInScreen({ navigation, route }: RootScreenProps<"SignIn">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
