import pytest

from farpanel.domain.ir_commands import find_toggle_failure, plan_ir_command


@pytest.mark.parametrize(
    ("requested_on", "detected_on", "slots", "expected_plan"),
    [
        (True, True, ["on"], "alreadyOn"),
        (True, True, [], "alreadyOn"),
        (False, False, ["toggle"], "alreadyOff"),
        (True, False, ["on", "off", "toggle"], "on"),
        (False, True, ["on", "off", "toggle"], "off"),
        (True, None, ["on", "toggle"], "on"),
        (False, None, ["off"], "off"),
        (True, False, ["off", "toggle"], "toggle"),
        (False, True, ["toggle"], "toggle"),
        (False, None, ["on", "toggle"], "irStateUnknown"),
        (True, False, ["off"], "irCodeMissing"),
        (False, None, [], "irCodeMissing"),
    ],
)
def test_plan_depends_on_the_state_and_the_learned_codes(requested_on, detected_on, slots, expected_plan):
    assert plan_ir_command(requested_on=requested_on, detected_on=detected_on, learned_slots=slots) == expected_plan


@pytest.mark.parametrize(
    ("requested_on", "detected_on", "device_online", "expected_failure"),
    [
        (True, True, True, None),
        (False, False, False, None),
        (True, False, True, "irStateUnchanged"),
        (False, True, True, "irStateUnchanged"),
        (False, None, True, "irStateUnknown"),
        (True, False, False, "irStateUnknown"),
    ],
)
def test_toggle_succeeds_only_in_the_requested_state(requested_on, detected_on, device_online, expected_failure):
    failure = find_toggle_failure(requested_on=requested_on, detected_on=detected_on, device_online=device_online)

    assert failure == expected_failure
