import { useNavigation } from "@react-navigation/native";

import { useAlarmRules } from "../../../app/alarmRules/alarmRuleQueries";
import { getReadOnlyMessage } from "../../../app/alarmRules/alarmRuleTexts";
import { isRuleLimitReached, MAX_RULE_COUNT } from "../../../app/alarmRules/ruleFormValues";
import { useDeviceActiveAlarms } from "../../../app/alarms/useDeviceActiveAlarms";
import { useDevice } from "../../../app/devices/deviceQueries";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import type { AlarmRule } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import { LayoutShiftGuard } from "../../components/LayoutShiftGuard";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { RaisedButton } from "../../components/RaisedButton";
import { ScrollContainer } from "../../components/ScrollContainer";
import { SectionHeader } from "../../components/SectionHeader";
import { ThemedText } from "../../components/ThemedText";
import { QueryPlaceholder } from "../../editors/QueryPlaceholder";
import type { DeviceTabProps, RootNavigation } from "../../navigation/routes";
import { NotificationPermissionBanner } from "../NotificationPermissionBanner";
import { StaleDataBanner } from "../StaleDataBanner";
import { AlarmRuleRow } from "./AlarmRuleRow";

export function AlarmRuleListScreen({ deviceId }: Pick<DeviceTabProps<"Rules">, "deviceId">) {
  const navigation = useNavigation<RootNavigation>();
  const deviceQuery = useDevice(deviceId);
  const rulesQuery = useAlarmRules(deviceId);
  const alarmsQuery = useDeviceActiveAlarms(deviceId);
  const isOffline = useIsOffline();
  const now = useCurrentTime();
  const device = deviceQuery.data;
  const rules = rulesQuery.data;

  if (!device || !rules) {
    return (
      <ScrollContainer>
        <QueryPlaceholder query={rules ? deviceQuery : rulesQuery} errorTitle="Couldn’t load the rules" />
      </ScrollContainer>
    );
  }

  const canEdit = device.role === "owner";
  const isFull = isRuleLimitReached(rules);
  const addAction = {
    label: "Add rule",
    icon: "add",
    disabled: isOffline || isFull,
    onPress: () => navigation.navigate("AlarmRuleEdit", { deviceId }),
  } as const;

  const renderRule = (rule: AlarmRule) => {
    const channel = device.channels.find(({ id }) => id === rule.channelId);
    const inAlarm = alarmsQuery.data?.some(({ ruleId }) => ruleId === rule.id) ?? false;
    return (
      channel && (
        <AlarmRuleRow key={rule.id} rule={rule} channel={channel} inAlarm={inAlarm} canEdit={canEdit} now={now} />
      )
    );
  };

  return (
    <ScrollContainer onRefresh={() => Promise.all([rulesQuery.refetch(), alarmsQuery.refetch()])}>
      <StaleDataBanner query={rulesQuery} />
      {!device.isShared && <NotificationPermissionBanner />}
      {!canEdit && <Banner icon="lock" message={getReadOnlyMessage(device)} />}
      {rules.length === 0 ? (
        <EmptyListMessage
          icon="add_alert"
          title="No rules yet"
          message="A rule raises an alarm when, for example, a room gets too warm or a door stays open."
          action={canEdit ? addAction : undefined}
        />
      ) : (
        <>
          <LayoutShiftGuard>
            <ListGroup>{rules.map(renderRule)}</ListGroup>
          </LayoutShiftGuard>
          {canEdit && <RaisedButton {...addAction} />}
          <ThemedText variant="caption" tone="secondary" align="center">
            {rules.length} of {MAX_RULE_COUNT} rules{isFull && canEdit && ". Delete one to add another."}
          </ThemedText>
        </>
      )}
      <SectionHeader title="Always on" />
      <ListGroup>
        <ListRow icon="cloud_off" title="Device offline" subtitle="After 5 min without contact" />
        <ListRow icon="help" title="Sensor fault" subtitle="When a sensor with a rule stops reading" />
      </ListGroup>
    </ScrollContainer>
  );
}
