from tests.support.published_events import capture_published_events
from tests.support.responses import get_error


def test_revoked_invitation_cannot_be_accepted(owner, non_member, invitation_id):
    owner.delete(f"/invitations/{invitation_id}")

    assert non_member.post(f"/invitations/{invitation_id}/accept").status_code == 404


def test_recipient_can_decline(owner, non_member, device, invitation_id):
    non_member.delete(f"/invitations/{invitation_id}")

    assert owner.get(f"/devices/{device.id}/invitations").json["items"] == []


def test_unverified_account_cannot_decline(unverified_user, unverified_invitation_id):
    assert get_error(unverified_user.delete(f"/invitations/{unverified_invitation_id}")) == (403, "emailNotVerified")


def test_revocation_is_published_to_the_recipient(owner, non_member, invitation_id, database_url):
    with capture_published_events(database_url) as events:
        owner.delete(f"/invitations/{invitation_id}")

    assert events["invitations"] == {non_member.user.id}
