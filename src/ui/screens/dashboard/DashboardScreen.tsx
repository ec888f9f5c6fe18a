import { ThemedText } from "../../components/ThemedText";
import type { DeviceTabProps } from "../../navigation/routes";

export function DashboardScreen({ route }: DeviceTabProps<"Dashboard">) {
  return <ThemedText>{route.name} screen</ThemedText>;
}
