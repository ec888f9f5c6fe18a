import { ThemedText } from "../../components/ThemedText";
import type { DeviceTabProps } from "../../navigation/routes";

export function MemberListScreen({ route }: DeviceTabProps<"Members">) {
  return <ThemedText>{route.name} screen</ThemedText>;
}
