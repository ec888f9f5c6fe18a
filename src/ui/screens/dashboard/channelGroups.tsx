import { StyleSheet } from "react-native";

import type { Availability } from "../../../app/dashboard/availability";
import type { BarsByChannelId } from "../../../app/trends/sparklineQueries";
import type { Channel, ChannelKind } from "../../../protocol/api/types";
import { Card } from "../../components/Card";
import { TileGrid } from "../../components/TileGrid";
import { SPACING } from "../../theme/metrics";
import { AnalogOutputControl } from "./tiles/AnalogOutputControl";
import { CommandFailureNote } from "./tiles/CommandFailureNote";
import { IrEntryCard } from "./tiles/IrEntryCard";
import { MeasurementTile } from "./tiles/MeasurementTile";
import { RelayTile } from "./tiles/RelayTile";
import { VoltageInputTile } from "./tiles/VoltageInputTile";

/** Each group renders the channels of its own kinds, and nothing if there are none. */
interface ChannelGroupProps {
  readonly channels: readonly Channel[];
  readonly availability: Availability;
}

export const INPUT_KINDS: readonly ChannelKind[] = ["voltIn", "adc"];
export const SENSOR_KINDS: readonly ChannelKind[] = ["temp", "hum", "ct"];

export function RelayGroup({ channels, availability }: ChannelGroupProps) {
  const relays = selectChannels(channels, ["relay"]);
  return (
    <>
      <TileGrid maxColumnCount={3} minTileWidth={88}>
        {relays.map((channel) => (
          <RelayTile key={channel.id} channel={channel} availability={availability} />
        ))}
      </TileGrid>
      {relays.map((channel) => (
        <CommandFailureNote key={channel.id} channel={channel} />
      ))}
    </>
  );
}

export function AnalogOutputGroup({ channels, availability }: ChannelGroupProps) {
  const outputs = selectChannels(channels, ["dac"]);
  if (outputs.length === 0) return null;
  return (
    <Card style={styles.analogOutputs}>
      {outputs.map((channel) => (
        <AnalogOutputControl key={channel.id} channel={channel} availability={availability} />
      ))}
    </Card>
  );
}

export function IrEntryGroup({ channels, ...cardProps }: ChannelGroupProps & { readonly canLearnCodes: boolean }) {
  return selectChannels(channels, ["ir"]).map((channel) => (
    <IrEntryCard key={channel.id} channel={channel} {...cardProps} />
  ));
}

interface InputGroupProps extends ChannelGroupProps {
  readonly kinds: readonly ChannelKind[];
  readonly barsByChannelId: BarsByChannelId | undefined;
}

export function InputGroup({ channels, availability, kinds, barsByChannelId }: InputGroupProps) {
  return (
    <TileGrid maxColumnCount={2} minTileWidth={140}>
      {selectChannels(channels, kinds).map((channel) =>
        channel.kind === "voltIn" ? (
          <VoltageInputTile key={channel.id} channel={channel} availability={availability} />
        ) : (
          <MeasurementTile
            key={channel.id}
            channel={channel}
            availability={availability}
            bars={barsByChannelId?.[channel.id]}
          />
        ),
      )}
    </TileGrid>
  );
}

/** In the order of `kinds`. */
function selectChannels(channels: readonly Channel[], kinds: readonly ChannelKind[]): Channel[] {
  return kinds.flatMap((kind) => channels.filter((channel) => channel.kind === kind));
}

const styles = StyleSheet.create({
  analogOutputs: { gap: SPACING.tiny, paddingTop: SPACING.small, paddingBottom: SPACING.tiny },
});
