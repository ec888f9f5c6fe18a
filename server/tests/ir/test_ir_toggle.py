from functools import partial

import pytest

from tests.support.channels import prepare_ir_entry
from tests.support.commands import get_outcome, press_ir_button
from tests.support.concurrency import run_concurrently


@pytest.fixture
def entry(online_device, view):
    return prepare_ir_entry(view, ["toggle"])


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(4.999, "pending"), (5, "done")])
def test_toggle_is_checked_5_seconds_after_its_ack(
    owner, entry, appliance, scheduler, elapsed_seconds, expected_status
):
    command = press_ir_button(owner, entry, "on")
    appliance.process_transmissions()

    scheduler.advance_clock(seconds=elapsed_seconds)

    assert get_outcome(owner, command) == (expected_status, None)


def test_blocked_toggle_is_sent_once_and_fails(owner, entry, appliance):
    appliance.is_receiver_blocked = True
    command = press_ir_button(owner, entry, "on")

    appliance.simulate_time(seconds=15)

    assert get_outcome(owner, command) == ("failed", "irStateUnchanged")
    assert appliance.list_transmitted_slots() == ["toggle"]


def test_two_users_who_press_on_together_cause_one_toggle(owner, operator, entry, appliance):
    commands = run_concurrently(*[partial(press_ir_button, client, entry, "on") for client in (owner, operator)])

    appliance.simulate_time(seconds=10)

    assert {get_outcome(owner, command) for command in commands} == {("done", None), ("done", "alreadyOn")}
    assert (appliance.list_transmitted_slots(), appliance.is_on) == (["toggle"], True)


def test_deadline_of_a_toggle_covers_its_ack_only(owner, entry, appliance, scheduler):
    command = press_ir_button(owner, entry, "on")
    scheduler.advance_clock(seconds=9)

    appliance.simulate_time(seconds=5)

    assert get_outcome(owner, command) == ("done", None)


def test_check_waits_for_an_appliance_that_starts_slowly(owner, entry, appliance):
    appliance.is_receiver_blocked = True
    command = press_ir_button(owner, entry, "on")
    appliance.simulate_time(seconds=4)

    appliance.set_power(True)
    appliance.simulate_time(seconds=3)

    assert get_outcome(owner, command) == ("done", None)


def test_unacknowledged_toggle_times_out(owner, entry, scheduler):
    command = press_ir_button(owner, entry, "on")

    scheduler.advance_clock(seconds=10)

    assert get_outcome(owner, command) == ("timeout", None)


def test_failed_ack_fails_a_toggle_at_once(owner, online_device, entry, webhook):
    command = press_ir_button(owner, entry, "on")

    webhook.post_ack(online_device, command["id"], "failed", error="Module fault")

    assert get_outcome(owner, command) == ("failed", "deviceError")


def test_toggle_is_not_sent_without_a_linked_ct(owner, appliance, view):
    command = press_ir_button(owner, prepare_ir_entry(view, ["toggle"], linkedCtIndex=None), "on")

    assert get_outcome(owner, command) == ("failed", "irStateUnknown")
    assert appliance.list_transmitted_slots() == []


def test_toggle_is_not_sent_while_the_ct_is_unreadable(owner, online_device, entry, appliance, webhook, clock):
    clock.advance(seconds=1)
    webhook.post_report(online_device, ct=[None, 0])

    command = press_ir_button(owner, entry, "on")

    assert get_outcome(owner, command) == ("failed", "irStateUnknown")
    assert appliance.list_transmitted_slots() == []


def test_result_is_unknown_if_the_device_goes_offline_before_the_check(owner, online_device, entry, webhook, scheduler):
    command = press_ir_button(owner, entry, "on")
    webhook.post_ack(online_device, command["id"])
    scheduler.advance_clock(seconds=1)
    webhook.post_disconnect(online_device)

    scheduler.advance_clock(seconds=4)

    assert get_outcome(owner, command) == ("failed", "irStateUnknown")


def test_result_is_unknown_if_the_entry_is_deleted_before_the_check(owner, entry, appliance):
    command = press_ir_button(owner, entry, "on")
    appliance.simulate_time(seconds=1)
    owner.delete(f"/channels/{entry['id']}")

    appliance.simulate_time(seconds=4)

    assert get_outcome(owner, command) == ("failed", "irStateUnknown")
