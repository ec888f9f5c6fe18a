from datetime import timedelta

import pytest


def list_connection_entries(view):
    return [(entry["type"], entry["details"].get("durationSec")) for entry in view.list_history("device")]


def test_first_report_brings_the_device_online(view, webhook, device):
    webhook.post_report(device)

    assert view.get_device()["online"] is True
    assert list_connection_entries(view) == [("deviceOnline", None)]


@pytest.mark.parametrize(("age_seconds", "expected"), [(89, True), (90, False)])
def test_device_is_offline_90_seconds_after_its_last_report(view, webhook, device, scheduler, age_seconds, expected):
    webhook.post_report(device)

    scheduler.advance_clock(seconds=age_seconds)

    assert view.get_device()["online"] is expected


@pytest.mark.parametrize(("delay_seconds", "expected"), [(-1, True), (0, True), (1, False)])
def test_disconnect_counts_if_it_is_newer_than_the_last_report(view, webhook, device, clock, delay_seconds, expected):
    webhook.post_report(device)
    clock.advance(seconds=delay_seconds)

    webhook.post_disconnect(device)

    assert view.get_device()["online"] is expected


def test_duplicate_disconnect_is_ignored(view, webhook, device, clock):
    webhook.post_report(device)
    clock.advance(seconds=1)
    webhook.post_disconnect(device)

    assert webhook.post_disconnect(device).json["ignoredCount"] == 1
    assert len(view.list_history("deviceOffline")) == 1


def test_history_records_an_outage_with_its_duration(view, webhook, device, scheduler):
    webhook.post_report(device)
    scheduler.advance_clock(seconds=90)

    webhook.post_report_after(device, 30)

    assert list_connection_entries(view)[1:] == [("deviceOffline", None), ("deviceOnline", 120)]


def test_old_report_updates_the_values_and_leaves_the_device_offline(view, webhook, device, clock):
    webhook.post_report(device, clock.now - timedelta(seconds=90), temp=6)

    assert (view.get_device()["online"], view.get_device()["temperature"]) == (False, 6)


def test_report_measured_before_a_disconnect_leaves_the_device_offline(view, webhook, device, clock):
    webhook.post_report(device)
    clock.advance(seconds=10)
    webhook.post_disconnect(device)

    webhook.post_report(device, clock.now - timedelta(seconds=5))

    assert view.get_device()["online"] is False
