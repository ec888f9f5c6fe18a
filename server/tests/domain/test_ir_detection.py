from datetime import timedelta

import pytest

from farpanel.domain.ir_detection import IrState, detect_ir_state, get_steady_current_range
from farpanel.domain.timers import EventTime, start_timer
from tests.support.clock import START_TIME

NOW = EventTime(START_TIME, START_TIME)
NEW_TIMER = start_timer(NOW, timedelta(seconds=3))
RUNNING_TIMER = start_timer(NOW, timedelta(seconds=1))


@pytest.mark.parametrize(
    ("state", "current", "expected"),
    [
        (IrState(None), 0, IrState(False)),
        (IrState(None), 0.5, IrState(None, NEW_TIMER)),
        (IrState(False), 0.099, IrState(False)),
        (IrState(False), 0.1, IrState(False, NEW_TIMER)),
        (IrState(False, RUNNING_TIMER), 0.5, IrState(False, RUNNING_TIMER)),
        (IrState(False, RUNNING_TIMER), 0, IrState(False)),
        (IrState(False, RUNNING_TIMER), None, IrState(None)),
        (IrState(True), 0.1, IrState(True)),
        (IrState(True), 0.099, IrState(False)),
        (IrState(True), None, IrState(None)),
    ],
)
def test_state_follows_the_current(state, current, expected):
    assert detect_ir_state(state, current, 0.1, NOW) == expected


@pytest.mark.parametrize(
    ("current", "next_current", "expected"), [(0, 0.099, True), (0, 0.1, False), (0.5, 0.1, True), (0.1, 0.099, False)]
)
def test_current_is_steady_until_it_crosses_the_threshold(current, next_current, expected):
    assert get_steady_current_range(current, 0.1).contains(next_current) == expected
