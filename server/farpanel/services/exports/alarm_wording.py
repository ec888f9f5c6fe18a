"""The words for alarms that the alarms table and the History table share."""

from farpanel.domain.enums import AlarmClearReason, AlarmCondition, AlarmKind
from farpanel.models import Channel

CLEAR_REASON_TEXTS: dict[AlarmClearReason | None, str] = {
    AlarmClearReason.NORMAL: "Back to normal",
    AlarmClearReason.RULE_CHANGED: "Rule changed",
    AlarmClearReason.RULE_DISABLED: "Rule turned off",
    AlarmClearReason.RULE_SHELVED: "Rule paused",
    AlarmClearReason.RULE_DELETED: "Rule deleted",
}
_BUILT_IN_ALARM_TEXTS = {AlarmKind.DEVICE_OFFLINE: "Device offline", AlarmKind.SENSOR_FAULT: "Sensor fault"}


def describe_condition(kind: AlarmKind | None, condition: AlarmCondition | None, channel: Channel | None) -> str | None:
    if kind in _BUILT_IN_ALARM_TEXTS:
        return _BUILT_IN_ALARM_TEXTS[kind]
    if condition is None or channel is None:
        return None
    condition_texts = {
        AlarmCondition.ABOVE: "Above",
        AlarmCondition.BELOW: "Below",
        AlarmCondition.ON: channel.on_text,
        AlarmCondition.OFF: channel.off_text,
    }
    return condition_texts[condition]
