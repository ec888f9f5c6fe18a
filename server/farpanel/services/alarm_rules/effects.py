"""What a change to a rule does to alarms and History. The caller holds the device's lock and commits."""

from uuid import UUID

from sqlalchemy import exists, select

from farpanel.domain.enums import AlarmClearReason
from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import AlarmRule, Channel, Device, User
from farpanel.services.context import ServiceContext
from farpanel.services.history.recording import record_history_entry
from farpanel.services.live_events import LiveTopic, publish_live_event
from farpanel.services.monitoring.alarm_recorder import AlarmRecorder
from farpanel.services.monitoring.persistence import monitor_devices


def evaluate_device(context: ServiceContext, device: Device) -> None:
    """Evaluate new and changed rules against the current values, with their holds counted from now."""
    with monitor_devices(context, [device]) as (monitor,):
        monitor.apply_current_values()
        monitor.raise_due_alarms()


def end_rule_alarms(
    context: ServiceContext, rule: AlarmRule, channel_id: UUID, reason: AlarmClearReason, user: User
) -> None:
    """End the hold or alarm of a changed `rule`, and the sensor fault of `channel_id` if no enabled rule is left."""
    session, now = context.session, context.get_now()
    rule.clear_hold()
    recorder = AlarmRecorder(context, [rule.device_id])
    recorder.clear_alarm(rule.id, now, reason, user.id)
    if not session.scalar(select(exists().where(AlarmRule.channel_id == channel_id, AlarmRule.enabled))):
        session.get_one(Channel, channel_id, populate_existing=True).fault_timer = None
        recorder.clear_alarm(channel_id, now, reason, user.id)


def remove_rule(context: ServiceContext, rule: AlarmRule, user: User) -> None:
    record_rule_entry(context, rule, HistoryEntryType.RULE_DELETED, user)
    # `end_rule_alarms` needs the rule's row, and clears a sensor fault only if the channel has no enabled rule.
    rule.enabled = False
    end_rule_alarms(context, rule, rule.channel_id, AlarmClearReason.RULE_DELETED, user)
    context.session.delete(rule)


def record_rule_entry(
    context: ServiceContext, rule: AlarmRule, entry_type: HistoryEntryType, user: User | None
) -> None:
    details = HistoryDetails(
        condition=rule.condition,
        threshold=rule.threshold,
        unit=context.session.get_one(Channel, rule.channel_id).unit,
        shelved_until=rule.shelved_until if entry_type is HistoryEntryType.RULE_SHELVED else None,
    )
    user_id = user.id if user else None
    record_history_entry(
        context, rule.device_id, entry_type, user_id=user_id, channel_id=rule.channel_id, details=details
    )
    publish_live_event(context.session, LiveTopic.ALARM_RULES, rule.device_id)
