from datetime import timedelta

import hypothesis
import pytest
from hypothesis import strategies as st

from tests.support.commands import get_outcome, post_relay_command
from tests.support.openapi import get_operation
from tests.support.relay_events import DEFAULT_REPORT_VALUES, build_report
from tests.support.route_scenario import TIME_RANGE
from tests.support.schema_values import INVALID_NUMBERS, create_valid_value_strategy

OPERATION = get_operation("POST /relay-server/events")
EVENT_SCHEMAS = OPERATION.get_field_schemas()["events"]["items"]["oneOf"]
FIELD_NAMES = sorted({name for schema in EVENT_SCHEMAS for name in schema["properties"]})

VALID_EVENTS = st.one_of(
    create_valid_value_strategy(schema | {"additionalProperties": False}) for schema in EVENT_SCHEMAS
)
SCALARS = st.none() | st.booleans() | st.sampled_from(INVALID_NUMBERS) | st.floats() | st.text()
ARBITRARY_FIELDS = st.dictionaries(
    st.sampled_from(FIELD_NAMES), SCALARS | st.lists(SCALARS, max_size=3), min_size=1, max_size=2
)
MEASUREMENTS = st.floats() | st.floats(0, 100) | st.sampled_from([5e-324, -0.0, 0.5, 4094.5, 4095])
MEASUREMENT_PAIRS = st.lists(MEASUREMENTS, min_size=2, max_size=2)
REPORT_VALUES = st.fixed_dictionaries(
    dict.fromkeys(["temp", "hum"], MEASUREMENTS) | dict.fromkeys(["dac", "adc", "ct"], MEASUREMENT_PAIRS)
)


@pytest.fixture(autouse=True)
def create_rules(view):
    for kind in ("temp", "hum", "dac", "adc", "ct"):
        view.create_rule(kind)


def count_results(response):
    OPERATION.validate_response(response)
    return response.json["acceptedCount"] + response.json["ignoredCount"] + len(response.json["rejectedEvents"])


@hypothesis.settings(max_examples=40)
@hypothesis.given(events=st.lists(VALID_EVENTS, min_size=1, max_size=5))
def test_every_event_of_a_valid_batch_is_counted(webhook, device, events):
    response = webhook.post_events(*(event | {"serial": device.serial} for event in events))

    assert count_results(response) == len(events)


@hypothesis.settings(max_examples=40)
@hypothesis.given(all_fields=st.lists(ARBITRARY_FIELDS, min_size=1, max_size=10))
def test_arbitrary_events_do_not_fail_the_rest_of_their_batch(view, webhook, device, clock, all_fields):
    events = [build_report(device, clock.now) | fields for fields in all_fields]
    clock.advance(seconds=1)

    response = webhook.post_events(*events, build_report(device, clock.now))

    assert count_results(response) == len(events) + 1
    assert view.get_device()["lastSeen"] == f"{clock.now:%Y-%m-%dT%H:%M:%SZ}"


@hypothesis.given(all_values=st.lists(REPORT_VALUES, min_size=1, max_size=5))
@hypothesis.example(all_values=[{"temp": 5e-324, "adc": [5e-324, 0]}, DEFAULT_REPORT_VALUES | {"temp": 0}])
def test_report_of_any_numbers_is_accepted_and_can_be_read(scenario, webhook, device, clock, all_values):
    reports = [
        build_report(device, clock.now + timedelta(seconds=index), **values)
        for index, values in enumerate(all_values, start=1)
    ]
    clock.advance(minutes=5)
    time_range = TIME_RANGE | {"to": clock.now.isoformat()}

    assert webhook.post_events(*reports).json["acceptedCount"] == len(reports)
    for route, fields in [
        ("GET /devices/{device_id}", None),
        ("GET /alarms", None),
        ("GET /channels/{temp_channel_id}/readings", time_range),
        ("GET /channels/{adc_channel_id}/readings", time_range),
    ]:
        get_operation(route).validate_response(scenario.send_request(route, fields))


@hypothesis.settings(max_examples=10)
@hypothesis.given(error=st.text())
@hypothesis.example(error="a\x00b")
def test_failed_ack_with_any_error_text_fails_its_command(owner, webhook, online_device, error):
    command = post_relay_command(owner, online_device).json

    webhook.post_ack(online_device, command["id"], "failed", error=error)

    assert get_outcome(owner, command) == ("failed", "deviceError")
