from uuid import UUID

from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Alarm, User
from farpanel.services.alarms.history_entries import record_alarm_change
from farpanel.services.alarms.listing import AlarmDetails, load_alarm_details
from farpanel.services.context import ServiceContext
from farpanel.services.errors import ErrorCode, ServiceError
from farpanel.services.permissions import Permission, get_permitted_resource


def acknowledge_alarm(context: ServiceContext, user: User, alarm_id: UUID) -> AlarmDetails:
    """Idempotent: a later call leaves `ack_at` and `ack_by` unchanged."""
    alarm = _lock_alarm(context, user, alarm_id)
    if alarm.ack_at is None:
        alarm.ack_at = context.get_now()
        alarm.ack_by = user.id
        alarm.next_repeat_at = None
        record_alarm_change(context, alarm, HistoryEntryType.ALARM_ACKNOWLEDGED, HistoryDetails(), user_id=user.id)
    return _commit_alarm(context, alarm)


def save_alarm_note(context: ServiceContext, user: User, alarm_id: UUID, note: str | None) -> AlarmDetails:
    alarm = _lock_alarm(context, user, alarm_id)
    if alarm.ack_at is None:
        raise ServiceError(ErrorCode.ALARM_NOT_ACKNOWLEDGED, f"alarm {alarm_id} must be acknowledged to take a note")
    if alarm.note != note:
        alarm.note = note
        details = HistoryDetails(note=note)
        record_alarm_change(context, alarm, HistoryEntryType.ALARM_NOTE_SAVED, details, user_id=user.id)
    return _commit_alarm(context, alarm)


def _lock_alarm(context: ServiceContext, user: User, alarm_id: UUID) -> Alarm:
    _, alarm = get_permitted_resource(context.session, user, Alarm, alarm_id, Permission.ACKNOWLEDGE_ALARMS, lock=True)
    return alarm


def _commit_alarm(context: ServiceContext, alarm: Alarm) -> AlarmDetails:
    # The details are read first, while the lock still keeps the device from being deleted.
    [details] = load_alarm_details(context.session, [alarm])
    context.session.commit()
    return details
