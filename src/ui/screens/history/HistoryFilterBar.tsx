import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useDevice } from "../../../app/devices/deviceQueries";
import type { HistoryFilter } from "../../../app/history/useHistory";
import { formatDateRange } from "../../../app/time/dateRanges";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import { Chip } from "../../components/Chip";
import { DateRangeSheet } from "../../components/DateRangeSheet";
import { OptionSheet } from "../../components/OptionSheet";
import { SPACING } from "../../theme/metrics";

interface HistoryFilterBarProps {
  readonly deviceId: string;
  readonly filter: HistoryFilter;
  readonly onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilterBar({ deviceId, filter, onChange }: HistoryFilterBarProps) {
  const channels = useDevice(deviceId).data?.channels ?? [];
  const now = useCurrentTime();
  const [openSheet, setOpenSheet] = useState<keyof HistoryFilter>();
  const channelOptions = [
    { value: undefined, label: "All channels" },
    ...channels.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const channelLabel = channelOptions.find(({ value }) => value === filter.channelId)?.label ?? "Deleted channel";

  function renderChip(field: keyof HistoryFilter, fieldLabel: string, valueLabel: string) {
    return (
      <Chip
        label={valueLabel}
        aria-label={`${fieldLabel}: ${valueLabel}`}
        aria-expanded={openSheet === field}
        trailingIcon="expand_more"
        highlighted={filter[field] !== undefined}
        onPress={() => setOpenSheet(field)}
        style={styles.chip}
      />
    );
  }

  return (
    <View style={styles.bar}>
      {renderChip("channelId", "Channel", channelLabel)}
      {renderChip("dateRange", "Dates", filter.dateRange ? formatDateRange(filter.dateRange, now) : "Any date")}
      <OptionSheet
        visible={openSheet === "channelId"}
        title="Channel"
        options={channelOptions}
        value={filter.channelId}
        onChange={(channelId) => onChange({ ...filter, channelId })}
        onClose={() => setOpenSheet(undefined)}
      />
      <DateRangeSheet
        visible={openSheet === "dateRange"}
        title="Dates"
        value={filter.dateRange}
        onApply={(dateRange) => onChange({ ...filter, dateRange })}
        onClear={() => onChange({ ...filter, dateRange: undefined })}
        onClose={() => setOpenSheet(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.card,
    paddingBottom: SPACING.small,
  },
  chip: { flex: 1 },
});
