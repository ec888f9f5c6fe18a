import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function IrLearnScreen({ navigation, route }: RootScreenProps<"IrLearn">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
