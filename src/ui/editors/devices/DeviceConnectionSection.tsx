import { useNavigation } from "@react-navigation/native";

import { formatConnection } from "../../../app/deviceSetup/wifiMessages";
import { formatDeviceStatus } from "../../../app/format/deviceStatus";
import { useDeviceConnection } from "../../../app/live/useConnection";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import type { Device } from "../../../protocol/api/types";
import { Badge } from "../../components/Badge";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import type { RootNavigation } from "../../navigation/routes";

export function DeviceConnectionSection({ device }: { readonly device: Device }) {
  const navigation = useNavigation<RootNavigation>();
  const { connType, wifiConfig } = device;
  return (
    <>
      <SectionHeader title="Connection" />
      <ListGroup>
        <StatusRow device={device} />
        <ListRow
          icon={connType === "ap" ? "wifi" : "cell_tower"}
          title="Network"
          subtitle={formatConnection({ connType, ssid: wifiConfig.ssid })}
        />
        {device.role === "owner" && (
          <ListRow
            icon="router"
            title="Wi-Fi setup"
            subtitle="Access point or mobile modem"
            value={wifiConfig.pending && <Badge label="Pending" tone="accent" />}
            chevron
            onPress={() => navigation.navigate("WifiSetup", { deviceId: device.id })}
          />
        )}
      </ListGroup>
    </>
  );
}

function StatusRow({ device }: { readonly device: Device }) {
  const now = useCurrentTime();
  const { status, isFresh } = useDeviceConnection(device.id);
  if (!isFresh) {
    const subtitle = status === "offline" ? "Unknown while this phone is offline" : "Unknown";
    return <ListRow icon="help" title="Status" subtitle={subtitle} />;
  }
  if (device.online) return <ListRow icon="cloud_done" iconTone="success" title="Status" subtitle="Online" />;
  return <ListRow icon="cloud_off" iconTone="warning" title="Status" subtitle={formatDeviceStatus(device, now)} />;
}
