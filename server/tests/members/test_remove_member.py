from tests.support.factory import get_channel_id
from tests.support.published_events import capture_published_events
from tests.support.responses import get_error


def delete_member(client, device, member):
    return client.delete(f"/devices/{device.id}/members/{member.user.id}")


def get_history_summary(client, device):
    [entry] = client.get(f"/devices/{device.id}/history").json["items"]
    return entry["type"], entry["userName"], entry["targetUserName"]


def test_removed_member_loses_api_access(owner, operator, device):
    delete_member(owner, device, operator)

    assert operator.get(f"/devices/{device.id}").status_code == 404


def test_removal_publishes_the_access_change(owner, operator, device, database_url):
    with capture_published_events(database_url) as events:
        delete_member(owner, device, operator)

    assert (events["access"], events["members"]) == ({operator.user.id}, {device.id})


def test_history_names_the_owner_and_the_removed_member(owner, operator, device):
    delete_member(owner, device, operator)

    assert get_history_summary(owner, device) == ("memberRemoved", "Owner", "Operator")


def test_operator_can_leave(owner, operator, device):
    delete_member(operator, device, operator)

    assert operator.get("/devices").json["items"] == []
    assert get_history_summary(owner, device) == ("memberLeft", "Operator", None)


def test_owner_cannot_leave(owner, device):
    assert get_error(delete_member(owner, device, owner)) == (409, "ownerRequired")


def test_non_member_is_not_found(owner, non_member, device):
    assert get_error(delete_member(owner, device, non_member)) == (404, "notFound")


def test_member_who_joins_again_has_no_old_favorites(owner, operator, device, factory):
    assert operator.put(f"/me/favorites/{get_channel_id(device, 'relay')}").status_code == 204

    delete_member(owner, device, operator)
    factory.add_operator(device, operator)

    assert operator.get("/me/favorites").json["items"] == []
