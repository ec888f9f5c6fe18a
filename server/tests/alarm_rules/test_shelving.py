import pytest

from tests.support.device_view import get_elapsed_seconds
from tests.support.records import offset_time
from tests.support.responses import get_field_errors


@pytest.fixture
def shelved_rule_path(owner, rule_path):
    """Shelved from 10 s to 1810 s."""
    owner.put(f"{rule_path}/shelving", {"durationMin": 30})
    return rule_path


@pytest.mark.parametrize("duration_min", [30, 120, 480])
def test_every_member_sees_when_shelving_ends(owner, operator, device, rule_path, duration_min):
    owner.put(f"{rule_path}/shelving", {"durationMin": duration_min})

    [rule] = operator.get(f"/devices/{device.id}/alarm-rules").json["items"]
    assert get_elapsed_seconds(rule["shelvedUntil"]) == 10 + duration_min * 60


def test_other_durations_are_refused(owner, rule_path):
    assert get_field_errors(owner.put(f"{rule_path}/shelving", {"durationMin": 481})) == {"durationMin": "invalid"}


def test_shelving_ends_the_alarm_with_its_reason_and_user(view, shelved_rule_path):
    [alarm] = view.list_alarms()

    assert (alarm["clearReason"], alarm["clearedByName"]) == ("ruleShelved", "Owner")


def test_shelved_rule_ignores_reports(view, webhook, device, scheduler, shelved_rule_path):
    webhook.post_report_after(device, 1799, temp=12)
    scheduler.run_due_work()

    assert view.list_alarm_periods() == [(0, 10)]


def test_rule_resumes_by_itself_and_is_evaluated_at_once(view, scheduler, shelved_rule_path):
    scheduler.advance_clock(minutes=30)

    assert view.list_rules()[0]["shelvedUntil"] is None
    assert view.list_alarm_periods() == [(0, 10), (1810, None)]


def test_resumed_rule_applies_to_the_next_report(view, webhook, device, scheduler, shelved_rule_path):
    webhook.post_report_after(device, 1790, temp=4)
    scheduler.advance_clock(seconds=10)

    webhook.post_report_after(device, 20, temp=9)

    assert view.list_alarm_periods() == [(0, 10), (1830, None)]


def test_owner_can_resume_early(view, owner, clock, shelved_rule_path):
    clock.advance(seconds=10)

    assert owner.delete(f"{shelved_rule_path}/shelving").json["shelvedUntil"] is None
    assert view.list_alarm_periods() == [(0, 10), (20, None)]


def test_history_records_shelving_and_one_resumption(view, owner, scheduler, shelved_rule_path):
    scheduler.advance_clock(minutes=30)
    owner.delete(f"{shelved_rule_path}/shelving")

    entries = [(entry["type"], entry["userName"]) for entry in view.list_history("rule")]
    assert entries[1:] == [("ruleShelved", "Owner"), ("ruleResumed", None)]


def test_disabling_ends_the_shelving(owner, shelved_rule_path):
    assert owner.patch(shelved_rule_path, {"enabled": False}).json["shelvedUntil"] is None


def test_disabled_rule_cannot_be_shelved(view, owner):
    rule_path = view.create_rule(enabled=False)

    assert get_field_errors(owner.put(f"{rule_path}/shelving", {"durationMin": 30})) == {"durationMin": "invalid"}


@pytest.mark.parametrize(("breach_second", "expected_periods"), [(1700, []), (1810, [(1810, 1840)])])
def test_backlog_after_the_shelving_counts_before_the_scheduler_runs(
    view, webhook, clock, shelved_rule_path, breach_second, expected_periods
):
    clock.advance(hours=1)

    webhook.post_report(view.device, offset_time(seconds=breach_second), temp=12)
    webhook.post_report(view.device, offset_time(seconds=breach_second + 30), temp=4)

    assert view.list_alarm_periods()[1:] == expected_periods


def test_resumption_keeps_the_alarm_that_a_report_raised_first(view, webhook, device, scheduler, shelved_rule_path):
    webhook.post_report_after(device, 1800, temp=12)

    scheduler.advance_clock(seconds=20)

    assert view.list_alarm_periods() == [(0, 10), (1810, None)]


def test_backlog_of_a_restart_raises_no_alarm_for_the_shelved_time(view, webhook, clock, scheduler, shelved_rule_path):
    clock.advance(hours=1)
    scheduler.restart()
    scheduler.run_due_work()

    for second, temp in [(20, 4), (900, 12), (1500, 4)]:
        webhook.post_report(view.device, offset_time(seconds=second), temp=temp)

    assert view.list_alarm_periods() == [(0, 10)]


@pytest.mark.parametrize("is_scheduler_first", [False, True])
def test_hold_counts_from_the_end_of_the_shelving(view, webhook, scheduler, shelved_rule_path, is_scheduler_first):
    view.client.patch(shelved_rule_path, {"holdSec": 60})
    webhook.clock.advance(hours=1)
    if is_scheduler_first:
        scheduler.run_due_work()

    webhook.post_report(view.device, offset_time(seconds=3000), temp=4)

    assert view.list_alarm_periods() == [(0, 10), (1870, 3000)]
