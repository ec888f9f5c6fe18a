"""Turns the ids of changed rows into the events that clients get."""

from collections.abc import Callable, Mapping, Sequence, Set
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from farpanel.api.schemas.base import ResponseSchema
from farpanel.api.schemas.commands import CommandResponse
from farpanel.api.schemas.live import DeviceStateEvent, InvalidateEvent, LiveResource
from farpanel.api.serializers.channels import serialize_channel_state
from farpanel.api.serializers.devices import serialize_device_status
from farpanel.models import Command
from farpanel.services.channel_values import ChannelRow
from farpanel.services.devices.snapshots import DeviceSnapshot, load_device_states
from farpanel.services.live_events import LiveTopic

_DEVICE_RESOURCES = {
    LiveTopic.DEVICE: LiveResource.DEVICE,
    LiveTopic.ALARMS: LiveResource.ALARMS,
    LiveTopic.ALARM_RULES: LiveResource.ALARM_RULES,
    LiveTopic.HISTORY: LiveResource.HISTORY,
    LiveTopic.MEMBERS: LiveResource.MEMBERS,
}
_USER_RESOURCES = {
    LiveTopic.ACCOUNT: LiveResource.ACCOUNT,
    LiveTopic.FAVORITES: LiveResource.FAVORITES,
    LiveTopic.INVITATIONS: LiveResource.INVITATIONS,
}
_RESOURCES = _DEVICE_RESOURCES | _USER_RESOURCES


class OutgoingEvent(NamedTuple):
    # The id of the device or user whose subscribers get the event.
    subject_id: UUID
    name: str
    payload: ResponseSchema


def load_events(
    session: Session, changed_ids: Mapping[LiveTopic, Set[UUID]], has_subscribers: Callable[[UUID], bool]
) -> list[OutgoingEvent]:
    # A command is read before its device's state and sent after it, so that `done` never precedes its effect.
    changed_commands = _load_commands(session, changed_ids.get(LiveTopic.COMMAND, set()))
    commands = [command for command in changed_commands if has_subscribers(command.device_id)]
    device_ids = {command.device_id for command in commands}
    device_ids.update(filter(has_subscribers, changed_ids.get(LiveTopic.DEVICE_STATE, ())))
    states = load_device_states(session, device_ids) if device_ids else []
    return [
        *(_create_state_event(snapshot, channels) for snapshot, channels in states),
        *(OutgoingEvent(command.device_id, "command", CommandResponse.model_validate(command)) for command in commands),
        *(
            _create_invalidate_event(topic, subject_id)
            for topic in _RESOURCES
            for subject_id in filter(has_subscribers, changed_ids.get(topic, ()))
        ),
    ]


def _load_commands(session: Session, command_ids: Set[UUID]) -> Sequence[Command]:
    if not command_ids:
        return []
    return session.scalars(select(Command).where(Command.id.in_(command_ids)).order_by(Command.created_at)).all()


def _create_state_event(snapshot: DeviceSnapshot, channels: Sequence[ChannelRow]) -> OutgoingEvent:
    device = snapshot.device
    payload = DeviceStateEvent(
        device_id=device.id,
        status=serialize_device_status(snapshot),
        channel_states=[serialize_channel_state(snapshot, channel) for channel in channels],
    )
    return OutgoingEvent(device.id, "deviceState", payload)


def _create_invalidate_event(topic: LiveTopic, subject_id: UUID) -> OutgoingEvent:
    device_id = subject_id if topic in _DEVICE_RESOURCES else None
    return OutgoingEvent(subject_id, "invalidate", InvalidateEvent(resource=_RESOURCES[topic], device_id=device_id))
