"""Writes the raising and clearing of alarms, with their History entries."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from farpanel.domain.alarms import BUILT_IN_REPEAT_MINUTES
from farpanel.domain.enums import AlarmClearReason, AlarmKind
from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Alarm, AlarmRule
from farpanel.services.alarms.history_entries import record_alarm_change
from farpanel.services.context import ServiceContext
from farpanel.services.id_arrays import ANY_DEVICE_ID
from farpanel.services.live_events import LiveTopic, publish_live_event

_ACTIVE_ALARMS = (
    select(Alarm)
    .where(Alarm.device_id == ANY_DEVICE_ID, Alarm.cleared_at.is_(None))
    .execution_options(populate_existing=True)
)


class AlarmRecorder:
    """Holds the active alarms of locked devices by source: a rule, an unreadable channel or an offline device."""

    def __init__(self, context: ServiceContext, device_ids: Collection[UUID]) -> None:
        alarms = context.session.scalars(_ACTIVE_ALARMS, {"device_ids": list(device_ids)})
        self._context = context
        self._active_alarms = {_get_source_id(alarm): alarm for alarm in alarms}
        self.raised_alarms: list[Alarm] = []

    def get_active_alarm(self, source_id: UUID) -> Alarm | None:
        return self._active_alarms.get(source_id)

    def raise_alarm(self, alarm: Alarm) -> None:
        if alarm.repeat_min:
            alarm.next_repeat_at = self._context.get_now() + timedelta(minutes=alarm.repeat_min)
        self._context.session.add(alarm)
        self._active_alarms[_get_source_id(alarm)] = alarm
        self.raised_alarms.append(alarm)
        details = HistoryDetails(value=alarm.trigger_value)
        record_alarm_change(self._context, alarm, HistoryEntryType.ALARM_RAISED, details, created_at=alarm.started_at)

    def update_peak_value(self, alarm: Alarm, peak_value: float) -> None:
        alarm.peak_value = peak_value
        publish_live_event(self._context.session, LiveTopic.ALARMS, alarm.device_id)

    def clear_alarm(
        self,
        source_id: UUID,
        cleared_at: datetime,
        reason: AlarmClearReason = AlarmClearReason.NORMAL,
        user_id: UUID | None = None,
    ) -> None:
        """Clear the active alarm of `source_id`, if it has one."""
        alarm = self._active_alarms.pop(source_id, None)
        if alarm is None:
            return
        alarm.cleared_at = max(cleared_at, alarm.started_at)
        alarm.clear_reason = reason
        alarm.cleared_by = user_id
        alarm.next_repeat_at = None
        duration_sec = round((alarm.cleared_at - alarm.started_at).total_seconds())
        details = HistoryDetails(value=alarm.peak_value, clear_reason=reason, duration_sec=duration_sec)
        record_alarm_change(
            self._context, alarm, HistoryEntryType.ALARM_CLEARED, details, user_id=user_id, created_at=alarm.cleared_at
        )


def create_rule_alarm(rule: AlarmRule, unit: str, started_at: datetime) -> Alarm:
    return Alarm(
        kind=AlarmKind.RULE,
        device_id=rule.device_id,
        channel_id=rule.channel_id,
        rule_id=rule.id,
        condition=rule.condition,
        threshold=rule.threshold,
        unit=unit,
        hold_sec=rule.hold_sec,
        repeat_min=rule.repeat_min,
        started_at=started_at,
    )


def create_built_in_alarm(
    kind: AlarmKind, device_id: UUID, channel_id: UUID | None, started_at: datetime, delay: timedelta
) -> Alarm:
    return Alarm(
        kind=kind,
        device_id=device_id,
        channel_id=channel_id,
        hold_sec=round(delay.total_seconds()),
        repeat_min=BUILT_IN_REPEAT_MINUTES,
        started_at=started_at,
    )


def _get_source_id(alarm: Alarm) -> UUID:
    return alarm.rule_id or alarm.channel_id or alarm.device_id
