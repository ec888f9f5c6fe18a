import pytest

from tests.support.factory import get_channel_id
from tests.support.responses import get_field_errors


def test_absent_fields_stay_unchanged(view, owner, rule_path):
    [rule] = view.list_rules()

    assert owner.patch(rule_path, {"repeatMin": 5}).json == rule | {"repeatMin": 5}


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [({"threshold": 12}, "ruleChanged"), ({"condition": "below"}, "ruleChanged"), ({"enabled": False}, "ruleDisabled")],
)
def test_change_ends_the_alarm_with_its_reason_and_user(view, owner, rule_path, changes, expected_reason):
    owner.patch(rule_path, changes)

    [alarm] = view.list_alarms()
    assert (alarm["clearReason"], alarm["clearedByName"]) == (expected_reason, "Owner")


def test_each_alarm_keeps_the_terms_that_raised_it(view, owner, device, rule_path):
    owner.patch(rule_path, {"channelId": get_channel_id(device, "hum"), "threshold": 40})

    terms = [(alarm["channel"]["kind"], alarm["threshold"], alarm["clearReason"]) for alarm in view.list_alarms()]
    assert terms == [("temp", 8, "ruleChanged"), ("hum", 40, None)]


@pytest.mark.parametrize("changes", [{"holdSec": 60}, {"repeatMin": 5}, {"deadband": 1}, {"threshold": 8}])
def test_other_changes_keep_the_alarm(view, owner, rule_path, changes):
    owner.patch(rule_path, changes)

    assert view.list_alarm_periods() == [(0, None)]


def test_disabled_rule_ignores_reports(view, owner, webhook, device, rule_path):
    owner.patch(rule_path, {"enabled": False})

    webhook.post_report_after(device, 30, temp=12)

    assert view.list_alarm_periods() == [(0, 10)]


def test_enabled_rule_is_evaluated_at_once(view, owner, clock, rule_path):
    owner.patch(rule_path, {"enabled": False})
    clock.advance(seconds=10)

    owner.patch(rule_path, {"enabled": True})

    assert view.list_alarm_periods() == [(0, 10), (20, None)]


@pytest.mark.parametrize(
    ("changes", "temp", "expected_start"),
    [({"holdSec": 40}, 9, 70), ({"holdSec": 40}, None, 70), ({"threshold": 7}, 9, 90), ({"holdSec": 60}, 9, 60)],
)
def test_hold_counts_from_the_last_change(view, webhook, device, scheduler, changes, temp, expected_start):
    rule_path = view.create_rule(holdSec=60)
    webhook.post_report(device, temp=9)
    webhook.post_report_after(device, 30, temp=temp)

    view.client.patch(rule_path, changes)
    scheduler.advance_clock(seconds=60)

    assert view.list_alarm_periods() == [(expected_start, None)]


def test_change_is_validated_together_with_the_stored_fields(view, owner, device, rule_path):
    expected_rules = view.list_rules()

    response = owner.patch(rule_path, {"channelId": get_channel_id(device, "relay"), "holdSec": 5})

    assert (get_field_errors(response), view.list_rules()) == ({"condition": "invalid"}, expected_rules)


@pytest.mark.parametrize(
    ("changes", "expected_types"),
    [
        ({"threshold": 8}, []),
        ({"threshold": 12}, ["ruleEdited"]),
        ({"enabled": False}, ["ruleDisabled"]),
        ({"holdSec": 5, "enabled": False}, ["ruleEdited", "ruleDisabled"]),
    ],
)
def test_history_records_what_changed(view, owner, rule_path, changes, expected_types):
    owner.patch(rule_path, changes)

    assert [entry["type"] for entry in view.list_history("rule")] == ["ruleAdded", *expected_types]
