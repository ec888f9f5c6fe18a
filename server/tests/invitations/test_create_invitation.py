from unittest.mock import ANY

import pytest

from tests.support.accounts import post_invitation
from tests.support.published_events import capture_published_events
from tests.support.responses import get_field_errors, get_retry_after_seconds, list_item_values


def post_invitations(client, device, count):
    for index in range(count):
        assert post_invitation(client, device, f"invited{index}@example.com").status_code == 201


@pytest.mark.usefixtures("non_member")
@pytest.mark.parametrize("email", ["non-member@example.com", "unknown@example.com"])
def test_response_is_the_same_whether_or_not_the_account_exists(owner, device, email):
    assert post_invitation(owner, device, email).json == {
        "id": ANY,
        "deviceId": str(device.id),
        "deviceName": "Cold room",
        "email": email,
        "invitedByName": "Owner",
        "expiresAt": "2027-01-15T12:00:00Z",
    }


@pytest.mark.usefixtures("invitation_id")
def test_history_does_not_reveal_the_invited_account(owner, device):
    [entry] = owner.get(f"/devices/{device.id}/history").json["items"]

    assert (entry["type"], entry["userName"], entry["targetUserName"]) == ("memberInvited", "Owner", None)


def test_pasted_address_gets_an_email_that_names_the_sender_and_the_device(owner, device, scheduler, gateways):
    post_invitation(owner, device, " Invited@Example.com ")
    scheduler.run_due_work()

    [mail] = gateways.mail.sent_mails
    assert mail.recipient == "invited@example.com"
    assert mail.body.startswith("Owner invited you to “Cold room”")


@pytest.mark.usefixtures("invitation_id")
def test_invitation_alone_grants_nothing(non_member, device):
    assert non_member.get(f"/devices/{device.id}").status_code == 404


@pytest.mark.usefixtures("operator")
@pytest.mark.parametrize("email", [" Owner@Example.com ", "operator@example.com"])
def test_member_cannot_be_invited(owner, device, email):
    assert get_field_errors(post_invitation(owner, device, email)) == {"email": "duplicate"}


def test_malformed_address_is_refused(owner, device):
    assert get_field_errors(post_invitation(owner, device, "invited@")) == {"email": "invalid"}


@pytest.mark.usefixtures("invitation_id")
def test_inviting_again_renews_the_invitation(owner, non_member, device, clock):
    clock.advance(days=8)

    post_invitation(owner, device, non_member.user.email)

    assert list_item_values(non_member.get("/invitations"), "expiresAt") == ["2027-01-23T12:00:00Z"]


def test_21st_invitation_of_an_account_in_a_day_is_rate_limited(owner, device, factory):
    post_invitations(owner, factory.create_device(owner), 20)

    assert get_retry_after_seconds(post_invitation(owner, device, "invited@example.com")) == 24 * 3600


def test_limit_ends_after_a_day(owner, device, clock):
    post_invitations(owner, device, 20)
    clock.advance(days=1)

    assert post_invitation(owner, device, "invited@example.com").status_code == 201


def test_invitation_is_published_to_the_owner_and_the_recipient(owner, non_member, device, database_url):
    with capture_published_events(database_url) as events:
        post_invitation(owner, device, non_member.user.email)

    assert (events["members"], events["invitations"]) == ({device.id}, {non_member.user.id})
