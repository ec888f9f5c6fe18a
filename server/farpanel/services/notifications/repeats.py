"""Repeats the push of an alarm until it is acknowledged or cleared."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from farpanel.domain.alarm_text import format_alarm_repeat
from farpanel.domain.enums import NotificationMedium
from farpanel.models import Alarm, Channel, Device, Notification
from farpanel.services.channel_values import get_channel_value
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import update_due_devices
from farpanel.services.notifications.alarm_facts import load_alarm_facts
from farpanel.services.notifications.outbox import create_alarm_message, enqueue_messages
from farpanel.services.notifications.recipients import load_alarm_recipients


def enqueue_due_repeats(context: ServiceContext) -> None:
    statement = select(Alarm.device_id).where(Alarm.next_repeat_at <= context.get_now())
    update_due_devices(context, statement, partial(_repeat_due_alarms, context))


def _repeat_due_alarms(context: ServiceContext, devices: Sequence[Device]) -> None:
    now = context.get_now()
    devices_by_id = {device.id: device for device in devices}
    statement = select(Alarm).where(Alarm.next_repeat_at <= now, Alarm.device_id.in_(devices_by_id))
    alarms = context.session.scalars(statement).all()
    for alarm in alarms:
        is_repeating = alarm.ack_at is None and alarm.cleared_at is None and alarm.repeat_min > 0
        alarm.next_repeat_at = now + timedelta(minutes=alarm.repeat_min) if is_repeating else None
    _enqueue_repeats(context, devices_by_id, [alarm for alarm in alarms if alarm.next_repeat_at is not None])


def _enqueue_repeats(context: ServiceContext, devices: Mapping[UUID, Device], alarms: Sequence[Alarm]) -> None:
    session = context.session
    alarm_ids = [alarm.id for alarm in alarms]
    # A repeat replaces the earlier ones, so that a gateway outage does not end in a burst of old repeats.
    session.execute(delete(Notification).where(Notification.alarm_id.in_(alarm_ids), Notification.is_repeat))
    recipients = load_alarm_recipients(session, devices.keys())
    facts = load_alarm_facts(session, alarms)
    values = _load_current_values(session, devices, alarm_ids)
    messages = []
    for alarm in alarms:
        text = format_alarm_repeat(replace(facts[alarm.id], value=values.get(alarm.id)), context.get_now())
        messages += [
            create_alarm_message(alarm, recipient, text)
            for recipient in recipients.get(alarm.device_id, ())
            if recipient.medium is NotificationMedium.PUSH
        ]
    enqueue_messages(context, messages, is_repeat=True)


def _load_current_values(
    session: Session, devices: Mapping[UUID, Device], alarm_ids: Sequence[UUID]
) -> dict[UUID, float | None]:
    statement = select(Alarm.id, Channel).join(Channel, Channel.id == Alarm.channel_id).where(Alarm.id.in_(alarm_ids))
    return {
        alarm_id: get_channel_value(devices[channel.device_id], channel)
        for alarm_id, channel in session.execute(statement)
    }
