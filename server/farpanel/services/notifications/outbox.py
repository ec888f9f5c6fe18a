"""Writes notifications in the caller's transaction, with a number of statements that does not depend on their count."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Literal, NamedTuple
from uuid import UUID

from sqlalchemy import insert

from farpanel.domain.alarm_text import AlarmText, format_alarm, format_alarm_email
from farpanel.domain.enums import NotificationMedium
from farpanel.models import Alarm, Notification, PushToken
from farpanel.services.context import ServiceContext
from farpanel.services.notifications.alarm_facts import load_alarm_facts
from farpanel.services.notifications.recipients import Recipient, load_alarm_recipients, load_user_recipients

_ALARM_FORMATTERS = {NotificationMedium.PUSH: format_alarm, NotificationMedium.EMAIL: format_alarm_email}


class OutgoingMessage(NamedTuple):
    recipient: Recipient
    title: str
    body: str
    data: Mapping[str, str]
    alarm_id: UUID | None = None


def enqueue_alarm_notifications(context: ServiceContext, alarms: Sequence[Alarm]) -> None:
    """Notify every member of new `alarms`, whose rows are already written."""
    if not alarms:
        return
    recipients = load_alarm_recipients(context.session, {alarm.device_id for alarm in alarms})
    facts = load_alarm_facts(context.session, alarms)
    messages = [
        create_alarm_message(alarm, recipient, _ALARM_FORMATTERS[recipient.medium](facts[alarm.id]))
        for alarm in alarms
        for recipient in recipients.get(alarm.device_id, ())
    ]
    enqueue_messages(context, messages)


def enqueue_notice(context: ServiceContext, user_ids: Iterable[UUID], title: str, body: str) -> None:
    """Notify each phone and each verified e-mail address of the users."""
    recipients = load_user_recipients(context.session, user_ids)
    enqueue_messages(context, [OutgoingMessage(recipient, title, body, {"type": "notice"}) for recipient in recipients])


def enqueue_pushes(
    context: ServiceContext,
    push_tokens: Iterable[PushToken],
    title: str,
    body: str,
    push_type: Literal["notice", "test"],
) -> None:
    """These pushes belong to no account, so they are delivered even if their tokens are deleted first."""
    recipients = [Recipient(push_token.token, push_token.platform) for push_token in push_tokens]
    enqueue_messages(
        context, [OutgoingMessage(recipient, title, body, {"type": push_type}) for recipient in recipients]
    )


def enqueue_email(context: ServiceContext, address: str, subject: str, body: str) -> None:
    enqueue_messages(context, [OutgoingMessage(Recipient(address), subject, body, {})])


def create_alarm_message(alarm: Alarm, recipient: Recipient, text: AlarmText) -> OutgoingMessage:
    data = {"type": "alarm", "deviceId": str(alarm.device_id), "alarmId": str(alarm.id)}
    return OutgoingMessage(recipient, text.title, text.body, data, alarm.id)


def enqueue_messages(context: ServiceContext, messages: Sequence[OutgoingMessage], *, is_repeat: bool = False) -> None:
    if not messages:
        return
    now = context.get_now()
    rows = [
        {
            "user_id": message.recipient.user_id,
            "alarm_id": message.alarm_id,
            "is_repeat": is_repeat,
            "medium": message.recipient.medium,
            "recipient": message.recipient.address,
            "platform": message.recipient.platform,
            "title": message.title,
            "body": message.body,
            "data": message.data,
            "created_at": now,
            "next_attempt_at": now,
        }
        for message in messages
    ]
    # Without `render_nulls`, each change in the set of null columns starts another statement.
    context.session.execute(insert(Notification).execution_options(render_nulls=True), rows)
