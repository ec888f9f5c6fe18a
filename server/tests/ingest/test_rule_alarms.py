from datetime import timedelta

import pytest

from tests.support.clock import START_TIME
from tests.support.factory import get_channel_id
from tests.support.relay_events import build_report


@pytest.mark.parametrize(
    ("temp_by_second", "expected_periods"),
    [
        ({0: 8, 100: 8}, []),
        ({0: 9, 59: 9}, []),
        ({0: 9, 60: 9}, [(60, None)]),
        ({0: 9, 59: 4, 100: 4}, []),
        ({0: 9, 60: 4}, [(60, 60)]),
        ({0: 9, 500: 4}, [(60, 500)]),
        ({0: 9, 30: 8, 40: 9, 99: 9}, []),
        ({0: 9, 30: None, 40: 9, 60: 9}, [(60, None)]),
        ({0: 9, 30: None, 70: None}, [(60, None)]),
        ({0: 9, 70: 4, 100: 9, 170: 10, 200: 9}, [(60, 70), (160, None)]),
    ],
)
def test_backlog_yields_its_alarms_with_true_times(view, webhook, device, clock, temp_by_second, expected_periods):
    view.create_rule(holdSec=60)
    clock.advance(hours=1)

    for second, temp in temp_by_second.items():
        webhook.post_report(device, START_TIME + timedelta(seconds=second), temp=temp)

    assert view.list_alarm_periods() == expected_periods


@pytest.mark.parametrize(("delay_seconds", "expected"), [(59, []), (60, [(-540, None)])])
def test_scheduler_counts_a_hold_from_its_receipt(view, webhook, device, scheduler, delay_seconds, expected):
    view.create_rule(holdSec=60)
    webhook.post_report(device, START_TIME - timedelta(seconds=600), temp=9)

    scheduler.advance_clock(seconds=delay_seconds)

    assert view.list_alarm_periods() == expected


def test_alarm_never_clears_before_it_starts(view, webhook, device, scheduler):
    view.create_rule(holdSec=60)
    webhook.post_report(device, temp=9)
    scheduler.advance_clock(seconds=60)

    webhook.post_report(device, START_TIME + timedelta(seconds=50), temp=4)

    assert view.list_alarm_periods() == [(60, 60)]


@pytest.mark.parametrize(("delay_seconds", "expected"), [(59, []), (60, [(10, None)])])
def test_scheduler_raises_nothing_for_its_first_60_seconds(view, webhook, device, scheduler, delay_seconds, expected):
    view.create_rule(holdSec=10)
    webhook.post_report(device, temp=9)
    scheduler.restart()

    scheduler.advance_clock(seconds=delay_seconds)

    assert view.list_alarm_periods() == expected


@pytest.mark.parametrize(
    ("scale_min", "scale_max", "raw_value", "expected_count"),
    [(0, 10, 3276, 0), (0, 10, 3277, 1), (10, 0, 819, 0), (10, 0, 818, 1)],
)
def test_adc_rule_compares_unrounded_user_units(view, webhook, device, scale_min, scale_max, raw_value, expected_count):
    view.client.patch(f"/channels/{get_channel_id(device, 'adc')}", {"scaleMin": scale_min, "scaleMax": scale_max})
    view.create_rule("adc", threshold=8)
    webhook.post_report(device, adc=[2048, 0])

    webhook.post_report_after(device, 30, adc=[raw_value, 0])

    assert len(view.list_alarms()) == expected_count


def test_peak_of_a_below_alarm_is_the_minimum(view, webhook, device):
    view.create_rule(condition="below", threshold=2)

    for temp in (1, 0, -3, -1, 4):
        webhook.post_report_after(device, 30, temp=temp)

    assert [alarm["peakValue"] for alarm in view.list_alarms()] == [-3]


def test_history_records_the_raising_value_and_the_peak(view, webhook, device):
    view.create_rule()

    for temp in (9, 11, 4):
        webhook.post_report_after(device, 30, temp=temp)

    raised, cleared = (entry["details"] for entry in view.list_history("alarm"))
    assert (raised["condition"], raised["threshold"], raised["unit"], raised["value"]) == ("above", 8, "°C", 9)
    assert (cleared["clearReason"], cleared["value"], cleared["durationSec"]) == ("normal", 11, 60)


def test_alarm_that_clears_in_its_own_batch_is_notified_once(view, webhook, device, factory, scheduler, gateways):
    factory.add_push_token(view.client)
    view.create_rule(repeatMin=1)
    breach_report = build_report(device, START_TIME - timedelta(seconds=1), temp=9)

    webhook.post_events(breach_report, build_report(device, START_TIME, temp=4))
    scheduler.advance_clock(seconds=60)

    assert len(gateways.push.sent_messages) == 1


def test_active_alarm_repeats_at_the_interval_of_its_rule(view, webhook, device, factory, scheduler, gateways):
    factory.add_push_token(view.client)
    view.create_rule(repeatMin=1)
    webhook.post_report(device, temp=9)
    scheduler.run_due_work()

    scheduler.advance_clock(seconds=60)

    assert len(gateways.push.sent_messages) == 2
