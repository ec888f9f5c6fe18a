import { ScreenHeader } from "../../components/ScreenHeader";
import type { RootScreenProps } from "../../navigation/routes";

export function MemberInviteScreen({ navigation, route }: RootScreenProps<"MemberInvite">) {
  return <ScreenHeader title={route.name} onBack={navigation.goBack} />;
}
