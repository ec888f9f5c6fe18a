"""Sequences in which monitoring systems commonly miss, repeat or invent an alarm."""

from contextlib import ExitStack
from datetime import timedelta

import pytest

from farpanel.api.context import get_context_factory
from farpanel.factory import create_app
from tests.support.relay_events import WebhookClient
from tests.support.scheduler import SynchronousScheduler


@pytest.fixture
def pushes(factory, owner, gateways):
    factory.add_push_token(owner)
    return gateways.push.sent_messages


@pytest.fixture
def restart_server(app, settings, gateways, clock):
    """Return a function that starts a new application and scheduler, which share only the database with `app`."""

    def start_server():
        new_app = create_app(settings, gateways, clock)
        context_factory = get_context_factory(new_app)
        exit_stack.callback(context_factory.engine.dispose)
        scheduler = SynchronousScheduler(context_factory)
        scheduler.restart()
        return WebhookClient(new_app, clock), scheduler

    with ExitStack() as exit_stack:
        yield start_server


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(59, 0), (60, 1)])
def test_single_report_completes_a_hold(view, webhook, device, scheduler, pushes, delay_seconds, expected_count):
    view.create_rule("voltIn", condition="on", holdSec=60)
    webhook.post_report(device, voltIn=[True, False])

    scheduler.advance_clock(seconds=delay_seconds)
    scheduler.run_due_work()

    assert (len(view.list_alarms()), len(pushes)) == (expected_count, expected_count)


def test_hold_continues_across_a_restart(view, webhook, device, scheduler, restart_server, pushes):
    view.create_rule(holdSec=600)
    webhook.post_report(device, temp=9)

    for elapsed_seconds in range(0, 600, 30):
        if elapsed_seconds == 300:
            webhook, scheduler = restart_server()
        webhook.post_report_after(device, 30, temp=9)
        scheduler.run_due_work()

    assert (view.list_alarm_periods(), len(pushes)) == ([(600, None)], 1)


def test_alarm_stays_acknowledged_across_a_restart(view, webhook, device, scheduler, restart_server, pushes):
    view.create_rule(repeatMin=1)
    webhook.post_report(device, temp=9)
    scheduler.run_due_work()
    acknowledged_alarm = view.client.post(f"/alarms/{view.list_alarms()[0]['id']}/acknowledge").json

    webhook, scheduler = restart_server()
    scheduler.advance_clock(seconds=60)
    webhook.post_report(device, temp=9)
    scheduler.run_due_work()

    assert (view.list_alarms(), len(pushes)) == ([acknowledged_alarm], 1)


def test_server_downtime_raises_no_offline_alarm(view, webhook, device, clock, restart_server):
    webhook.post_report(device)
    clock.advance(minutes=10)

    webhook, scheduler = restart_server()
    scheduler.advance_clock(seconds=20)
    webhook.post_report(device)
    scheduler.advance_clock(seconds=60)

    assert view.list_alarms("deviceOffline") == []


def test_older_and_repeated_reports_leave_an_alarm_active(view, webhook, device, clock, scheduler, pushes):
    view.create_rule()

    webhook.post_report(device, temp=9)
    webhook.post_report(device, clock.now - timedelta(minutes=5), temp=4)
    webhook.post_report(device, temp=9)
    scheduler.run_due_work()

    assert (view.get_device()["temperature"], view.list_alarm_periods(), len(pushes)) == (9, [(0, None)], 1)


def test_deadband_turns_an_oscillation_into_one_alarm(view, webhook, device):
    view.create_rule(deadband=0.5)

    for temp in (8.1, 7.9, 8.1, 7.9, 8.2, 7.4):
        webhook.post_report_after(device, 10, temp=temp)

    assert view.list_alarm_periods() == [(10, 60)]
    assert view.list_alarms()[0]["peakValue"] == 8.2


def test_report_dated_years_ahead_does_not_block_later_reports(view, webhook, device, clock):
    response = webhook.post_report(device, clock.now + timedelta(days=3650), temp=9)

    webhook.post_report(device, temp=5)

    assert (len(response.json["rejectedEvents"]), view.get_device()["temperature"]) == (1, 5)


@pytest.mark.parametrize("temp", [-127, None])
def test_unreadable_value_keeps_the_alarm_and_raises_a_sensor_fault(view, webhook, device, scheduler, temp):
    view.create_rule()
    webhook.post_report(device, temp=9)

    webhook.post_report_after(device, 10, temp=temp)
    scheduler.advance_clock(seconds=60)

    assert (view.list_alarm_periods(), view.list_alarm_periods("sensorFault")) == ([(0, None)], [(70, None)])
