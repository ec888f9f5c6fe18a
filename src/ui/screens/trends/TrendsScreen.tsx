import { ThemedText } from "../../components/ThemedText";
import type { DeviceTabProps } from "../../navigation/routes";

export function TrendsScreen({ route }: DeviceTabProps<"Trends">) {
  return <ThemedText>{route.name} screen</ThemedText>;
}
