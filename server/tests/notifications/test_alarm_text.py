from dataclasses import replace
from datetime import timedelta

import pytest

from farpanel.domain.alarm_text import AlarmFacts, format_alarm, format_alarm_email, format_alarm_repeat
from farpanel.domain.enums import AlarmCondition, AlarmKind
from tests.support.clock import START_TIME

FACTS = AlarmFacts(
    kind=AlarmKind.RULE,
    device_name="Cold room",
    device_online=True,
    channel_name="Air",
    state_text="Off",
    condition=AlarmCondition.ABOVE,
    threshold=8,
    value=9.2,
    unit="°C",
    started_at=START_TIME,
    cleared_at=None,
)


@pytest.mark.parametrize(
    ("changes", "expected_title", "expected_body"),
    [
        ({}, "Cold room: Air too high", "Air is 9.2 °C. The upper limit is 8 °C."),
        (
            {"condition": AlarmCondition.BELOW, "threshold": -20, "value": -21.5},
            "Cold room: Air too low",
            "Air is −21.5 °C. The lower limit is −20 °C.",
        ),
        (
            {"condition": AlarmCondition.ON, "threshold": None, "channel_name": "Door", "state_text": "Open"},
            "Cold room: Door alarm",
            "Door is Open.",
        ),
        (
            {"kind": AlarmKind.SENSOR_FAULT},
            "Cold room: Air sensor fault",
            "Air is giving no reading. Check the sensor and its wiring.",
        ),
        (
            {"kind": AlarmKind.DEVICE_OFFLINE},
            "Cold room is offline",
            "The device is not reporting. Check its power and connection.",
        ),
        (
            {"device_online": False},
            "Cold room: Air too high",
            "Air was 9.2 °C. The upper limit is 8 °C. The device is now offline.",
        ),
        (
            {"cleared_at": START_TIME + timedelta(seconds=45)},
            "Cold room: Air too high",
            "Air was 9.2 °C. The upper limit is 8 °C. The alarm ended after 45 s.",
        ),
    ],
)
def test_text_describes_the_alarm(changes, expected_title, expected_body):
    assert format_alarm(replace(FACTS, **changes)) == (expected_title, expected_body)


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [(9.23456, "9.23 °C"), (8.0004, "8.0004 °C"), (100, "100 °C"), (-0.001, "0 °C"), (None, "giving no reading")],
)
def test_value_is_rounded_but_never_to_the_limit(value, expected_text):
    assert format_alarm(replace(FACTS, value=value)).body.startswith(f"Air is {expected_text}.")


def test_repeat_states_the_duration():
    text = format_alarm_repeat(FACTS, START_TIME + timedelta(minutes=90))

    assert text.body.endswith("Still in alarm after 1 h 30 min.")


def test_email_states_the_start_time_with_its_zone():
    assert "Started: 2027-01-08 12:00:00 UTC" in format_alarm_email(FACTS).body
