from datetime import datetime, timedelta
from functools import partial
from uuid import UUID, uuid4

import pytest

from farpanel.gateways.relay_server import SetCommand
from tests.support.channels import get_channel
from tests.support.commands import list_sent_commands, post_analog_command, post_command, post_relay_command
from tests.support.concurrency import run_concurrently
from tests.support.factory import get_channel_id
from tests.support.responses import get_error, get_field_errors


def test_relay_command_is_sent_with_an_absolute_value_and_its_deadline(operator, online_device, gateways, clock):
    response = post_relay_command(operator, online_device, index=2, value=0)

    expected = SetCommand(id=UUID(response.json["id"]), expires_at=clock.now + timedelta(seconds=10), index=2, on=False)
    assert (response.status_code, response.json["status"]) == (201, "pending")
    assert gateways.relay_server.sent_commands == [(online_device.serial, expected)]


@pytest.mark.parametrize(("percent", "raw_value"), [(0, 0), (30, 1229), (100, 4095)])
def test_analog_command_is_sent_as_a_raw_value(owner, online_device, gateways, percent, raw_value):
    post_analog_command(owner, online_device, percent, index=1)

    assert [(command.index, command.raw_value) for command in list_sent_commands(gateways)] == [(1, raw_value)]


def test_command_sets_the_last_operator(owner, operator, online_device, clock):
    post_relay_command(operator, online_device)

    device = owner.get(f"/devices/{online_device.id}").json

    assert (device["lastOperatorName"], datetime.fromisoformat(device["lastOperatedAt"])) == ("Operator", clock.now)


def test_command_increases_the_revision_of_the_device(owner, online_device):
    previous_revision = owner.get(f"/devices/{online_device.id}").json["revision"]

    post_relay_command(owner, online_device)

    assert owner.get(f"/devices/{online_device.id}").json["revision"] > previous_revision


def test_control_of_the_test_device_passes_to_the_last_guest(factory, guest, shared_device, webhook):
    other_guest = factory.create_guest()
    webhook.post_report(shared_device)
    post_relay_command(guest, shared_device)

    post_relay_command(other_guest, shared_device, index=1)

    assert guest.get(f"/devices/{shared_device.id}").json["lastOperatorId"] == str(other_guest.user.id)


def test_command_has_one_history_entry_with_its_current_status(owner, online_device, webhook, view):
    command = post_relay_command(owner, online_device).json

    webhook.post_ack(online_device, command["id"])

    [entry] = view.list_history("command")
    assert (entry["userName"], entry["channel"]["name"], entry["command"]["status"]) == ("Owner", "Relay 1", "done")


def test_channel_state_follows_reports_and_not_commands(owner, online_device, webhook, view):
    command = post_relay_command(owner, online_device, value=1).json

    webhook.post_ack(online_device, command["id"])

    assert get_channel(view, command["channelId"])["state"]["on"] is False


def test_command_to_an_offline_device_is_refused(owner, device, gateways):
    response = post_relay_command(owner, device)

    assert get_error(response) == (409, "deviceOffline")
    assert list_sent_commands(gateways) == []


def test_non_member_cannot_send_a_command(non_member, online_device, gateways):
    assert post_relay_command(non_member, online_device).status_code == 404
    assert list_sent_commands(gateways) == []


def test_non_member_cannot_read_a_command(owner, non_member, online_device):
    command = post_relay_command(owner, online_device).json

    assert non_member.get(f"/commands/{command['id']}").status_code == 404


def test_repeated_id_returns_the_same_command_and_sends_nothing(owner, online_device, gateways, clock):
    command = post_relay_command(owner, online_device).json
    clock.advance(seconds=1)

    response = post_relay_command(owner, online_device, id=command["id"])

    assert response.json == command
    assert len(list_sent_commands(gateways)) == 1


def test_repeated_id_sends_nothing_after_a_timeout(owner, online_device, gateways, scheduler):
    command = post_relay_command(owner, online_device).json
    scheduler.advance_clock(seconds=10)

    response = post_relay_command(owner, online_device, id=command["id"])

    assert response.json["status"] == "timeout"
    assert len(list_sent_commands(gateways)) == 1


def test_same_id_posted_concurrently_is_sent_once(owner, online_device, gateways, view):
    post_same_command = partial(post_relay_command, owner, online_device, id=str(uuid4()))

    responses = run_concurrently(*[post_same_command] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert len(list_sent_commands(gateways)) == 1
    assert len(view.list_history("command")) == 1


def test_id_of_another_user_is_refused(owner, operator, online_device):
    command = post_relay_command(owner, online_device).json

    response = post_relay_command(operator, online_device, id=command["id"])

    assert get_error(response) == (409, "commandIdInUse")


def test_same_id_posted_concurrently_to_two_devices_is_accepted_once(owner, online_device, shared_device, webhook):
    webhook.post_report(shared_device)
    post_to_device = partial(post_relay_command, owner, id=str(uuid4()))

    responses = run_concurrently(partial(post_to_device, online_device), partial(post_to_device, shared_device))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("command_type", "kind", "fields", "field_name", "field_code"),
    [
        ("set", "relay", {}, "value", "required"),
        ("set", "relay", {"value": 2}, "value", "outOfRange"),
        ("set", "relay", {"value": True}, "value", "invalid"),
        ("set", "relay", {"value": 1, "channelId": None}, "channelId", "required"),
        ("set", "relay", {"value": 1, "connType": "modem"}, "connType", "invalid"),
        ("set", "relay", {"value": 1, "password": "12345678"}, "password", "invalid"),
        ("set", "voltIn", {"value": 1}, "channelId", "invalid"),
        ("set", "dac", {"value": 1}, "channelId", "invalid"),
        ("setAnalog", "dac", {"value": -1}, "value", "outOfRange"),
        ("setAnalog", "dac", {"value": 101}, "value", "outOfRange"),
        ("setAnalog", "dac", {"value": 12.5}, "value", "invalid"),
        ("irSend", "relay", {"value": 1}, "channelId", "invalid"),
    ],
)
def test_invalid_field_is_named(owner, online_device, gateways, command_type, kind, fields, field_name, field_code):
    body = {"channelId": get_channel_id(online_device, kind)} | fields

    response = post_command(owner, online_device, command_type, **body)

    assert get_field_errors(response) == {field_name: field_code}
    assert list_sent_commands(gateways) == []


def test_channel_of_another_device_is_refused(owner, online_device, shared_device):
    response = post_relay_command(owner, online_device, channelId=get_channel_id(shared_device, "relay"))

    assert get_field_errors(response) == {"channelId": "invalid"}
