"""How a rule reacts to the values of its channel. Values are in user units, and a binary value is 0 or 1."""

from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple

from farpanel.domain.channels import BINARY_KINDS
from farpanel.domain.enums import AlarmCondition, ChannelKind
from farpanel.domain.timers import EventTime, Timer, start_timer
from farpanel.domain.value_ranges import ValueRange, get_float_above, get_float_below

MAX_RULES_PER_DEVICE = 20
OFFLINE_ALARM_DELAY = timedelta(minutes=5)
SENSOR_FAULT_DELAY = timedelta(seconds=60)
BUILT_IN_REPEAT_MINUTES = 30

THRESHOLD_CONDITIONS = frozenset({AlarmCondition.ABOVE, AlarmCondition.BELOW})
_UPPER_LIMIT_CONDITIONS = frozenset({AlarmCondition.ABOVE, AlarmCondition.ON})


class RuleTerms(NamedTuple):
    condition: AlarmCondition
    threshold: float | None = None
    deadband: float = 0
    hold_sec: int = 0


class Breach(NamedTuple):
    """A period in which a rule's condition holds. `hold_timer` is None once its alarm is raised."""

    peak_value: float
    hold_timer: Timer | None


def is_condition_applicable(condition: AlarmCondition, kind: ChannelKind) -> bool:
    return (condition in THRESHOLD_CONDITIONS) != (kind in BINARY_KINDS)


def evaluate_rule(terms: RuleTerms, breach: Breach | None, value: float | None, event_time: EventTime) -> Breach | None:
    """Return the rule's breach after `value`."""
    if value is None:
        return breach
    if _get_normal_range(terms, breach).contains(value):
        return None
    if breach is None:
        return Breach(value, start_timer(event_time, timedelta(seconds=terms.hold_sec)))
    select_peak = max if terms.condition in _UPPER_LIMIT_CONDITIONS else min
    return Breach(select_peak(breach.peak_value, value), breach.hold_timer)


def get_steady_rule_range(terms: RuleTerms, breach: Breach | None) -> ValueRange:
    """Return the values for which `evaluate_rule` leaves `breach` as it is."""
    normal_range = _get_normal_range(terms, breach)
    if breach is None:
        return normal_range
    if terms.condition in _UPPER_LIMIT_CONDITIONS:
        return ValueRange(get_float_above(normal_range.upper), breach.peak_value)
    return ValueRange(breach.peak_value, get_float_below(normal_range.lower))


def _get_normal_range(terms: RuleTerms, breach: Breach | None) -> ValueRange:
    if terms.threshold is None:
        return ValueRange(upper=0.0) if terms.condition is AlarmCondition.ON else ValueRange(lower=1.0)
    is_alarm_active = breach is not None and breach.hold_timer is None
    # In binary floating point 0.3 - 0.1 is below 0.2, so a value of 0.2 would not clear the alarm.
    threshold, deadband = Decimal(str(terms.threshold)), Decimal(str(terms.deadband if is_alarm_active else 0))
    if terms.condition is AlarmCondition.ABOVE:
        return ValueRange(upper=float(threshold - deadband))
    return ValueRange(lower=float(threshold + deadband))
