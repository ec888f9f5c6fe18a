"""History entries in their users' words."""

from zoneinfo import ZoneInfo

from farpanel.domain.enums import CommandFailure, CommandSkipReason, CommandStatus, CommandType, ConnectionType
from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Channel, Command
from farpanel.services.exports.alarm_wording import CLEAR_REASON_TEXTS
from farpanel.services.exports.csv_format import format_local_time
from farpanel.services.history.listing import ResolvedHistoryEntry

_ACTION_TEMPLATES = {
    HistoryEntryType.COMMAND: "{command}",
    HistoryEntryType.LATE_ACK: "Device answered after the timeout: {command}",
    HistoryEntryType.ALARM_RAISED: "Alarm started",
    HistoryEntryType.ALARM_ACKNOWLEDGED: "Alarm acknowledged",
    HistoryEntryType.ALARM_NOTE_SAVED: "Alarm note saved",
    HistoryEntryType.ALARM_CLEARED: "Alarm ended",
    HistoryEntryType.DEVICE_ADDED: "Device added",
    HistoryEntryType.DEVICE_RENAMED: "Device renamed{changes}",
    HistoryEntryType.DEVICE_OFFLINE: "Device went offline",
    HistoryEntryType.DEVICE_ONLINE: "Device came online",
    HistoryEntryType.CHANNEL_ADDED: "Channel added",
    HistoryEntryType.CHANNEL_EDITED: "Channel edited{changes}",
    HistoryEntryType.CHANNEL_DELETED: "Channel deleted",
    HistoryEntryType.IR_CODE_SAVED: "{slot} code saved",
    HistoryEntryType.IR_CODE_REMOVED: "{slot} code removed",
    HistoryEntryType.RULE_ADDED: "Rule added",
    HistoryEntryType.RULE_EDITED: "Rule edited",
    HistoryEntryType.RULE_ENABLED: "Rule turned on",
    HistoryEntryType.RULE_DISABLED: "Rule turned off",
    HistoryEntryType.RULE_SHELVED: "Rule paused until {shelved_until}",
    HistoryEntryType.RULE_RESUMED: "Rule resumed",
    HistoryEntryType.RULE_DELETED: "Rule deleted",
    HistoryEntryType.MEMBER_INVITED: "Invited a member",
    HistoryEntryType.MEMBER_JOINED: "Joined the device",
    HistoryEntryType.MEMBER_LEFT: "Left the device",
    HistoryEntryType.MEMBER_REMOVED: "Removed {target_user}",
    HistoryEntryType.OWNERSHIP_TRANSFERRED: "Made {target_user} the owner",
}
_COMMAND_RESULT_TEXTS = {
    CommandStatus.PENDING: "Pending",
    CommandStatus.DONE: "Done",
    CommandStatus.FAILED: "Failed",
    CommandStatus.TIMEOUT: "Timed out",
    CommandSkipReason.ALREADY_ON: "Already on",
    CommandSkipReason.ALREADY_OFF: "Already off",
    CommandFailure.DEVICE_ERROR: "Failed: the device reported an error",
    CommandFailure.DEVICE_OFFLINE: "Failed: the device was offline",
    CommandFailure.RELAY_SERVER_UNAVAILABLE: "Failed: the device could not be reached",
    CommandFailure.IR_CODE_MISSING: "Failed: no remote code was saved",
    CommandFailure.IR_STATE_UNKNOWN: "Failed: the appliance’s state was unknown",
    CommandFailure.IR_STATE_UNCHANGED: "Failed: the appliance did not switch",
    CommandFailure.IR_CODE_NOT_CAPTURED: "Failed: no remote code was captured",
    CommandFailure.CANCELED: "Canceled",
}


def describe_action(entry: ResolvedHistoryEntry, time_zone: ZoneInfo) -> str:
    return _ACTION_TEMPLATES[entry.type].format(
        command=_describe_command(entry.command, entry.channel) if entry.command else "Command",
        changes=_describe_text_changes(entry.details),
        slot=(entry.details.slot or "remote").capitalize(),
        shelved_until=format_local_time(entry.details.shelved_until, time_zone, "minutes"),
        target_user=entry.target_user_name,
    )


def describe_result(entry: ResolvedHistoryEntry) -> str | None:
    command = entry.command
    if command is None:
        return CLEAR_REASON_TEXTS.get(entry.details.clear_reason)
    if entry.type is HistoryEntryType.LATE_ACK:
        return _COMMAND_RESULT_TEXTS[command.error or CommandStatus.DONE]
    # The error of a timed-out command is that of its late ack.
    error = None if command.status is CommandStatus.TIMEOUT else command.error
    return _COMMAND_RESULT_TEXTS[command.skip_reason or error or command.status]


def _describe_command(command: Command, channel: Channel | None) -> str:
    if command.conn_type is ConnectionType.MODEM:
        return "Connect by mobile modem"
    if channel is None:
        return f"Connect to Wi-Fi “{command.ssid}”"
    if command.type is CommandType.IR_LEARN:
        return "Learn a remote code"
    if command.type is CommandType.SET_ANALOG:
        return f"Set to {command.value} %"
    return f"Switch to {channel.on_text if command.value else channel.off_text}"


def _describe_text_changes(details: HistoryDetails) -> str:
    text_changes = (
        ("name", details.old_name, details.new_name),
        ("on text", details.old_on_text, details.new_on_text),
        ("off text", details.old_off_text, details.new_off_text),
    )
    descriptions = [f"{label} “{old}” to “{new}”" for label, old, new in text_changes if new is not None]
    return f": {', '.join(descriptions)}" if descriptions else ""
