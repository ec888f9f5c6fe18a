import { memo } from "react";

import { useApplyLocalTexts } from "../../../app/devices/useApplyLocalTexts";
import { attachUnits } from "../../../app/format/attachUnits";
import { formatTime } from "../../../app/format/times";
import { formatEntryTexts } from "../../../app/history/entryTexts";
import type { HistoryEntry } from "../../../protocol/api/types";
import { ListRow } from "../../components/ListRow";
import { Subtitle } from "../../components/Subtitle";
import { useIsLargeText } from "../../theme/useIsLargeText";
import { getEntryIcon } from "./entryIcons";

interface HistoryRowProps {
  readonly entry: HistoryEntry;
  readonly currentUserId: string;
}

export const HistoryRow = memo(function HistoryRow({ entry, currentUserId }: HistoryRowProps) {
  const applyLocalTexts = useApplyLocalTexts();
  const isLargeText = useIsLargeText();
  const channel = entry.channel && applyLocalTexts(entry.channel);
  const { title, subtitle } = formatEntryTexts({ ...entry, channel }, currentUserId);
  const [icon, iconTone] = getEntryIcon(entry);
  const time = formatTime(entry.createdAt);
  return (
    <ListRow
      icon={icon}
      iconTone={iconTone}
      title={attachUnits(title)}
      subtitle={attachUnits(subtitle) || undefined}
      // With large text, the row moves a string below its subtitle.
      value={isLargeText ? time : <Subtitle>{time}</Subtitle>}
    />
  );
});
