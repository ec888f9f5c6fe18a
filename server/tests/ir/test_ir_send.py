import pytest

from farpanel.gateways.relay_server import NotDeliveredError
from tests.support.channels import get_channel, prepare_ir_entry
from tests.support.commands import get_outcome, press_ir_button


@pytest.fixture
def entry(online_device, view):
    return prepare_ir_entry(view, ["on", "off", "toggle"])


def test_on_is_not_transmitted_to_a_running_appliance(owner, entry, appliance, view):
    appliance.set_power(True)
    appliance.simulate_time(seconds=3)

    press_ir_button(owner, entry, "on")

    [history_entry] = view.list_history("command")
    assert (history_entry["command"]["status"], history_entry["command"]["skipReason"]) == ("done", "alreadyOn")
    assert appliance.list_transmitted_slots() == []


def test_off_is_not_transmitted_to_a_stopped_appliance(owner, entry, appliance):
    command = press_ir_button(owner, entry, "off")

    assert (command["status"], command["skipReason"]) == ("done", "alreadyOff")
    assert appliance.list_transmitted_slots() == []


def test_on_code_is_preferred_and_is_done_on_the_ack(owner, entry, appliance):
    appliance.is_receiver_blocked = True
    command = press_ir_button(owner, entry, "on")

    appliance.process_transmissions()

    assert appliance.list_transmitted_slots() == ["on"]
    assert get_outcome(owner, command) == ("done", None)


def test_off_code_is_transmitted_while_the_state_is_unknown(owner, appliance, view):
    unlinked_entry = prepare_ir_entry(view, ["off"], linkedCtIndex=None)

    press_ir_button(owner, unlinked_entry, "off")

    assert appliance.list_transmitted_slots() == ["off"]


def test_command_fails_without_a_usable_code(owner, appliance, view):
    command = press_ir_button(owner, prepare_ir_entry(view, ["off"]), "on")

    assert get_outcome(owner, command) == ("failed", "irCodeMissing")
    assert appliance.list_transmitted_slots() == []


def test_command_waits_for_a_running_3_second_interval(owner, entry, appliance):
    appliance.set_power(True)
    command = press_ir_button(owner, entry, "on")

    appliance.simulate_time(seconds=3)

    assert (command["status"], get_outcome(owner, command)) == ("pending", ("done", "alreadyOn"))
    assert appliance.list_transmitted_slots() == []


def test_state_settles_during_the_alarm_delay_of_a_restarted_scheduler(owner, entry, appliance, scheduler):
    scheduler.restart()
    appliance.set_power(True)
    press_ir_button(owner, entry, "off")

    appliance.simulate_time(seconds=3)

    assert appliance.list_transmitted_slots() == ["off"]


@pytest.mark.parametrize(("elapsed_seconds", "expected_slots"), [(4.999, ["on"]), (5, ["on", "off"])])
def test_command_waits_5_seconds_after_an_ack(owner, entry, appliance, scheduler, elapsed_seconds, expected_slots):
    press_ir_button(owner, entry, "on")
    appliance.process_transmissions()
    press_ir_button(owner, entry, "off")

    scheduler.advance_clock(seconds=elapsed_seconds)

    assert appliance.list_transmitted_slots() == expected_slots


@pytest.mark.parametrize(("elapsed_seconds", "expected_slots"), [(4.999, ["on"]), (5, ["on", "on"])])
def test_command_waits_5_seconds_after_a_timeout(owner, entry, appliance, scheduler, elapsed_seconds, expected_slots):
    press_ir_button(owner, entry, "on")
    scheduler.advance_clock(seconds=10)
    press_ir_button(owner, entry, "on")

    scheduler.advance_clock(seconds=elapsed_seconds)

    assert appliance.list_transmitted_slots() == expected_slots


def test_command_does_not_wait_after_an_undelivered_one(owner, entry, appliance, gateways):
    gateways.relay_server.error = NotDeliveredError("connection refused")
    press_ir_button(owner, entry, "on")
    gateways.relay_server.error = None

    press_ir_button(owner, entry, "on")

    assert appliance.list_transmitted_slots() == ["on", "on"]


def test_command_does_not_wait_after_a_skipped_one(owner, entry, appliance):
    press_ir_button(owner, entry, "off")

    press_ir_button(owner, entry, "on")

    assert appliance.list_transmitted_slots() == ["on"]


@pytest.mark.parametrize("slots", [["on", "off"], ["toggle"], ["on", "toggle"]])
def test_off_just_after_on_turns_the_appliance_off(owner, appliance, slots, view):
    entry = prepare_ir_entry(view, slots)
    commands = [press_ir_button(owner, entry, "on"), press_ir_button(owner, entry, "off")]

    appliance.simulate_time(seconds=12)

    assert [get_outcome(owner, command) for command in commands] == [("done", None)] * 2
    assert (len(appliance.list_transmitted_slots()), appliance.is_on) == (2, False)


@pytest.mark.parametrize("power_states", [[True], [True, False]])
def test_appliance_switched_by_its_own_remote_shows_its_state(entry, appliance, power_states, view):
    for is_on in power_states:
        appliance.set_power(is_on)
        appliance.simulate_time(seconds=3)

    assert get_channel(view, entry["id"])["state"]["on"] is power_states[-1]
