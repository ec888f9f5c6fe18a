import { ThemedText } from "../../components/ThemedText";
import type { HomeTabProps } from "../../navigation/routes";

export function AlarmListScreen({ route }: HomeTabProps<"Alarms">) {
  return <ThemedText>{route.name} screen</ThemedText>;
}
