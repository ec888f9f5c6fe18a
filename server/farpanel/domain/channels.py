"""The fixed channel set of a module, and the layout of its report values."""

from collections.abc import Sequence
from typing import NamedTuple

from farpanel.domain.enums import ChannelKind


class FixedChannel(NamedTuple):
    kind: ChannelKind
    channel_index: int
    default_name: str
    default_unit: str


FIXED_CHANNELS = (
    FixedChannel(ChannelKind.RELAY, 0, "Relay 1", ""),
    FixedChannel(ChannelKind.RELAY, 1, "Relay 2", ""),
    FixedChannel(ChannelKind.RELAY, 2, "Relay 3", ""),
    FixedChannel(ChannelKind.DAC, 0, "Analog out 1", "%"),
    FixedChannel(ChannelKind.DAC, 1, "Analog out 2", "%"),
    FixedChannel(ChannelKind.VOLT_IN, 0, "Input 1", ""),
    FixedChannel(ChannelKind.VOLT_IN, 1, "Input 2", ""),
    FixedChannel(ChannelKind.ADC, 0, "Analog in 1", "%"),
    FixedChannel(ChannelKind.ADC, 1, "Analog in 2", "%"),
    FixedChannel(ChannelKind.CT, 0, "Current 1", "A"),
    FixedChannel(ChannelKind.CT, 1, "Current 2", "A"),
    FixedChannel(ChannelKind.TEMP, 0, "Temperature", "°C"),
    FixedChannel(ChannelKind.HUM, 0, "Humidity", "%RH"),
)

BINARY_KINDS = frozenset({ChannelKind.RELAY, ChannelKind.VOLT_IN, ChannelKind.IR})
DEFAULT_CT_THRESHOLD_AMPERES = 0.1

ReportValues = Sequence[float | None]
"""Raw values in the order of `FIXED_CHANNELS`. Booleans are 0 or 1, and an unreadable value is None."""

_VALUE_INDEXES = {(channel.kind, channel.channel_index): index for index, channel in enumerate(FIXED_CHANNELS)}


def get_value_index(kind: ChannelKind, channel_index: int) -> int:
    """Return the index of a fixed channel in `ReportValues`."""
    return _VALUE_INDEXES[kind, channel_index]
