import { ThemedText } from "../../components/ThemedText";
import type { DeviceTabProps } from "../../navigation/routes";

export function HistoryScreen({ route }: DeviceTabProps<"History">) {
  return <ThemedText>{route.name} screen</ThemedText>;
}
