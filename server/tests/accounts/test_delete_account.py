import pytest

from tests.support.accounts import (
    PASSWORD,
    deliver_pushes,
    post_invitation,
    post_sign_up,
    register_push_token,
    request_code,
    sign_in_with_password,
)
from tests.support.commands import post_relay_command
from tests.support.database import dump_database
from tests.support.published_events import capture_published_events
from tests.support.raised_alarms import raise_alarm
from tests.support.responses import get_error, get_field_errors, list_item_values


def delete_account(client, *confirmed_devices):
    device_ids = [str(device.id) for device in confirmed_devices]
    return client.delete("/me", {"password": PASSWORD, "confirmedDeviceIds": device_ids})


@pytest.fixture
def active_operator(operator, owner, device, webhook):
    """An operator who was notified of an alarm, acknowledged it and sent a command."""
    register_push_token(operator, "operator-phone")
    alarm = raise_alarm(owner, webhook, device)
    operator.post(f"/alarms/{alarm['id']}/acknowledge")
    post_relay_command(operator, device)
    return operator


def test_deletion_revokes_the_token(owner):
    assert delete_account(owner).status_code == 204
    assert owner.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("body", "expected_errors"),
    [({}, {"password": "required"}), ({"password": "wrong-password"}, {"password": "incorrect"})],
)
def test_deletion_needs_valid_credentials(owner, body, expected_errors):
    assert get_field_errors(owner.delete("/me", body)) == expected_errors


def test_every_owned_device_must_be_confirmed(owner, device, factory):
    factory.create_device(owner, "Greenhouse")

    assert get_error(delete_account(owner, device)) == (409, "ownedDevicesUnconfirmed")
    assert list_item_values(owner.get("/devices"), "name") == ["Cold room", "Greenhouse"]


def test_code_survives_an_unconfirmed_deletion(owner, device, gateways):
    code = request_code(owner, gateways)
    owner.delete("/me", {"code": code})

    assert owner.delete("/me", {"code": code, "confirmedDeviceIds": [str(device.id)]}).status_code == 204


def test_owned_device_is_deleted_and_released(owner, operator, device, scheduler, gateways):
    register_push_token(operator, "operator-phone")

    delete_account(owner, device)

    assert operator.get("/devices").json["items"] == []
    assert deliver_pushes(scheduler, gateways) == [("operator-phone", "Cold room was deleted")]
    assert gateways.relay_server.released_serials == [device.serial]


def test_operated_device_loses_only_the_membership(owner, operator, device):
    delete_account(operator, device)

    assert list_item_values(owner.get(f"/devices/{device.id}/members"), "displayName") == ["Owner"]


def test_other_phone_gets_one_last_push(owner, scheduler, gateways):
    register_push_token(owner, "first-phone")
    register_push_token(sign_in_with_password(owner), "second-phone")

    delete_account(owner)

    assert deliver_pushes(scheduler, gateways) == [("second-phone", "Alarms have stopped")]


def test_history_shows_deleted_user(owner, active_operator, device):
    delete_account(active_operator)

    entries = owner.get(f"/devices/{device.id}/history").json["items"]
    entry_types = {entry["type"] for entry in entries if entry["userName"] == "deleted user"}
    assert entry_types == {"command", "alarmAcknowledged", "memberLeft"}


def test_acknowledged_alarm_shows_deleted_user(owner, active_operator):
    delete_account(active_operator)

    assert list_item_values(owner.get("/alarms"), "ackByName") == ["deleted user"]


def test_last_operator_shows_deleted_user(owner, active_operator, device):
    delete_account(active_operator)

    assert owner.get(f"/devices/{device.id}").json["lastOperatorName"] == "deleted user"


def test_invitation_from_a_previous_owner_shows_deleted_user(owner, operator, non_member, device):
    post_invitation(owner, device, non_member.user.email)
    owner.patch(f"/devices/{device.id}/members/{operator.user.id}", {"role": "owner", "password": PASSWORD})

    delete_account(owner)

    assert list_item_values(non_member.get("/invitations"), "invitedByName") == ["deleted user"]


@pytest.mark.parametrize("personal_data", ["Operator", "operator@example.com", "operator-phone"])
def test_no_table_keeps_personal_data(active_operator, context_factory, personal_data):
    delete_account(active_operator)

    assert personal_data not in dump_database(context_factory.engine)


def test_address_can_sign_up_again(anonymous, operator):
    delete_account(operator)

    assert post_sign_up(anonymous, email=operator.user.email).status_code == 201


def test_deletion_is_published(operator, device, database_url):
    with capture_published_events(database_url) as events:
        delete_account(operator)

    assert events["access"] == {operator.user.id}
    assert events["deviceState"] == events["members"] == events["history"] == {device.id}
