import { memo } from "react";

import { formatTestDeviceStatus } from "../../../app/devices/deviceCardTexts";
import { attachUnits } from "../../../app/format/attachUnits";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { OnlineStatus } from "../../components/OnlineStatus";
import type { DeviceCardProps } from "./DeviceCard";

export const TestDeviceCard = memo(function TestDeviceCard({
  device,
  isFresh,
  now,
  onOpen,
}: Omit<DeviceCardProps, "bars">) {
  const status = formatTestDeviceStatus(device, isFresh, now);
  return (
    <ListGroup>
      <ListRow
        chevron
        aria-label={`${device.name}, ${status}`}
        icon="push_pin"
        iconTone="pinned"
        title={device.name}
        subtitle={<OnlineStatus online={isFresh && device.online} label={attachUnits(status)} />}
        onPress={() => onOpen(device.id)}
      />
    </ListGroup>
  );
});
