"""Detects whether an IR entry's appliance is on, from the current of its linked CT."""

from datetime import timedelta
from typing import NamedTuple

from farpanel.domain.timers import EventTime, Timer, start_timer
from farpanel.domain.value_ranges import ValueRange, get_float_below

IR_ON_DELAY = timedelta(seconds=3)


class IrState(NamedTuple):
    """`is_on` is None while the state is unknown. The state turns on when `on_timer` expires."""

    is_on: bool | None
    on_timer: Timer | None = None


def detect_ir_state(state: IrState, current: float | None, ct_threshold: float, event_time: EventTime) -> IrState:
    """Return the state after `current`, which is None with no linked CT or an unreadable one."""
    if current is None:
        return IrState(None)
    if current < ct_threshold:
        return IrState(False)
    if state.is_on or state.on_timer:
        return state
    return IrState(state.is_on, start_timer(event_time, IR_ON_DELAY))


def get_steady_current_range(current: float, ct_threshold: float) -> ValueRange:
    """Return the currents that `detect_ir_state` treats like `current`."""
    return ValueRange(upper=get_float_below(ct_threshold)) if current < ct_threshold else ValueRange(lower=ct_threshold)
