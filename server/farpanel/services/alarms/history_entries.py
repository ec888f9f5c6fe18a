from datetime import datetime
from uuid import UUID

from farpanel.domain.enums import AlarmKind
from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Alarm
from farpanel.services.context import ServiceContext
from farpanel.services.history.recording import record_history_entry
from farpanel.services.live_events import LiveTopic, publish_live_event


def record_alarm_change(
    context: ServiceContext,
    alarm: Alarm,
    entry_type: HistoryEntryType,
    details: HistoryDetails,
    *,
    user_id: UUID | None = None,
    created_at: datetime | None = None,
) -> None:
    """Add the alarm's terms to `details`, record the entry, and make live clients refetch the device's alarms."""
    details.alarm_kind = alarm.kind
    if alarm.kind is AlarmKind.RULE:
        details.condition, details.threshold, details.unit = alarm.condition, alarm.threshold, alarm.unit
    record_history_entry(
        context,
        alarm.device_id,
        entry_type,
        user_id=user_id,
        channel_id=alarm.channel_id,
        details=details,
        created_at=created_at,
    )
    publish_live_event(context.session, LiveTopic.ALARMS, alarm.device_id)
