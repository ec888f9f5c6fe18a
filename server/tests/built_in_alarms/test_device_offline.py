from datetime import timedelta

import pytest

from farpanel.services.device_locks import MAX_DEVICES_PER_STEP
from tests.support.clock import START_TIME
from tests.support.device_view import DeviceView
from tests.support.records import corrupt_report_values
from tests.support.relay_events import build_report


@pytest.mark.parametrize(("age_seconds", "expected"), [(299, []), (300, [(300, None)]), (900, [(300, None)])])
def test_alarm_starts_5_minutes_after_the_last_report(view, webhook, device, scheduler, age_seconds, expected):
    webhook.post_report(device)

    scheduler.advance_clock(seconds=age_seconds)
    scheduler.run_due_work()

    assert view.list_alarm_periods("deviceOffline") == expected


def test_disconnect_does_not_move_the_start_of_the_alarm(view, webhook, device, clock, scheduler):
    webhook.post_report(device)
    clock.advance(seconds=20)
    webhook.post_disconnect(device)

    scheduler.advance_clock(seconds=280)

    assert view.list_alarm_periods("deviceOffline") == [(300, None)]


def test_device_that_never_reported_raises_no_alarm(view, webhook, device, scheduler):
    view.create_rule()
    webhook.post_disconnect(device)

    scheduler.advance_clock(days=1)

    assert view.get_device()["activeAlarmCount"] == 0


@pytest.mark.parametrize(("measured_second", "expected_end"), [(30, None), (600, 600)])
def test_only_a_current_report_clears_the_alarm(view, webhook, device, scheduler, measured_second, expected_end):
    webhook.post_report(device)
    scheduler.advance_clock(seconds=600)

    webhook.post_report(device, START_TIME + timedelta(seconds=measured_second))
    scheduler.run_due_work()

    assert view.list_alarm_periods("deviceOffline") == [(300, expected_end)]


@pytest.mark.parametrize(("delay_min", "expected_count"), [(29, 1), (30, 2)])
def test_alarm_repeats_after_30_minutes(view, factory, webhook, scheduler, gateways, delay_min, expected_count):
    factory.add_push_token(view.client)
    webhook.post_report(view.device)
    scheduler.advance_clock(minutes=5)

    scheduler.advance_clock(minutes=delay_min)

    assert len(gateways.push.sent_messages) == expected_count


def test_outage_of_many_devices_is_handled_in_bounded_batches(factory, owner, webhook, scheduler):
    devices = [factory.create_device(owner) for _ in range(MAX_DEVICES_PER_STEP + 1)]
    webhook.post_events(*(build_report(device, START_TIME) for device in devices))
    alarm_counts = []

    for _ in range(2):
        scheduler.advance_clock(minutes=5)
        alarm_counts.append(sum(device["activeAlarmCount"] for device in owner.get("/devices").json["items"]))

    assert alarm_counts == [MAX_DEVICES_PER_STEP, MAX_DEVICES_PER_STEP + 1]


def test_corrupt_device_row_does_not_block_the_alarm_of_another(view, factory, owner, webhook, scheduler):
    corrupt_view = DeviceView(owner, factory.create_device(owner))
    corrupt_view.create_rule()
    webhook.post_events(build_report(view.device, START_TIME), build_report(corrupt_view.device, START_TIME))
    corrupt_report_values(factory, corrupt_view.device)

    scheduler.advance_clock(minutes=5)

    assert view.list_alarm_periods("deviceOffline") == [(300, None)]
