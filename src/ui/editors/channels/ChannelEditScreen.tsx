import type { RootScreenProps } from "../../navigation/routes";
import { DeviceLoader } from "../devices/DeviceLoader";
import { ChannelEditor } from "./ChannelEditor";
import { ChannelLoader } from "./ChannelLoader";

export function ChannelEditScreen({ route }: RootScreenProps<"ChannelEdit">) {
  const { deviceId, channelId } = route.params;
  if (channelId === undefined) {
    return (
      <DeviceLoader deviceId={deviceId} title="Add remote">
        {(device) => <ChannelEditor device={device} />}
      </DeviceLoader>
    );
  }
  return (
    <ChannelLoader deviceId={deviceId} channelId={channelId} title="Edit channel">
      {(device, channel) => <ChannelEditor key={channel.id} device={device} channel={channel} />}
    </ChannelLoader>
  );
}
