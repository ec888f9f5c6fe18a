import pytest

from tests.support.channels import IR_PAYLOADS, get_channel, prepare_ir_entry
from tests.support.commands import list_sent_commands, press_ir_button
from tests.support.factory import get_channel_id
from tests.support.responses import get_field_errors


@pytest.fixture
def entry(online_device, view):
    return prepare_ir_entry(view, ["on"])


def save_code(client, channel_id, slot, payload):
    return client.put(f"/channels/{channel_id}/ir-codes/{slot}", {"payload": payload})


def test_saved_code_is_listed_on_its_entry(operator, entry):
    response = save_code(operator, entry["id"], "off", IR_PAYLOADS["off"])

    assert {code["slot"] for code in response.json["irCodes"]} == {"on", "off"}


def test_saved_code_replaces_the_one_in_its_slot(operator, entry, gateways):
    save_code(operator, entry["id"], "on", "AAAA")

    press_ir_button(operator, entry, "on")

    assert [command.payload for command in list_sent_commands(gateways)] == ["AAAA"]


def test_saving_a_code_is_recorded(entry, view):
    [history_entry] = view.list_history("irCodeSaved")

    assert (history_entry["channel"]["id"], history_entry["details"]["slot"]) == (entry["id"], "on")


def test_removing_a_code_keeps_the_other_slots(operator, entry, view):
    save_code(operator, entry["id"], "off", IR_PAYLOADS["off"])

    operator.delete(f"/channels/{entry['id']}/ir-codes/on")

    assert [code["slot"] for code in get_channel(view, entry["id"])["irCodes"]] == ["off"]


def test_removing_a_code_twice_is_recorded_once(operator, entry, view):
    responses = [operator.delete(f"/channels/{entry['id']}/ir-codes/on") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert len(view.list_history("irCodeRemoved")) == 1


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (4, 200), (5, 422), (8192, 200), (8196, 422)])
def test_payload_is_base64_of_at_most_8192_characters(operator, entry, length, expected_status):
    assert save_code(operator, entry["id"], "on", "A" * length).status_code == expected_status


def test_unknown_slot_is_refused(operator, entry):
    response = save_code(operator, entry["id"], "mute", "AAAA")

    assert get_field_errors(response) == {"slot": "invalid"}


def test_relay_cannot_have_a_code(owner, device):
    assert save_code(owner, get_channel_id(device, "relay"), "on", "AAAA").status_code == 422


def test_non_member_cannot_save_a_code(non_member, entry):
    assert save_code(non_member, entry["id"], "on", "AAAA").status_code == 404
