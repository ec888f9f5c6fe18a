import { ThemedText } from "../../components/ThemedText";
import type { HomeTabProps } from "../../navigation/routes";

export function DeviceListScreen({ route }: HomeTabProps<"Devices">) {
  return <ThemedText>{route.name} screen</ThemedText>;
}
