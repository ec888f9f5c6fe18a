import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function ExportScreen({ navigation, route }: RootScreenProps<"Export">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
