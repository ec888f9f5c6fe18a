"""The deadlines and limits of commands."""

from datetime import datetime, timedelta

from farpanel.domain.enums import ChannelKind, CommandType

MAX_PENDING_COMMANDS_PER_CHANNEL = 5
IR_LEARN_WINDOW_SECONDS = 20
MIN_WIFI_PASSWORD_LENGTH = 8

# A module has one IR receiver and one connection, so a device has at most one pending command of each of these types.
EXCLUSIVE_COMMAND_TYPES = frozenset({CommandType.IR_LEARN, CommandType.CONFIG})

CHANNEL_KIND_BY_COMMAND_TYPE = {
    CommandType.SET: ChannelKind.RELAY,
    CommandType.SET_ANALOG: ChannelKind.DAC,
    CommandType.IR_SEND: ChannelKind.IR,
    CommandType.IR_LEARN: ChannelKind.IR,
}

_TIMEOUT_SECONDS_BY_COMMAND_TYPE = {
    CommandType.SET: 10,
    CommandType.SET_ANALOG: 10,
    CommandType.IR_SEND: 10,
    CommandType.IR_LEARN: IR_LEARN_WINDOW_SECONDS + 5,
    CommandType.CONFIG: 60,
}


def compute_deadline(command_type: CommandType, issued_at: datetime) -> datetime:
    return issued_at + timedelta(seconds=_TIMEOUT_SECONDS_BY_COMMAND_TYPE[command_type])
