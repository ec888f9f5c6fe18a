import pytest

from tests.support.accounts import post_invitation
from tests.support.responses import list_item_values


def test_list_holds_only_the_invitations_of_the_device(owner, device, factory, invitation_id):
    post_invitation(owner, factory.create_device(owner), "invited@example.com")

    assert list_item_values(owner.get(f"/devices/{device.id}/invitations"), "id") == [invitation_id]


@pytest.mark.usefixtures("invitation_id")
def test_expired_invitation_is_not_listed(owner, device, clock):
    clock.advance(days=7)

    assert owner.get(f"/devices/{device.id}/invitations").json["items"] == []
