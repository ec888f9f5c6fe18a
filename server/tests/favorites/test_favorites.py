import pytest

from tests.support.channels import prepare_ir_entry
from tests.support.factory import get_channel_id
from tests.support.published_events import capture_published_events
from tests.support.responses import list_item_values


@pytest.fixture
def channel_id(device):
    return get_channel_id(device, "relay")


def list_favorite_ids(client):
    return list_item_values(client.get("/me/favorites"), "channelId")


def test_starred_channel_is_listed_with_its_device(operator, device, channel_id):
    response = operator.put(f"/me/favorites/{channel_id}")

    assert response.status_code == 204
    assert operator.get("/me/favorites").json["items"] == [{"deviceId": str(device.id), "channelId": channel_id}]


def test_favorites_of_all_devices_keep_the_order_of_their_first_star(owner, device, shared_device, clock):
    channel_ids = [get_channel_id(device, "temp"), get_channel_id(shared_device, "dac"), get_channel_id(device, "ct")]

    for channel_id in [*channel_ids, channel_ids[0]]:
        owner.put(f"/me/favorites/{channel_id}")
        clock.advance(seconds=1)

    assert list_favorite_ids(owner) == channel_ids


def test_unstarring_affects_only_the_caller(owner, operator, channel_id):
    owner.put(f"/me/favorites/{channel_id}")
    operator.put(f"/me/favorites/{channel_id}")

    owner.delete(f"/me/favorites/{channel_id}")

    assert (list_favorite_ids(owner), list_favorite_ids(operator)) == ([], [channel_id])


def test_unstarring_a_channel_without_a_star_succeeds(owner, channel_id):
    assert owner.delete(f"/me/favorites/{channel_id}").status_code == 204


def test_removed_member_no_longer_sees_the_favorite(owner, operator, device, channel_id):
    operator.put(f"/me/favorites/{channel_id}")

    owner.delete(f"/devices/{device.id}/members/{operator.user.id}")

    assert list_favorite_ids(operator) == []


def test_deleted_ir_entry_leaves_the_favorites_of_every_member(owner, operator, view):
    entry = prepare_ir_entry(view)
    operator.put(f"/me/favorites/{entry['id']}")

    owner.delete(f"/channels/{entry['id']}")

    assert list_favorite_ids(operator) == []


def test_non_member_cannot_star_a_channel(non_member, channel_id):
    assert non_member.put(f"/me/favorites/{channel_id}").status_code == 404


def test_guest_has_no_favorites(guest, shared_device):
    assert guest.put(f"/me/favorites/{get_channel_id(shared_device, 'relay')}").status_code == 403
    assert guest.get("/me/favorites").status_code == 403


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_change_is_published_to_the_account(owner, channel_id, database_url, method):
    with capture_published_events(database_url) as events:
        owner.request(method, f"/me/favorites/{channel_id}")

    assert events == {"favorites": {owner.user.id}}
