import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { formatDay } from "../../../app/format/times";
import { groupEntriesByDay, type HistoryListItem } from "../../../app/history/historyListItems";
import { type HistoryFilter, useHistory } from "../../../app/history/useHistory";
import { useNextPageRequest } from "../../../app/query/useNextPageRequest";
import { useCurrentUser } from "../../../app/session/useCurrentUser";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import { ListGroupItem } from "../../components/ListGroupItem";
import { ScrollContainer } from "../../components/ScrollContainer";
import { SectionHeader } from "../../components/SectionHeader";
import { SkeletonList } from "../../components/SkeletonList";
import { useContentPadding } from "../../components/useContentPadding";
import { useRefreshControl } from "../../components/useRefreshControl";
import { QueryPlaceholder } from "../../editors/QueryPlaceholder";
import { SPACING } from "../../theme/metrics";
import { NextPageFooter } from "../NextPageFooter";
import { StaleDataBanner } from "../StaleDataBanner";
import { HistoryRow } from "./HistoryRow";

// A refetch keeps the number of pages, so many new entries would push the rows on screen out of the last page.
// Past this offset, new entries therefore wait until the user scrolls back.
const MAX_LIVE_SCROLL_OFFSET = 1000;
// At the top, a new row scrolls into view. Anywhere else, the visible rows keep their position.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: SPACING.small };

interface HistoryListProps {
  readonly deviceId: string;
  readonly filter: HistoryFilter;
  readonly onClearFilter: () => void;
}

export function HistoryList({ deviceId, filter, onClearFilter }: HistoryListProps) {
  const isFocused = useIsFocused();
  const [isNearTop, setIsNearTop] = useState(true);
  const query = useHistory(deviceId, filter, isFocused && isNearTop);
  const requestNextPage = useNextPageRequest(query);
  const { data, refetch } = query;
  const items = useMemo(() => groupEntriesByDay(data?.pages.flatMap((page) => page.items) ?? []), [data]);
  const currentUserId = useCurrentUser().id;
  const now = useCurrentTime();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(refetch);

  function renderItem({ item }: { readonly item: HistoryListItem }) {
    if (item.type === "day") return <SectionHeader title={formatDay(item.timestamp, now)} style={styles.dayHeader} />;
    return (
      <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <HistoryRow entry={item.entry} currentUserId={currentUserId} />
      </ListGroupItem>
    );
  }

  function renderPlaceholder() {
    if (data) return <EmptyHistoryMessage filter={filter} onClearFilter={onClearFilter} />;
    const skeleton = <SkeletonList count={7} label="Loading History" />;
    return <QueryPlaceholder query={query} errorTitle="Couldn’t load History" skeleton={skeleton} />;
  }

  if (items.length === 0) {
    return (
      <ScrollContainer onRefresh={refetch}>
        <StaleDataBanner query={query} />
        {renderPlaceholder()}
      </ScrollContainer>
    );
  }
  return (
    <FlashList
      aria-label="History entries"
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={<StaleDataBanner query={query} />}
      ListFooterComponent={<NextPageFooter query={query} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onScroll={({ nativeEvent }) => setIsNearTop(nativeEvent.contentOffset.y <= MAX_LIVE_SCROLL_OFFSET)}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      contentContainerStyle={{ ...contentPadding, paddingTop: 0 }}
    />
  );
}

function EmptyHistoryMessage({ filter, onClearFilter }: Omit<HistoryListProps, "deviceId">) {
  if (!filter.channelId && !filter.dateRange) {
    return (
      <EmptyListMessage
        icon="history"
        title="Nothing has happened yet"
        message="Commands, alarms and changes are listed here. Switch an output on the Dashboard to add the first entry."
      />
    );
  }
  return (
    <EmptyListMessage
      icon="filter_list"
      title="Nothing matches"
      message="Try another channel or other dates."
      action={{ label: "Show everything", onPress: onClearFilter }}
    />
  );
}

const styles = StyleSheet.create({
  dayHeader: { marginTop: SPACING.card, marginBottom: SPACING.small },
});
