from enum import StrEnum

from pydantic import AwareDatetime, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from farpanel.domain.enums import AlarmClearReason, AlarmCondition, AlarmKind, IrSlot


class HistoryEntryType(StrEnum):
    COMMAND = "command"
    LATE_ACK = "lateAck"
    ALARM_RAISED = "alarmRaised"
    ALARM_ACKNOWLEDGED = "alarmAcknowledged"
    ALARM_NOTE_SAVED = "alarmNoteSaved"
    ALARM_CLEARED = "alarmCleared"
    DEVICE_ADDED = "deviceAdded"
    DEVICE_RENAMED = "deviceRenamed"
    DEVICE_OFFLINE = "deviceOffline"
    DEVICE_ONLINE = "deviceOnline"
    CHANNEL_ADDED = "channelAdded"
    CHANNEL_EDITED = "channelEdited"
    CHANNEL_DELETED = "channelDeleted"
    IR_CODE_SAVED = "irCodeSaved"
    IR_CODE_REMOVED = "irCodeRemoved"
    RULE_ADDED = "ruleAdded"
    RULE_EDITED = "ruleEdited"
    RULE_ENABLED = "ruleEnabled"
    RULE_DISABLED = "ruleDisabled"
    RULE_SHELVED = "ruleShelved"
    RULE_RESUMED = "ruleResumed"
    RULE_DELETED = "ruleDeleted"
    MEMBER_INVITED = "memberInvited"
    MEMBER_JOINED = "memberJoined"
    MEMBER_LEFT = "memberLeft"
    MEMBER_REMOVED = "memberRemoved"
    OWNERSHIP_TRANSFERRED = "ownershipTransferred"


class HistoryDetails(BaseModel):
    """The facts of an entry as they were at its time. Each entry type sets only the fields that apply to it."""

    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, serialize_by_alias=True, use_attribute_docstrings=True
    )

    alarm_kind: AlarmKind | None = None
    """Set by every alarm entry."""
    condition: AlarmCondition | None = None
    """Set, with `threshold` and `unit`, by rule entries and by the entries of a rule's alarm."""
    threshold: float | None = None
    unit: str | None = None
    value: float | None = None
    """`alarmRaised`: the value that raised the alarm. `alarmCleared`: the peak value."""
    clear_reason: AlarmClearReason | None = None
    note: str | None = None
    duration_sec: int | None = None
    """`alarmCleared`: the alarm's duration. `deviceOnline`: the outage's duration, unset for the first connection."""
    shelved_until: AwareDatetime | None = None
    slot: IrSlot | None = None
    old_name: str | None = None
    """`deviceRenamed` and `channelEdited` set each old and new pair that changed."""
    new_name: str | None = None
    old_on_text: str | None = None
    new_on_text: str | None = None
    old_off_text: str | None = None
    new_off_text: str | None = None
