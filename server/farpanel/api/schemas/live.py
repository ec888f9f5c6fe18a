from datetime import datetime
from enum import StrEnum
from uuid import UUID

from farpanel.api.schemas.base import ResponseSchema
from farpanel.api.schemas.channels import ChannelStateResponse
from farpanel.api.schemas.commands import CommandResponse
from farpanel.api.schemas.devices import DeviceStatusResponse


class LiveResource(StrEnum):
    ALL = "all"
    ACCOUNT = "account"
    FAVORITES = "favorites"
    INVITATIONS = "invitations"
    DEVICE = "device"
    ALARMS = "alarms"
    ALARM_RULES = "alarmRules"
    HISTORY = "history"
    MEMBERS = "members"


class HeartbeatEvent(ResponseSchema):
    server_time: datetime


class DeviceStateEvent(ResponseSchema):
    device_id: UUID
    status: DeviceStatusResponse
    channel_states: list[ChannelStateResponse]


class InvalidateEvent(ResponseSchema):
    """The client's copy of `resource` is out of date."""

    resource: LiveResource
    device_id: UUID | None


class LiveEvents(ResponseSchema):
    """The Socket.IO events that the server emits: each property is an event name with its payload."""

    heartbeat: HeartbeatEvent
    device_state: DeviceStateEvent
    command: CommandResponse
    invalidate: InvalidateEvent
