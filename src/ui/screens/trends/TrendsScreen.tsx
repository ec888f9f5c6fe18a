import { useDevice } from "../../../app/devices/deviceQueries";
import { listRecordedChannels } from "../../../app/trends/useTrend";
import { useTrendSelection } from "../../../app/trends/useTrendSelection";
import { ScrollContainer } from "../../components/ScrollContainer";
import { QueryPlaceholder } from "../../editors/QueryPlaceholder";
import type { DeviceTabProps } from "../../navigation/routes";
import { ChannelTrend } from "./ChannelTrend";

export function TrendsScreen({ deviceId, navigation, route }: DeviceTabProps<"Trends">) {
  const deviceQuery = useDevice(deviceId);
  const [selection, updateSelection] = useTrendSelection(route.params ?? {}, () => navigation.replaceParams({}));
  const device = deviceQuery.data;
  const channels = listRecordedChannels(device?.channels ?? []);
  const channel = channels.find(({ id }) => id === selection.channelId) ?? channels[0];

  if (!device || !channel) {
    return (
      <ScrollContainer>
        <QueryPlaceholder query={deviceQuery} errorTitle="Couldn’t load this device" />
      </ScrollContainer>
    );
  }
  return <ChannelTrend device={device} channel={channel} selection={selection} onChange={updateSelection} />;
}
