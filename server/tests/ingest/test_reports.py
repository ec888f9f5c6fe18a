import math
from datetime import timedelta

import pytest

from tests.support.device_view import get_elapsed_seconds
from tests.support.relay_events import build_report


def test_report_sets_every_channel_value(view, webhook, device):
    values = {"relay": [True, False, True], "dac": [4095, 819], "voltIn": [False, True], "adc": [1638, 2457]}

    webhook.post_report(device, ct=[6.4, 0.52], temp=9.2, hum=86, **values)

    channel_values = [channel["state"]["value"] for channel in view.get_device()["channels"]]
    assert channel_values == [1, 0, 1, 100, 20, 0, 1, 40, 60, 6.4, 0.52, 9.2, 86]


def test_last_report_of_a_batch_is_the_state(view, webhook, device, clock):
    webhook.post_report(device)

    webhook.post_events(*(build_report(device, clock.now + timedelta(seconds=temp), temp=temp) for temp in (1, 2, 3)))

    assert view.get_device()["temperature"] == 3
    assert get_elapsed_seconds(view.get_device()["lastSeen"]) == 3


def test_each_report_increases_the_revision(view, webhook, device):
    webhook.post_report(device)
    revision = view.get_device()["revision"]

    webhook.post_report_after(device, 30)

    assert view.get_device()["revision"] > revision


@pytest.mark.parametrize("age_seconds", [0, 1])
def test_report_that_is_not_newer_changes_nothing(view, webhook, device, clock, age_seconds):
    webhook.post_report(device, temp=4)
    expected_device = view.get_device()

    response = webhook.post_report(device, clock.now - timedelta(seconds=age_seconds), temp=9)

    assert response.json == {"acceptedCount": 0, "ignoredCount": 1, "rejectedEvents": []}
    assert view.get_device() == expected_device


@pytest.mark.parametrize("temp", [None, -127, -100.1, 200.1, math.nan, math.inf, -math.inf, 10**30])
def test_unreadable_value_is_null_and_the_other_values_count(view, webhook, device, temp):
    webhook.post_report(device, temp=4, hum=50)

    webhook.post_report_after(device, 30, temp=temp, hum=60)

    assert (view.get_device()["temperature"], view.get_device()["humidity"]) == (None, 60)


@pytest.mark.parametrize(
    ("kind", "reported", "expected"),
    [
        ("temp", -100, -100),
        ("temp", 200, 200),
        ("hum", -0.1, None),
        ("hum", 0, 0),
        ("hum", 100, 100),
        ("hum", 100.1, None),
        ("ct", [-0.1, 0], None),
        ("ct", [1000, 0], 1000),
        ("ct", [1000.1, 0], None),
        ("adc", [4095, 0], 100),
        ("adc", [4096, 0], None),
        ("dac", [-1, 0], None),
    ],
)
def test_readable_range_includes_its_bounds(view, webhook, device, kind, reported, expected):
    webhook.post_report(device, **{kind: reported})

    assert view.get_channel_state(kind)["value"] == expected


def test_unreadable_relay_is_not_off(view, webhook, device):
    webhook.post_report(device, relay=[None, False, False])

    assert view.get_channel_state("relay")["on"] is None
