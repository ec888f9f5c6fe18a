import pytest

from tests.support.accounts import post_code, post_invitation, request_code
from tests.support.api_client import ApiClient
from tests.support.responses import list_item_values


def test_list_holds_only_the_invitations_to_the_caller(owner, non_member, device, invitation_id):
    post_invitation(owner, device, "invited@example.com")

    assert list_item_values(non_member.get("/invitations"), "id") == [invitation_id]


@pytest.mark.usefixtures("unverified_invitation_id")
def test_unverified_account_sees_no_invitation(unverified_user):
    assert unverified_user.get("/invitations").json["items"] == []


def test_account_created_later_sees_the_invitation(app, anonymous, owner, device, gateways):
    post_invitation(owner, device, "invited@example.com")

    response = post_code(anonymous, "invited@example.com", request_code(anonymous, gateways, "invited@example.com"))

    assert list_item_values(ApiClient(app, response.json["token"]).get("/invitations"), "deviceName") == ["Cold room"]
