import { useState } from "react";

import { useAlarmRules } from "../../../app/alarmRules/alarmRuleQueries";
import { getReadOnlyMessage } from "../../../app/alarmRules/alarmRuleTexts";
import { useDevice } from "../../../app/devices/deviceQueries";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import type { RootScreenProps } from "../../navigation/routes";
import { PlaceholderLayout } from "../PlaceholderLayout";
import { QueryPlaceholder } from "../QueryPlaceholder";
import { AlarmRuleEditor } from "./AlarmRuleEditor";

export function AlarmRuleEditScreen({ navigation, route }: RootScreenProps<"AlarmRuleEdit">) {
  const { deviceId, ruleId } = route.params;
  const deviceQuery = useDevice(deviceId);
  const rulesQuery = useAlarmRules(deviceId);
  const currentRule = rulesQuery.data?.find(({ id }) => id === ruleId);
  // A deleted rule leaves the cache while its editor is still on screen.
  const [rule, setRule] = useState(currentRule);
  if (currentRule && currentRule !== rule) setRule(currentRule);

  const title = ruleId ? "Edit rule" : "Add rule";
  const device = deviceQuery.data;
  const channelId = rule?.channelId ?? route.params.channelId;
  const channel = device?.channels.find(({ id, kind }) => (channelId ? id === channelId : kind === "temp"));
  if (device?.role === "owner" && channel && (rule || !ruleId)) {
    return <AlarmRuleEditor title={title} device={device} initialChannel={channel} rule={rule} />;
  }

  function renderPlaceholder() {
    const action = { label: "Go back", onPress: navigation.goBack };
    if (device && device.role !== "owner") {
      return (
        <EmptyListMessage
          icon="lock"
          title="Rules are read-only"
          message={getReadOnlyMessage(device)}
          action={action}
        />
      );
    }
    const unsettledQuery = [deviceQuery, rulesQuery].find(({ isSuccess, isFetching }) => !isSuccess || isFetching);
    if (unsettledQuery) return <QueryPlaceholder query={unsettledQuery} errorTitle="Couldn’t load the rules" />;
    return (
      <EmptyListMessage
        icon="notifications_off"
        title="This rule was deleted"
        message="History shows who deleted it."
        action={action}
      />
    );
  }

  return (
    <PlaceholderLayout title={title} subtitle={device?.name}>
      {renderPlaceholder()}
    </PlaceholderLayout>
  );
}
