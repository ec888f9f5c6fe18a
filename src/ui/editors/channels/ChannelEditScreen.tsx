import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function ChannelEditScreen({ navigation, route }: RootScreenProps<"ChannelEdit">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
