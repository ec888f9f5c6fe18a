"""The types that describe a sample site. Each `age` is the time that has passed when the database is seeded."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.server.seed.accounts import Account
from dev.simulator.schemas import ModuleDefinition
from farpanel.domain.enums import AlarmCondition, ChannelKind, CommandFailure, CommandSkipReason, CommandStatus, IrSlot

RECORD_DAY_COUNT = 30
SITE_AGE = timedelta(days=RECORD_DAY_COUNT, hours=6)

ChannelKey = tuple[ChannelKind, int]

RELAY_1, RELAY_2, RELAY_3 = ((ChannelKind.RELAY, index) for index in range(3))
DAC_1, DAC_2 = ((ChannelKind.DAC, index) for index in range(2))
VOLT_IN_1, VOLT_IN_2 = ((ChannelKind.VOLT_IN, index) for index in range(2))
ADC_1, ADC_2 = ((ChannelKind.ADC, index) for index in range(2))
CT_1, CT_2 = ((ChannelKind.CT, index) for index in range(2))
IR_1 = (ChannelKind.IR, 0)
TEMP = (ChannelKind.TEMP, 0)
HUM = (ChannelKind.HUM, 0)


@dataclass(frozen=True)
class AlarmDefinition:
    """`duration` is None for an active alarm."""

    age: timedelta
    duration: timedelta | None
    peak_value: float | None = None
    acknowledged_by: Account | None = None
    note: str | None = None


@dataclass(frozen=True)
class RuleDefinition:
    channel: ChannelKey
    condition: AlarmCondition
    threshold: float | None
    hold_sec: int
    repeat_min: int
    enabled: bool = True
    alarms: tuple[AlarmDefinition, ...] = ()


@dataclass(frozen=True)
class OutageDefinition:
    """`duration` is None while the device is still offline."""

    age: timedelta
    duration: timedelta | None
    note: str | None = None


@dataclass(frozen=True)
class CommandDefinition:
    """With `repeat_days`, the command also ran at that interval before `age`."""

    age: timedelta
    account: Account
    channel: ChannelKey
    value: int
    repeat_days: int | None = None
    status: CommandStatus = CommandStatus.DONE
    skip_reason: CommandSkipReason | None = None
    error: CommandFailure | None = None


@dataclass(frozen=True)
class SiteDefinition:
    """`channels` holds the `Channel` attributes that differ from the defaults."""

    module: ModuleDefinition
    channels: Mapping[ChannelKey, Mapping[str, object]]
    is_shared: bool = False
    ssid: str | None = None
    ir_slots: tuple[IrSlot, ...] = ()
    favorites: tuple[ChannelKey, ...] = ()
    rules: tuple[RuleDefinition, ...] = ()
    outages: tuple[OutageDefinition, ...] = ()
    commands: tuple[CommandDefinition, ...] = ()


def get_age_at_local_time(days_ago: int, hour: int, minute: int) -> timedelta:
    now = datetime.now().astimezone()
    return now - now.replace(hour=hour, minute=minute) + timedelta(days=days_ago)
