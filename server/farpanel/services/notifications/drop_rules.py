"""The conditions under which a waiting notification is no longer sent."""

from sqlalchemy import and_, exists, or_

from farpanel.domain.enums import NotificationMedium
from farpanel.models import Alarm, Membership, Notification, PushToken

_IS_REPEAT_OF_HANDLED_ALARM = and_(
    Notification.is_repeat,
    exists().where(Alarm.id == Notification.alarm_id, Alarm.ack_at.is_not(None) | Alarm.cleared_at.is_not(None)),
)

_IS_ALARM_FOR_FORMER_MEMBER = and_(
    Notification.alarm_id.is_not(None),
    ~exists().where(
        Alarm.id == Notification.alarm_id,
        Membership.device_id == Alarm.device_id,
        Membership.user_id == Notification.user_id,
    ),
)

# The phone has signed out, or another account has signed in on it.
_IS_PUSH_TO_FORMER_TOKEN = and_(
    Notification.medium == NotificationMedium.PUSH,
    Notification.user_id.is_not(None),
    ~exists().where(PushToken.token == Notification.recipient, PushToken.user_id == Notification.user_id),
)

# A phone that has signed in again must not be told that its alarms have stopped.
_IS_NOTICE_BEFORE_NEW_REGISTRATION = and_(
    Notification.user_id.is_(None),
    Notification.data["type"].as_string() == "notice",
    exists().where(PushToken.token == Notification.recipient, PushToken.registered_at > Notification.created_at),
)

IS_OBSOLETE = or_(
    _IS_REPEAT_OF_HANDLED_ALARM,
    _IS_ALARM_FOR_FORMER_MEMBER,
    _IS_PUSH_TO_FORMER_TOKEN,
    _IS_NOTICE_BEFORE_NEW_REGISTRATION,
)
