"""Enumerations whose values are the same in the database and in the API."""

from enum import StrEnum


class ConnectionType(StrEnum):
    ACCESS_POINT = "ap"
    MODEM = "modem"


class Role(StrEnum):
    OWNER = "owner"
    OPERATOR = "operator"


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class ChannelKind(StrEnum):
    RELAY = "relay"
    DAC = "dac"
    IR = "ir"
    VOLT_IN = "voltIn"
    ADC = "adc"
    CT = "ct"
    TEMP = "temp"
    HUM = "hum"


class IrSlot(StrEnum):
    ON = "on"
    OFF = "off"
    TOGGLE = "toggle"


class CommandType(StrEnum):
    SET = "set"
    SET_ANALOG = "setAnalog"
    IR_SEND = "irSend"
    IR_LEARN = "irLearn"
    CONFIG = "config"


class CommandStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"
    TIMEOUT = "timeout"


class CommandSkipReason(StrEnum):
    """Why an `irSend` command is `done` without a transmission."""

    ALREADY_ON = "alreadyOn"
    ALREADY_OFF = "alreadyOff"


class CommandFailure(StrEnum):
    DEVICE_ERROR = "deviceError"
    DEVICE_OFFLINE = "deviceOffline"
    RELAY_SERVER_UNAVAILABLE = "relayServerUnavailable"
    IR_CODE_MISSING = "irCodeMissing"
    IR_STATE_UNKNOWN = "irStateUnknown"
    IR_STATE_UNCHANGED = "irStateUnchanged"
    IR_CODE_NOT_CAPTURED = "irCodeNotCaptured"
    CANCELED = "canceled"


class AlarmCondition(StrEnum):
    ABOVE = "above"
    BELOW = "below"
    ON = "on"
    OFF = "off"


class AlarmKind(StrEnum):
    RULE = "rule"
    DEVICE_OFFLINE = "deviceOffline"
    SENSOR_FAULT = "sensorFault"


class AlarmClearReason(StrEnum):
    NORMAL = "normal"
    RULE_CHANGED = "ruleChanged"
    RULE_DISABLED = "ruleDisabled"
    RULE_SHELVED = "ruleShelved"
    RULE_DELETED = "ruleDeleted"


class NotificationMedium(StrEnum):
    PUSH = "push"
    EMAIL = "email"


class ExportKind(StrEnum):
    READINGS = "readings"
    ALARMS = "alarms"
    HISTORY = "history"


class ExportStatus(StrEnum):
    PENDING = "pending"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"
    EXPIRED = "expired"
