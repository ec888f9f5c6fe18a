import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useDevice } from "../../../app/devices/deviceQueries";
import type { Channel, Device } from "../../../protocol/api/types";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import { PlaceholderLayout } from "../PlaceholderLayout";
import { QueryPlaceholder } from "../QueryPlaceholder";

interface ChannelLoaderProps {
  readonly deviceId: string;
  readonly channelId: string;
  /** The header's title while there is no channel. */
  readonly title: string;
  readonly children: (device: Device, channel: Channel) => ReactElement;
}

export function ChannelLoader({ deviceId, channelId, title, children }: ChannelLoaderProps) {
  const { goBack } = useNavigation();
  const deviceQuery = useDevice(deviceId);
  const device = deviceQuery.data;
  const channel = device?.channels.find(({ id }) => id === channelId);
  if (device && channel) return children(device, channel);

  // An entry that was just added is missing too, until the refetch completes.
  const isDeleted = deviceQuery.isSuccess && !deviceQuery.isFetching;
  return (
    <PlaceholderLayout title={title}>
      {isDeleted ? (
        <EmptyListMessage
          icon="settings_remote"
          title="This remote was deleted"
          message="History shows who deleted it."
          action={{ label: "Go back", onPress: goBack }}
        />
      ) : (
        <QueryPlaceholder query={deviceQuery} errorTitle="Couldn’t load this device" />
      )}
    </PlaceholderLayout>
  );
}
