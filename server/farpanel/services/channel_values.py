"""Reads a channel's latest value from its device's row."""

from dataclasses import dataclass
from uuid import UUID

from farpanel.domain.channels import get_value_index
from farpanel.domain.enums import ChannelKind
from farpanel.domain.scaling import SCALED_KINDS, scale_raw_value
from farpanel.models import Channel, Device


@dataclass(slots=True)
class ChannelRow:
    """The columns of `Channel` that its value depends on. Loading them costs a fraction of an ORM object."""

    id: UUID
    device_id: UUID
    kind: ChannelKind
    index: int
    scale_min: float
    scale_max: float
    linked_ct_index: int | None
    ir_on: bool | None


def get_raw_value(device: Device, channel: Channel | ChannelRow) -> float | None:
    if channel.kind is ChannelKind.IR:
        return None if channel.ir_on is None else float(channel.ir_on)
    return device.report_values[get_value_index(channel.kind, channel.index)]


def get_channel_value(device: Device, channel: Channel | ChannelRow) -> float | None:
    """Return the value in user units, or None if it is unreadable or unknown."""
    raw_value = get_raw_value(device, channel)
    if raw_value is None or channel.kind not in SCALED_KINDS:
        return raw_value
    return scale_raw_value(raw_value, channel.scale_min, channel.scale_max)


def get_linked_current(device: Device, channel: Channel | ChannelRow) -> float | None:
    if channel.linked_ct_index is None:
        return None
    return device.report_values[get_value_index(ChannelKind.CT, channel.linked_ct_index)]
