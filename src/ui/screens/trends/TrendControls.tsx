import { TREND_RANGES, type TrendRangeId } from "../../../app/trends/trendWindows";
import { listRecordedChannels } from "../../../app/trends/useTrend";
import type { TrendSelection, UpdateTrendSelection } from "../../../app/trends/useTrendSelection";
import type { Channel, Device } from "../../../protocol/api/types";
import { ChoiceChips } from "../../components/ChoiceChips";
import { SelectField } from "../../components/SelectField";

const RANGE_OPTIONS = Object.entries(TREND_RANGES).map(([id, { label }]) => ({ value: id as TrendRangeId, label }));

export interface TrendControlsProps {
  readonly device: Device;
  readonly channel: Channel;
  readonly selection: TrendSelection;
  readonly onChange: UpdateTrendSelection;
}

export function TrendControls({ device, channel, selection, onChange }: TrendControlsProps) {
  // A new range is centered on the inspected interval, which lets the user zoom in on an excursion.
  const centerTime = selection.inspectedTime ?? selection.period.centerTime;
  return (
    <>
      <SelectField
        label="Channel"
        hideLabel
        options={listRecordedChannels(device.channels).map(({ id, name }) => ({ value: id, label: name }))}
        value={channel.id}
        onChange={(channelId) => onChange({ channelId })}
      />
      <ChoiceChips
        label="Range"
        hideLabel
        options={RANGE_OPTIONS}
        value={selection.period.rangeId}
        onChange={(rangeId) => onChange({ period: { rangeId, centerTime } })}
      />
    </>
  );
}
