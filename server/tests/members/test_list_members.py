from tests.support.accounts import register_push_token
from tests.support.responses import list_item_values


def test_owner_comes_first_and_operators_follow_by_name(owner, device, factory):
    for name in ("Night shift", "Day shift"):
        factory.add_operator(device, factory.create_account(name))

    response = owner.get(f"/devices/{device.id}/members")

    assert list_item_values(response, "displayName") == ["Owner", "Day shift", "Night shift"]
    assert list_item_values(response, "role") == ["owner", "operator", "operator"]


def test_member_without_a_registered_phone_is_marked(owner, operator, device):
    register_push_token(operator, "first-phone")
    register_push_token(operator, "second-phone")

    assert list_item_values(owner.get(f"/devices/{device.id}/members"), "reachableByPush") == [False, True]


def test_member_whose_phone_denies_notifications_is_marked(owner, operator, device):
    register_push_token(operator, "phone")

    register_push_token(operator, "phone", notificationsAllowed=False)

    assert list_item_values(owner.get(f"/devices/{device.id}/members"), "reachableByPush") == [False, False]
