import pytest

from tests.support.factory import get_channel_id


@pytest.fixture
def rule_path(view, webhook, device):
    """A temperature rule whose channel is unreadable from 0 s."""
    path = view.create_rule()
    webhook.post_report(device, temp=None)
    return path


@pytest.mark.parametrize(("delay_seconds", "expected"), [(59, []), (60, [(60, None)])])
def test_scheduler_raises_the_fault_after_60_seconds(view, scheduler, rule_path, delay_seconds, expected):
    scheduler.advance_clock(seconds=delay_seconds)

    assert view.list_alarm_periods("sensorFault") == expected


@pytest.mark.parametrize(
    ("temps", "expected"),
    [([None] * 5, [(60, None)]), ([None, None, 4], [(60, 90)]), ([4, None, None], []), ([4, 4, 4], [])],
)
def test_reports_raise_and_clear_the_fault(view, webhook, device, rule_path, temps, expected):
    for temp in temps:
        webhook.post_report_after(device, 30, temp=temp)

    assert view.list_alarm_periods("sensorFault") == expected


def test_scheduler_raises_no_fault_during_the_start_up_delay(view, clock, scheduler, rule_path):
    clock.advance(seconds=30)
    scheduler.restart()

    scheduler.advance_clock(seconds=59)

    assert view.list_alarms("sensorFault") == []


def test_channel_without_an_enabled_rule_has_no_fault(view, webhook, device, scheduler):
    view.create_rule(enabled=False)
    webhook.post_report(device, temp=None, hum=None)

    scheduler.advance_clock(seconds=60)

    assert view.list_alarms("sensorFault") == []


def test_channel_with_two_rules_has_one_fault(view, scheduler, rule_path):
    view.create_rule(threshold=20)

    scheduler.advance_clock(seconds=60)

    assert view.list_alarm_periods("sensorFault") == [(60, None)]


def test_fault_stays_while_another_rule_is_enabled(view, owner, scheduler, rule_path):
    view.create_rule(threshold=20)
    scheduler.advance_clock(seconds=60)

    owner.delete(rule_path)

    assert view.list_alarm_periods("sensorFault") == [(60, None)]


def test_deleting_the_last_rule_ends_the_fault_with_that_reason(view, owner, scheduler, rule_path):
    scheduler.advance_clock(seconds=60)

    owner.delete(rule_path)

    assert [alarm["clearReason"] for alarm in view.list_alarms("sensorFault")] == ["ruleDeleted"]


def test_moving_the_last_rule_to_another_channel_ends_the_fault(view, owner, device, scheduler, rule_path):
    scheduler.advance_clock(seconds=60)

    owner.patch(rule_path, {"channelId": get_channel_id(device, "ct")})

    assert [alarm["clearReason"] for alarm in view.list_alarms("sensorFault")] == ["ruleChanged"]


def test_delay_counts_from_when_the_rule_is_enabled(view, owner, clock, scheduler, rule_path):
    owner.patch(rule_path, {"enabled": False})
    clock.advance(seconds=20)
    owner.patch(rule_path, {"enabled": True})

    scheduler.advance_clock(seconds=60)

    assert view.list_alarm_periods("sensorFault") == [(80, None)]


def test_shelved_rule_still_detects_a_fault(view, owner, scheduler, rule_path):
    owner.put(f"{rule_path}/shelving", {"durationMin": 30})

    scheduler.advance_clock(seconds=60)

    assert view.list_alarm_periods("sensorFault") == [(60, None)]


def test_rule_on_an_ir_entry_with_no_linked_ct_raises_a_fault(view, webhook, device, scheduler):
    webhook.post_report(device)
    view.create_rule(channelId=view.create_ir_entry(linkedCtIndex=None), condition="off")

    scheduler.advance_clock(seconds=60)

    assert (view.list_alarms(), view.list_alarm_periods("sensorFault")) == ([], [(60, None)])
