import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function StartScreen({ navigation, route }: RootScreenProps<"Start">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
