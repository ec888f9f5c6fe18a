import { ThemedText } from "../../components/ThemedText";
import type { DeviceTabProps } from "../../navigation/routes";

export function AlarmRuleListScreen({ route }: DeviceTabProps<"Rules">) {
  return <ThemedText>{route.name} screen</ThemedText>;
}
