from datetime import timedelta
from functools import partial

import pytest

from farpanel.services.live_events import LiveTopic
from tests.support.concurrency import run_concurrently
from tests.support.device_view import DeviceView
from tests.support.factory import get_channel_id
from tests.support.published_events import capture_published_events
from tests.support.relay_events import build_report
from tests.support.statements import capture_statements

# From an active alarm at 9 °C, these are a steady value, a clearing, a new peak, a fault, a hold and a second alarm.
MIXED_VALUES = [{"temp": 9}, {"temp": 4}, {"temp": 10}, {"temp": None}, {"temp": 9, "hum": 95}, {"temp": 30}]


@pytest.fixture
def create_views(factory, owner):
    def create_view():
        view = DeviceView(owner, factory.create_device(owner))
        view.create_rule(threshold=8)
        view.create_rule(threshold=20, repeatMin=5)
        view.create_rule("hum", threshold=90, holdSec=60)
        return view

    return lambda device_count: [create_view() for _ in range(device_count)]


@pytest.fixture
def count_statements(create_views, webhook, clock, context_factory):
    """Return a function that posts one report for each of several devices with an active alarm."""

    def post_reports(views, all_values):
        clock.advance(seconds=30)
        pairs = zip(views, all_values, strict=True)
        webhook.post_events(*(build_report(view.device, clock.now, **values) for view, values in pairs))

    def count_batch_statements(all_values):
        views = create_views(len(all_values))
        post_reports(views, [{"temp": 9}] * len(views))
        with capture_statements(context_factory.engine) as statements:
            post_reports(views, all_values)
        return len(statements)

    return count_batch_statements


def test_steady_batch_takes_four_statements(count_statements):
    assert count_statements([{"temp": 8.5}] * 5) == 4


def test_statement_count_does_not_depend_on_the_number_of_transitions(count_statements):
    assert count_statements(MIXED_VALUES * 4) == count_statements(MIXED_VALUES)


def test_concurrent_duplicate_batches_count_once(create_views, webhook, clock):
    views = create_views(5)
    reports = [build_report(view.device, clock.now, temp=9) for view in views]

    responses = run_concurrently(*(partial(webhook.post_events, *batch) for batch in [reports, reports[::-1]] * 3))

    assert sum(response.json["acceptedCount"] for response in responses) == 5
    assert [len(view.list_alarms()) for view in views] == [1] * 5


def test_concurrent_batches_leave_the_newest_report(view, webhook, device, clock):
    webhook.post_report(device)
    reports = [build_report(device, clock.now + timedelta(seconds=temp), temp=temp) for temp in range(1, 7)]

    run_concurrently(*(partial(webhook.post_events, report) for report in reports))

    assert view.get_device()["temperature"] == 6


def test_concurrent_report_and_schedulers_raise_one_alarm(view, webhook, device, clock, scheduler, caplog):
    view.create_rule(holdSec=60)
    webhook.post_report(device, temp=9)
    clock.advance(seconds=60)

    run_concurrently(scheduler.run_due_work, scheduler.run_due_work, partial(webhook.post_report, device, temp=9))

    assert (view.list_alarm_periods(), caplog.text) == ([(60, None)], "")


@pytest.mark.parametrize(
    ("temp", "expected_topics"),
    [(5, [LiveTopic.DEVICE_STATE]), (9, [LiveTopic.DEVICE_STATE, LiveTopic.ALARMS, LiveTopic.HISTORY])],
)
def test_report_publishes_what_it_changed(view, webhook, device, database_url, temp, expected_topics):
    view.create_rule()
    webhook.post_report(device)

    with capture_published_events(database_url) as ids_by_topic:
        webhook.post_report_after(device, 30, temp=temp)

    assert ids_by_topic == {topic: {device.id} for topic in expected_topics}


def test_readings_hold_each_accepted_report_once(owner, webhook, device, clock):
    reports = [build_report(device, clock.now + timedelta(seconds=temp), temp=temp) for temp in (2, 3, 7)]
    time_range = {"from": clock.now.isoformat(), "to": (clock.now + timedelta(hours=1)).isoformat()}

    webhook.post_events(reports[0])
    webhook.post_events(*reports, *reports)

    [reading] = owner.get(f"/channels/{get_channel_id(device, 'temp')}/readings", **time_range).json["items"]
    assert (reading["minimum"], reading["average"], reading["maximum"]) == (2, 4, 7)
