import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function SignUpScreen({ navigation, route }: RootScreenProps<"SignUp">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
