from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from dev.simulator.equipment import IR_PAYLOADS
from dev.simulator.module import SimulatedModule
from dev.simulator.schemas import COMMAND_ADAPTER, ModuleDefinition, ModuleUpdate

NOW = datetime(2027, 1, 8, 14, 32, tzinfo=UTC)


def create_claimed_module(**fields):
    """Return the module and the list that receives its events after the claim."""
    events = []
    module = SimulatedModule(
        ModuleDefinition(serial="A4CF12B03E7D", pairing_code="012345", **fields), events.extend, NOW
    )
    module.accept_claim(NOW)
    events.clear()
    return module, events


def create_command(command_type, **fields):
    expires_at = NOW + timedelta(seconds=10)
    return COMMAND_ADAPTER.validate_python({"id": uuid4(), "type": command_type, "expiresAt": expires_at, **fields})


def create_relay_command(on=True):
    return create_command("set", index=0, on=on)


def get_event_types(events):
    return [event["type"] for event in events]


def test_report_with_the_effect_precedes_the_ack():
    module, events = create_claimed_module()

    module.receive_command(create_relay_command(), NOW)

    report, ack = events
    assert (report["relay"], ack["status"]) == ([True, False, False], "done")


def test_first_relay_draws_current_through_the_first_ct():
    module, events = create_claimed_module()

    module.receive_command(create_relay_command(), NOW)

    assert events[0]["ct"] == pytest.approx([1.2, 0], abs=0.05)


def test_repeated_command_id_runs_once():
    module, events = create_claimed_module()
    command = create_command("irSend", payload=IR_PAYLOADS["toggle"])

    module.receive_command(command, NOW)
    module.receive_command(command, NOW)

    assert get_event_types(events) == ["report", "ack"]


def test_expired_command_is_discarded():
    module, events = create_claimed_module()

    module.receive_command(create_relay_command(), NOW + timedelta(seconds=11))

    assert events == []


def test_drop_acks_prevents_the_effect_and_the_ack():
    module, events = create_claimed_module(drop_acks=True)

    module.receive_command(create_relay_command(), NOW)
    module.advance_time(NOW + timedelta(seconds=30))

    [report] = events
    assert report["relay"] == [False, False, False]


def test_fail_commands_yields_only_a_failed_ack():
    module, events = create_claimed_module(fail_commands=True)

    module.receive_command(create_relay_command(), NOW)

    assert [event["status"] for event in events] == ["failed"]


@pytest.mark.parametrize(("elapsed_ms", "expected_types"), [(1999, []), (2000, ["report", "ack"])])
def test_reply_waits_for_the_reply_delay(elapsed_ms, expected_types):
    module, events = create_claimed_module(reply_delay_ms=2000)

    module.receive_command(create_relay_command(), NOW)
    module.advance_time(NOW + timedelta(milliseconds=elapsed_ms))

    assert get_event_types(events) == expected_types


@pytest.mark.parametrize(
    ("controls", "button", "expected_amps"),
    [
        ({"appliance_on": False}, "on", 0.52),
        ({"appliance_on": True}, "on", 0.52),
        ({"appliance_on": True}, "off", 0),
        ({"appliance_on": False}, "toggle", 0.52),
        ({"appliance_on": True}, "toggle", 0),
        ({"ignore_ir": True}, "on", 0),
    ],
)
def test_ir_code_switches_the_appliance_on_the_second_ct(controls, button, expected_amps):
    module, events = create_claimed_module(**controls)

    module.receive_command(create_command("irSend", payload=IR_PAYLOADS[button]), NOW)

    assert events[0]["ct"][1] == pytest.approx(expected_amps, abs=0.03)


def test_learn_ack_holds_the_payload_of_the_pressed_button():
    module, events = create_claimed_module()
    module.receive_command(create_command("irLearn", windowSec=20), NOW)

    module.receive_ir_signal("off", NOW + timedelta(seconds=19))

    assert [event["payload"] for event in events] == [IR_PAYLOADS["off"]]


def test_learn_fails_when_the_signal_comes_after_the_window():
    module, events = create_claimed_module()
    module.receive_command(create_command("irLearn", windowSec=20), NOW)

    module.receive_ir_signal("off", NOW + timedelta(seconds=20))

    assert [event["status"] for event in events] == ["failed"]


def test_offline_module_sends_one_disconnect_and_no_reports():
    module, events = create_claimed_module()

    module.update_controls(ModuleUpdate(online=False), NOW)
    module.update_controls(ModuleUpdate(drop_acks=True), NOW)
    module.advance_time(NOW + timedelta(minutes=1))

    assert get_event_types(events) == ["disconnect"]


def test_disabled_reporting_sends_no_events():
    module, events = create_claimed_module(reporting_enabled=False)

    module.receive_command(create_relay_command(), NOW)
    module.update_controls(ModuleUpdate(online=False), NOW)

    assert events == []


def test_report_overrides_are_reported_at_once():
    module, events = create_claimed_module()

    module.update_controls(ModuleUpdate(report_overrides={"temp": 9, "hum": None}), NOW)

    assert [(event["temp"], event["hum"]) for event in events] == [(9, None)]


def test_reports_at_the_same_instant_have_increasing_timestamps():
    module, events = create_claimed_module()

    module.update_controls(ModuleUpdate(appliance_on=True), NOW)
    module.update_controls(ModuleUpdate(appliance_on=False), NOW)

    assert events[0]["measuredAt"] < events[1]["measuredAt"]


@pytest.mark.parametrize(("is_compressor_on", "expected_temp"), [(True, 3.6), (False, 18)])
def test_cold_room_temperature_follows_its_compressor(is_compressor_on, expected_temp):
    module, events = create_claimed_module(profile="coldRoom")

    module.receive_command(create_relay_command(is_compressor_on), NOW)
    module.advance_time(NOW + timedelta(hours=8))

    assert events[-1]["temp"] == pytest.approx(expected_temp, abs=3)
