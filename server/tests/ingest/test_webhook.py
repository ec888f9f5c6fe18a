from datetime import timedelta

import pytest

from farpanel.api.application import MAX_REQUEST_BYTES
from tests.support.api_client import ApiClient
from tests.support.relay_events import build_report
from tests.support.responses import get_error, get_field_errors
from tests.support.settings import WEBHOOK_SECRET

PATH = "/relay-server/events"


@pytest.mark.parametrize("token", [None, "incorrect", WEBHOOK_SECRET + "x", WEBHOOK_SECRET[:-1], "sécret"])
def test_incorrect_secret_is_refused_before_the_body_is_validated(app, token):
    assert get_error(ApiClient(app, token).post(PATH, {"events": 1})) == (401, "unauthorized")


def test_user_token_cannot_post_events(view, owner, device, clock):
    response = owner.post(PATH, {"events": [build_report(device, clock.now)]})

    assert (response.status_code, view.get_device()["lastSeen"]) == (401, None)


def test_empty_batch_is_accepted(webhook):
    assert webhook.post_events().json == {"acceptedCount": 0, "ignoredCount": 0, "rejectedEvents": []}


def test_event_of_an_unclaimed_serial_is_ignored(webhook, device):
    assert webhook.post_report(device, serial="FFFFFFFFFFFF").json["ignoredCount"] == 1


def test_unknown_field_does_not_reject_a_report(webhook, device):
    assert webhook.post_report(device, signalStrength=-60).json["acceptedCount"] == 1


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"type": "reboot"}, "event"),
        ({"type": ["report"]}, "event"),
        ({"type": "ack"}, "commandId"),
        ({"serial": "A4CF\x00"}, "serial"),
        ({"measuredAt": "2027-01-08T12:00:00"}, "measuredAt"),
        ({"measuredAt": "0001-01-01T00:00:00+23:00"}, "measuredAt"),
        ({"measuredAt": 1799409600}, "measuredAt"),
        ({"measuredAt": None}, "measuredAt"),
        ({"relay": [True, False]}, "relay"),
        ({"relay": [True, False, "on"]}, "relay.2"),
        ({"ct": [0, 0, 0]}, "ct"),
        ({"temp": "9.2"}, "temp"),
        ({"hum": True}, "hum"),
    ],
)
def test_malformed_event_is_rejected_and_the_rest_of_its_batch_counts(webhook, device, clock, fields, expected_field):
    response = webhook.post_events(build_report(device, clock.now, **fields), build_report(device, clock.now))

    [rejection] = response.json["rejectedEvents"]
    assert (rejection["index"], rejection["reason"].split(":")[0]) == (0, expected_field)
    assert (response.json["acceptedCount"], response.json["ignoredCount"]) == (1, 0)


def test_event_that_is_not_an_object_is_rejected(webhook, device, clock):
    response = webhook.post_events(None, build_report(device, clock.now), "report", [])

    assert [rejection["index"] for rejection in response.json["rejectedEvents"]] == [0, 2, 3]


def test_rejection_is_logged(webhook, device, caplog):
    webhook.post_report(device, temp="9.2")

    assert "temp: Input should be a valid number" in caplog.text


@pytest.mark.parametrize(("skew_seconds", "expected_count"), [(30, 0), (30.001, 1)])
def test_event_more_than_30_seconds_ahead_is_rejected(webhook, device, clock, skew_seconds, expected_count):
    response = webhook.post_report(device, clock.now + timedelta(seconds=skew_seconds))

    assert len(response.json["rejectedEvents"]) == expected_count


@pytest.mark.parametrize("timestamp", ["2027-01-08T21:00:05+09:00", "2027-01-09T11:00:05+23:00"])
def test_timestamp_counts_with_any_offset(view, webhook, device, timestamp):
    webhook.post_report(device)

    webhook.post_report(device, measuredAt=timestamp)

    assert view.get_device()["lastSeen"] == "2027-01-08T12:00:05Z"


@pytest.mark.parametrize(("event_count", "expected"), [(1000, {}), (1001, {"events": "tooLong"})])
def test_request_holds_at_most_1000_events(webhook, device, clock, event_count, expected):
    assert get_field_errors(webhook.post_events(*[build_report(device, clock.now)] * event_count)) == expected


def test_oversized_request_is_refused(webhook):
    assert get_error(webhook.post_events("x" * MAX_REQUEST_BYTES)) == (413, "payloadTooLarge")


@pytest.mark.parametrize("body", [[], {}, {"events": None}, {"events": {}}])
def test_body_without_an_event_list_is_refused(webhook, body):
    assert get_error(webhook.client.post(PATH, body)) == (422, "validationFailed")
