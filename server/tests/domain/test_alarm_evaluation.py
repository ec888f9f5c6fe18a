from datetime import timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from farpanel.domain.alarms import Breach, RuleTerms, evaluate_rule, get_steady_rule_range
from farpanel.domain.enums import AlarmCondition
from farpanel.domain.timers import EventTime, Timer
from tests.support.clock import START_TIME

NOW = EventTime(START_TIME, START_TIME)
HOLD_TIMER = Timer(START_TIME + timedelta(seconds=5), START_TIME + timedelta(seconds=5))
ABOVE = RuleTerms(AlarmCondition.ABOVE, 8, deadband=0.5)
BELOW = RuleTerms(AlarmCondition.BELOW, 0, deadband=0.5)
ON = RuleTerms(AlarmCondition.ON)
OFF = RuleTerms(AlarmCondition.OFF)


@pytest.mark.parametrize(
    ("terms", "value", "expected"),
    [
        (ABOVE, 8, False),
        (ABOVE, 8.001, True),
        (ABOVE, None, False),
        (BELOW, 0, False),
        (BELOW, -0.001, True),
        (BELOW, None, False),
        (ON, 0, False),
        (ON, 1, True),
        (OFF, 1, False),
        (OFF, 0, True),
        (OFF, None, False),
    ],
)
def test_value_starts_a_breach(terms, value, expected):
    assert (evaluate_rule(terms, None, value, NOW) is not None) == expected


def test_hold_ends_from_the_measurement_and_is_due_from_the_receipt():
    event_time = EventTime(START_TIME, START_TIME + timedelta(minutes=10))

    breach = evaluate_rule(ABOVE._replace(hold_sec=60), None, 9, event_time)

    assert breach.hold_timer == Timer(START_TIME + timedelta(minutes=1), START_TIME + timedelta(minutes=11))


@pytest.mark.parametrize(
    ("value", "expected"),
    [(8.5, Breach(9, HOLD_TIMER)), (10, Breach(10, HOLD_TIMER)), (None, Breach(9, HOLD_TIMER)), (8, None)],
)
def test_hold_continues_until_the_threshold_and_ignores_the_deadband(value, expected):
    assert evaluate_rule(ABOVE, Breach(9, HOLD_TIMER), value, NOW) == expected


@pytest.mark.parametrize(
    ("terms", "peak_value", "value", "expected"),
    [
        (ABOVE, 9, 7.51, False),
        (ABOVE, 9, 7.5, True),
        (ABOVE, 9, None, False),
        (BELOW, -1, 0.49, False),
        (BELOW, -1, 0.5, True),
        (RuleTerms(AlarmCondition.ABOVE, 8), 9, 8, True),
        (RuleTerms(AlarmCondition.ABOVE, 0.3, deadband=0.1), 1, 0.2, True),
        (RuleTerms(AlarmCondition.BELOW, 0.1, deadband=0.2), 0, 0.3, True),
        (ON, 1, 0, True),
        (ON, 1, None, False),
        (OFF, 0, 0, False),
        (OFF, 0, 1, True),
    ],
)
def test_value_clears_an_active_alarm(terms, peak_value, value, expected):
    assert (evaluate_rule(terms, Breach(peak_value, None), value, NOW) is None) == expected


@pytest.mark.parametrize(
    ("terms", "peak_value", "value", "expected"),
    [(ABOVE, 9, 10, 10), (ABOVE, 9, 8.5, 9), (BELOW, -2, -3, -3), (BELOW, -2, -1, -2)],
)
def test_peak_is_the_value_furthest_past_the_threshold(terms, peak_value, value, expected):
    assert evaluate_rule(terms, Breach(peak_value, None), value, NOW).peak_value == expected


VALUES = st.integers(-4, 20).map(lambda half_count: half_count / 2)
BREACHES = st.none() | st.builds(Breach, VALUES, st.sampled_from([None, HOLD_TIMER]))


@settings(derandomize=True, max_examples=500, deadline=None)
@given(st.sampled_from([ABOVE, BELOW, ON, OFF]), BREACHES, VALUES)
def test_steady_range_holds_exactly_the_values_that_change_nothing(terms, breach, value):
    is_unchanged = evaluate_rule(terms, breach, value, NOW) == breach

    assert get_steady_rule_range(terms, breach).contains(value) == is_unchanged
