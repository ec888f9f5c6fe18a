import { StyleSheet } from "react-native";

import { listChannelsByKind } from "../../../app/channels/listChannelsByKind";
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

interface TileGroupProps extends ChannelGroupProps {
  readonly kinds: readonly Exclude<ChannelKind, "dac" | "ir">[];
  readonly tileSize?: keyof typeof GRID_LAYOUTS;
  readonly barsByChannelId?: BarsByChannelId;
}

const GRID_LAYOUTS = {
  narrow: { maxColumnCount: 3, minTileWidth: 88 },
  wide: { maxColumnCount: 2, minTileWidth: 140 },
};

export function TileGroup({ channels, availability, kinds, tileSize = "wide", barsByChannelId }: TileGroupProps) {
  const tileChannels = listChannelsByKind(channels, kinds);

  function renderTile(channel: Channel) {
    const tileProps = { channel, availability };
    if (channel.kind === "relay") return <RelayTile key={channel.id} {...tileProps} />;
    if (channel.kind === "voltIn") return <VoltageInputTile key={channel.id} {...tileProps} />;
    return <MeasurementTile key={channel.id} {...tileProps} bars={barsByChannelId?.[channel.id]} />;
  }

  return (
    <>
      <TileGrid {...GRID_LAYOUTS[tileSize]}>{tileChannels.map(renderTile)}</TileGrid>
      {listChannelsByKind(tileChannels, ["relay"]).map((channel) => (
        <CommandFailureNote key={channel.id} channel={channel} />
      ))}
    </>
  );
}

export function AnalogOutputGroup({ channels, availability }: ChannelGroupProps) {
  const outputs = listChannelsByKind(channels, ["dac"]);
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
  return listChannelsByKind(channels, ["ir"]).map((channel) => (
    <IrEntryCard key={channel.id} channel={channel} {...cardProps} />
  ));
}

const styles = StyleSheet.create({
  analogOutputs: { gap: SPACING.tiny, paddingTop: SPACING.small, paddingBottom: SPACING.tiny },
});
