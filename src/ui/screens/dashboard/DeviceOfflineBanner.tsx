import { useNavigation } from "@react-navigation/native";

import { formatDateTime } from "../../../app/format/times";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import type { Device } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import type { RootNavigation } from "../../navigation/routes";

export function DeviceOfflineBanner({ device }: { readonly device: Device }) {
  const navigation = useNavigation<RootNavigation>();
  const now = useCurrentTime();

  if (device.lastSeen !== null) {
    const nextStep = device.isShared ? "Try again later." : "Check its power and network.";
    return (
      <Banner
        tone="warning"
        icon="cloud_off"
        title="This device is offline"
        message={`Values are from ${formatDateTime(device.lastSeen, now)} and controls are off. ${nextStep}`}
      />
    );
  }

  const isOwner = device.role === "owner";
  const setupAction = { label: "Set up", onPress: () => navigation.navigate("WifiSetup", { deviceId: device.id }) };
  return (
    <Banner
      tone="warning"
      icon="router"
      title="Waiting for the module"
      message={
        isOwner
          ? "Power it on and connect it to Wi-Fi or a mobile modem."
          : "Its values appear here once it’s powered on and connected."
      }
      action={isOwner ? setupAction : undefined}
    />
  );
}
