import pytest


@pytest.fixture
def ir_channel_id(view, webhook, device):
    """An entry whose appliance is off at 0 s, and draws current from 10 s."""
    channel_id = view.create_ir_entry()
    webhook.post_report(device)
    webhook.post_report_after(device, 10, ct=[0.5, 0])
    return channel_id


pytestmark = pytest.mark.usefixtures("ir_channel_id")


@pytest.mark.parametrize(("delay_seconds", "expected"), [(2.9, False), (3, True)])
def test_entry_turns_on_after_3_seconds_with_no_further_report(view, scheduler, delay_seconds, expected):
    scheduler.advance_clock(seconds=delay_seconds)

    assert view.get_channel_state("ir")["on"] is expected


def test_entry_turns_on_during_the_start_up_delay(view, scheduler):
    scheduler.restart()

    scheduler.advance_clock(seconds=3)

    assert view.get_channel_state("ir")["on"] is True


@pytest.mark.parametrize(("current", "expected"), [(0.1, True), (0.09, False), (None, None)])
def test_report_after_3_seconds_decides_the_state(view, webhook, device, current, expected):
    webhook.post_report_after(device, 3, ct=[current, 0])

    assert view.get_channel_state("ir")["on"] is expected


def test_drop_in_current_restarts_the_interval(view, webhook, device, scheduler):
    webhook.post_report_after(device, 1)
    webhook.post_report_after(device, 1, ct=[0.5, 0])

    scheduler.advance_clock(seconds=2)

    assert view.get_channel_state("ir")["on"] is False


@pytest.mark.parametrize(
    ("changes", "expected"),
    [({"linkedCtIndex": None}, None), ({"linkedCtIndex": 1}, False), ({"ctThreshold": 0.6}, False)],
)
def test_channel_edit_recomputes_the_state(view, owner, scheduler, ir_channel_id, changes, expected):
    scheduler.advance_clock(seconds=3)

    owner.patch(f"/channels/{ir_channel_id}", changes)

    assert view.get_channel_state("ir")["on"] is expected


def test_new_entry_uses_the_current_that_already_flows(view, scheduler):
    view.create_ir_entry(name="Fan")

    scheduler.advance_clock(seconds=3)

    assert view.get_channel_state("ir", 1)["on"] is True


def test_scheduler_raises_the_alarm_of_an_on_rule(view, scheduler, ir_channel_id):
    view.create_rule(channelId=ir_channel_id, condition="on", holdSec=5)

    scheduler.advance_clock(seconds=8)

    assert view.list_alarm_periods() == [(18, None)]


def test_on_period_between_two_reports_raises_and_clears_an_alarm(view, webhook, device, ir_channel_id):
    view.create_rule(channelId=ir_channel_id, condition="on", holdSec=5)

    webhook.post_report_after(device, 30)

    assert view.list_alarm_periods() == [(18, 40)]


@pytest.mark.parametrize(("hold_sec", "expected"), [(2, [(12, 13)]), (4, [])])
def test_breach_of_an_off_rule_ends_when_the_entry_turns_on(view, webhook, device, ir_channel_id, hold_sec, expected):
    view.create_rule(channelId=ir_channel_id, condition="off", holdSec=hold_sec)

    webhook.post_report_after(device, 30, ct=[0.5, 0])

    assert view.list_alarm_periods() == expected
