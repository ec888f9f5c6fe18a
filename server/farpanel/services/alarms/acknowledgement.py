from uuid import UUID

from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Alarm, User
from farpanel.services.alarms.listing import AlarmDetails, load_alarm_details
from farpanel.services.context import ServiceContext
from farpanel.services.errors import ErrorCode, ServiceError
from farpanel.services.history.recording import record_history_entry
from farpanel.services.live_events import LiveTopic, publish_live_event
from farpanel.services.permissions import Permission, get_permitted_resource


def acknowledge_alarm(context: ServiceContext, user: User, alarm_id: UUID) -> AlarmDetails:
    """The first acknowledgement stands. A later one changes nothing and returns the first."""
    alarm = _lock_alarm(context, user, alarm_id)
    if alarm.ack_at is None:
        alarm.ack_at = context.get_now()
        alarm.ack_by = user.id
        alarm.next_repeat_at = None
        _record_change(context, user, alarm, HistoryEntryType.ALARM_ACKNOWLEDGED)
    return _commit_alarm(context, alarm)


def save_alarm_note(context: ServiceContext, user: User, alarm_id: UUID, note: str | None) -> AlarmDetails:
    alarm = _lock_alarm(context, user, alarm_id)
    if alarm.ack_at is None:
        raise ServiceError(ErrorCode.ALARM_NOT_ACKNOWLEDGED, f"alarm {alarm_id} must be acknowledged to take a note")
    if alarm.note != note:
        alarm.note = note
        _record_change(context, user, alarm, HistoryEntryType.ALARM_NOTE_SAVED)
    return _commit_alarm(context, alarm)


def _lock_alarm(context: ServiceContext, user: User, alarm_id: UUID) -> Alarm:
    _, alarm = get_permitted_resource(context.session, user, Alarm, alarm_id, Permission.ACKNOWLEDGE_ALARMS, lock=True)
    return alarm


def _record_change(context: ServiceContext, user: User, alarm: Alarm, entry_type: HistoryEntryType) -> None:
    details = HistoryDetails(
        alarm_kind=alarm.kind, condition=alarm.condition, threshold=alarm.threshold, unit=alarm.unit, note=alarm.note
    )
    record_history_entry(
        context, alarm.device_id, entry_type, user_id=user.id, channel_id=alarm.channel_id, details=details
    )
    publish_live_event(context.session, LiveTopic.ALARMS, alarm.device_id)


def _commit_alarm(context: ServiceContext, alarm: Alarm) -> AlarmDetails:
    # The details are read first, while the lock still keeps the device from being deleted.
    [details] = load_alarm_details(context.session, [alarm])
    context.session.commit()
    return details
