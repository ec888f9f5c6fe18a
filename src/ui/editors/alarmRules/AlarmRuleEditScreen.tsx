import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function AlarmRuleEditScreen({ navigation, route }: RootScreenProps<"AlarmRuleEdit">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
