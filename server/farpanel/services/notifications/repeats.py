"""Repeats the push of an alarm until it is acknowledged or cleared."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from farpanel.domain.alarm_text import format_alarm_repeat
from farpanel.domain.enums import NotificationMedium
from farpanel.models import Alarm, Channel, Device, Notification
from farpanel.services.channel_values import get_channel_value
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import lock_devices
from farpanel.services.notifications.alarm_facts import load_alarm_facts
from farpanel.services.notifications.outbox import create_alarm_message, enqueue_messages
from farpanel.services.notifications.recipients import load_alarm_recipients

# Bounds how long one run holds device locks.
MAX_DEVICES_PER_RUN = 200


def enqueue_due_repeats(context: ServiceContext) -> None:
    session, now = context.session, context.get_now()
    is_due = Alarm.next_repeat_at <= now
    device_ids = session.scalars(
        select(Alarm.device_id).where(is_due).order_by(Alarm.next_repeat_at).limit(MAX_DEVICES_PER_RUN)
    ).all()
    if not device_ids:
        return
    devices = {device.id: device for device in lock_devices(session, device_ids)}
    alarms = session.scalars(select(Alarm).where(is_due, Alarm.device_id.in_(device_ids))).all()
    for alarm in alarms:
        is_repeating = alarm.ack_at is None and alarm.cleared_at is None and alarm.repeat_min > 0
        alarm.next_repeat_at = now + timedelta(minutes=alarm.repeat_min) if is_repeating else None
    _enqueue_repeats(context, devices, [alarm for alarm in alarms if alarm.next_repeat_at is not None])
    session.commit()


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
