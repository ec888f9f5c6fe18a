import pytest

from tests.support.accounts import request_code
from tests.support.concurrency import run_concurrently
from tests.support.published_events import capture_published_events
from tests.support.responses import get_error


def post_acceptance(client, invitation_id):
    return client.post(f"/invitations/{invitation_id}/accept")


def test_recipient_becomes_an_operator(non_member, device, invitation_id):
    post_acceptance(non_member, invitation_id)

    assert non_member.get(f"/devices/{device.id}").json["role"] == "operator"


def test_unverified_account_cannot_accept(unverified_user, device, unverified_invitation_id):
    assert get_error(post_acceptance(unverified_user, unverified_invitation_id)) == (403, "emailNotVerified")
    assert unverified_user.get(f"/devices/{device.id}").status_code == 404


def test_account_can_accept_after_confirming_its_address(unverified_user, gateways, unverified_invitation_id):
    unverified_user.post("/me/email-confirmation", {"code": request_code(unverified_user, gateways)})

    assert post_acceptance(unverified_user, unverified_invitation_id).status_code == 204


def test_other_account_cannot_accept(factory, invitation_id):
    assert get_error(post_acceptance(factory.create_account(), invitation_id)) == (404, "notFound")


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 204), (0, 404)])
def test_invitation_expires_after_7_days(non_member, invitation_id, clock, offset_seconds, expected_status):
    clock.advance(days=7, seconds=offset_seconds)

    assert post_acceptance(non_member, invitation_id).status_code == expected_status


def test_removed_member_cannot_accept_again(owner, non_member, device, invitation_id):
    post_acceptance(non_member, invitation_id)
    owner.delete(f"/devices/{device.id}/members/{non_member.user.id}")

    assert post_acceptance(non_member, invitation_id).status_code == 404


def test_exactly_one_of_a_simultaneous_acceptance_and_revocation_succeeds(owner, non_member, invitation_id):
    responses = run_concurrently(
        lambda: post_acceptance(non_member, invitation_id), lambda: owner.delete(f"/invitations/{invitation_id}")
    )

    assert sorted(response.status_code for response in responses) == [204, 404]


def test_history_names_the_new_member(non_member, device, invitation_id):
    post_acceptance(non_member, invitation_id)

    entry = non_member.get(f"/devices/{device.id}/history").json["items"][0]
    assert (entry["type"], entry["userName"]) == ("memberJoined", "Non-member")


def test_acceptance_publishes_the_access_change(non_member, device, invitation_id, database_url):
    with capture_published_events(database_url) as events:
        post_acceptance(non_member, invitation_id)

    assert (events["access"], events["members"]) == ({non_member.user.id}, {device.id})
