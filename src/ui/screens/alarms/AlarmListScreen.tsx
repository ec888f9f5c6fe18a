import { useMemo } from "react";

import { type AlarmListItem, buildAlarmListItems } from "../../../app/alarms/alarmListItems";
import { useAlarmPages } from "../../../app/alarms/alarmQueries";
import { getErrorMessage } from "../../../app/errors/errorMessages";
import { useIsFresh } from "../../../app/live/useConnection";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { useNextPageRequest } from "../../../app/query/useNextPageRequest";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import { ErrorMessage } from "../../components/ErrorMessage";
import { ListGroup } from "../../components/ListGroup";
import { ListGroupItem } from "../../components/ListGroupItem";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { SkeletonList } from "../../components/SkeletonList";
import { StableList } from "../../components/StableList";
import { NextPageFooter } from "../NextPageFooter";
import { NotificationPermissionBanner } from "../NotificationPermissionBanner";
import { StaleDataBanner } from "../StaleDataBanner";
import { ActiveAlarmCard } from "./ActiveAlarmCard";
import { PastAlarmRow } from "./PastAlarmRow";

export function AlarmListScreen() {
  const activeQuery = useAlarmPages("active");
  const pastQuery = useAlarmPages("past");
  const requestActivePage = useNextPageRequest(activeQuery);
  const requestPastPage = useNextPageRequest(pastQuery);
  const isFresh = useIsFresh(activeQuery);
  const isOffline = useIsOffline();
  const now = useCurrentTime();
  const activePages = activeQuery.data?.pages;
  const pastPages = pastQuery.data?.pages;
  const items = useMemo(
    () => (activePages ? buildAlarmListItems(activePages, pastPages) : []),
    [activePages, pastPages],
  );
  // After a tap on a notification, the cache predates the alarm, so it must not say that there is none.
  const isChecking = !isFresh && !isOffline && !activeQuery.isError;

  const refetchAlarms = () => Promise.all([activeQuery.refetch(), pastQuery.refetch()]);

  function renderItem(item: AlarmListItem) {
    switch (item.type) {
      case "header":
        return <SectionHeader title={item.title} />;
      case "noActiveAlarms":
        return isChecking ? (
          <SkeletonList count={1} label="Checking for alarms" />
        ) : (
          <NoActiveAlarmsRow isFresh={isFresh} />
        );
      case "active":
        return <ActiveAlarmCard alarm={item.alarm} now={now} />;
      case "past":
        return (
          <ListGroupItem isFirst={!item.continuesGroup} isLast={item.isLast}>
            <PastAlarmRow alarm={item.alarm} now={now} />
          </ListGroupItem>
        );
    }
  }

  function renderFooter() {
    const unloadedQuery = [activeQuery, pastQuery].find(({ data }) => !data);
    if (unloadedQuery?.error) {
      const title = activePages ? "Couldn’t load past alarms" : "Couldn’t load alarms";
      return <ErrorMessage title={title} message={getErrorMessage(unloadedQuery.error)} onRetry={refetchAlarms} />;
    }
    if (unloadedQuery || (isChecking && items.length === 0)) return <SkeletonList label="Loading alarms" />;
    if (items.length > 0) return <NextPageFooter query={activeQuery.hasNextPage ? activeQuery : pastQuery} />;
    return (
      <EmptyListMessage
        icon="notifications"
        title="No alarms"
        message="Alarms from all your devices appear here. Open a device’s Rules tab to choose what raises one."
      />
    );
  }

  return (
    <StableList
      label="Alarm list"
      items={items}
      renderItem={renderItem}
      header={
        <>
          <StaleDataBanner query={pastQuery.isRefetchError && !activeQuery.isError ? pastQuery : activeQuery} />
          <NotificationPermissionBanner />
        </>
      }
      footer={renderFooter()}
      onRefresh={refetchAlarms}
      onEndReached={activeQuery.hasNextPage ? requestActivePage : requestPastPage}
    />
  );
}

function NoActiveAlarmsRow({ isFresh }: { readonly isFresh: boolean }) {
  return (
    <ListGroup>
      <ListRow
        icon="check_circle"
        iconTone={isFresh ? "success" : "secondary"}
        title={isFresh ? "No active alarms" : "None at the last update"}
      />
    </ListGroup>
  );
}
