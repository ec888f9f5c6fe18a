from datetime import timedelta

import pytest

from tests.support.accounts import post_invitation
from tests.support.factory import get_channel_id
from tests.support.raised_alarms import raise_alarm
from tests.support.responses import list_item_values

pytestmark = pytest.mark.usefixtures("operator")


@pytest.fixture
def used_device(owner, device, webhook):
    owner.patch(f"/channels/{get_channel_id(device, 'relay')}", {"name": "Compressor"})
    post_invitation(owner, device, "invited@example.com")
    raise_alarm(owner, webhook, device)
    return device


@pytest.fixture
def new_device(owner, non_member, used_device, gateways):
    """The response body of the next owner's claim."""
    owner.delete(f"/devices/{used_device.id}")
    gateways.relay_server.add_module(used_device.serial, "123456")
    return non_member.post("/devices", {"serial": used_device.serial, "pairingCode": "123456"}).json


def test_names_and_state_start_from_the_defaults(new_device):
    assert new_device["channels"][0]["name"] == "Relay 1"
    assert (new_device["temperature"], new_device["lastSeen"], new_device["activeAlarmCount"]) == (None, None, 0)


@pytest.mark.parametrize("path", ["/devices/{id}/alarm-rules", "/devices/{id}/invitations", "/alarms"])
def test_list_starts_empty(non_member, new_device, path):
    assert non_member.get(path.format(id=new_device["id"])).json["items"] == []


def test_readings_start_empty(non_member, new_device, clock):
    channel_id = next(channel["id"] for channel in new_device["channels"] if channel["kind"] == "temp")
    time_range = {"from": clock.now - timedelta(hours=1), "to": clock.now + timedelta(hours=1)}

    assert non_member.get(f"/channels/{channel_id}/readings", **time_range).json["items"] == []


def test_history_starts_with_the_new_claim(non_member, new_device):
    assert list_item_values(non_member.get(f"/devices/{new_device['id']}/history"), "type") == ["deviceAdded"]


def test_new_owner_is_the_only_member(non_member, new_device):
    assert list_item_values(non_member.get(f"/devices/{new_device['id']}/members"), "displayName") == ["Non-member"]
