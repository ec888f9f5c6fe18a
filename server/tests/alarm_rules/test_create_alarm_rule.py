import math
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factory import get_channel_id
from tests.support.responses import get_error, get_field_errors


def test_new_rule_is_listed_with_its_fields(view, device):
    fields = {"condition": "below", "threshold": -18.5, "deadband": 1, "holdSec": 60, "repeatMin": 15, "enabled": True}

    rule_id = view.post_rule(**fields).json["id"]

    ids = {"id": rule_id, "deviceId": str(device.id), "channelId": get_channel_id(device, "temp")}
    assert view.list_rules() == [ids | fields | {"shelvedUntil": None}]


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("holdSec", -1, "outOfRange"),
        ("holdSec", 0, None),
        ("holdSec", 3600, None),
        ("holdSec", 3601, "outOfRange"),
        ("holdSec", 1.5, "invalid"),
        ("repeatMin", -1, "outOfRange"),
        ("repeatMin", 0, None),
        ("repeatMin", 1440, None),
        ("repeatMin", 1441, "outOfRange"),
        ("deadband", -0.1, "outOfRange"),
        ("deadband", 0, None),
        ("deadband", math.nan, "outOfRange"),
        ("threshold", 0, None),
        ("threshold", None, "required"),
        ("threshold", "8", "invalid"),
        ("threshold", math.nan, "invalid"),
        ("threshold", 1e10, "outOfRange"),
    ],
)
def test_field_is_checked_at_its_limits(view, field_name, value, expected_code):
    assert get_field_errors(view.post_rule(**{field_name: value})).get(field_name) == expected_code


@pytest.mark.parametrize(
    ("kind", "expected_conditions"),
    [
        *((kind, ["above", "below"]) for kind in ("temp", "hum", "ct", "adc", "dac")),
        *((kind, ["on", "off"]) for kind in ("relay", "voltIn")),
    ],
)
def test_condition_must_apply_to_the_channel_kind(view, kind, expected_conditions):
    conditions = ("above", "below", "on", "off")

    accepted = [name for name in conditions if not get_field_errors(view.post_rule(kind, condition=name))]

    assert accepted == expected_conditions


def test_binary_rule_has_no_threshold_or_deadband(view):
    rule = view.post_rule("voltIn", condition="on", threshold=8, deadband=2).json

    assert (rule["threshold"], rule["deadband"]) == (None, 0)


def test_unknown_channel_is_refused(view):
    assert get_field_errors(view.post_rule(channelId=str(uuid4()))) == {"channelId": "invalid"}


def test_channel_of_another_device_is_refused(view, shared_device):
    assert get_field_errors(view.post_rule(channelId=get_channel_id(shared_device, "temp"))) == {"channelId": "invalid"}


def test_deleted_ir_entry_is_refused(view, owner):
    channel_id = view.create_ir_entry()
    owner.delete(f"/channels/{channel_id}")

    assert get_field_errors(view.post_rule(channelId=channel_id, condition="on")) == {"channelId": "invalid"}


def test_concurrent_requests_cannot_exceed_20_rules(view):
    for _ in range(19):
        view.create_rule()

    responses = run_concurrently(view.post_rule, view.post_rule)

    assert [get_error(response) for response in responses if response.status_code != 201] == [(409, "ruleLimitReached")]
    assert len(view.list_rules()) == 20


@pytest.mark.parametrize(("enabled", "expected"), [(True, [(20, None)]), (False, [])])
def test_enabled_rule_is_evaluated_at_once(view, webhook, device, clock, enabled, expected):
    webhook.post_report(device, temp=9)
    clock.advance(seconds=20)

    view.create_rule(enabled=enabled)

    assert view.list_alarm_periods() == expected


def test_hold_counts_from_the_creation(view, webhook, device, clock, scheduler):
    webhook.post_report(device, temp=9)
    clock.advance(seconds=20)
    view.create_rule(holdSec=60)

    scheduler.advance_clock(seconds=60)

    assert view.list_alarm_periods() == [(80, None)]


def test_new_rule_applies_to_the_next_report(view, webhook, device):
    webhook.post_report(device, temp=4)
    view.create_rule()

    webhook.post_report_after(device, 30, temp=9)

    assert view.list_alarm_periods() == [(30, None)]


def test_new_rule_does_not_restart_the_hold_of_another(view, webhook, device, clock, scheduler):
    view.create_rule(holdSec=60)
    webhook.post_report(device, temp=9)
    clock.advance(seconds=30)

    view.create_rule(threshold=20)
    scheduler.advance_clock(seconds=30)

    assert view.list_alarm_periods() == [(60, None)]


def test_history_records_the_new_rule(view):
    view.create_rule()

    [entry] = view.list_history("rule")

    assert (entry["type"], entry["userName"], entry["details"]["threshold"]) == ("ruleAdded", "Owner", 8)
