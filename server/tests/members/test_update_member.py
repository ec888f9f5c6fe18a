import pytest

from tests.support.accounts import PASSWORD, request_code
from tests.support.concurrency import run_concurrently
from tests.support.published_events import capture_published_events
from tests.support.responses import get_error, get_field_errors


def patch_role(client, device, member, role, **credentials):
    return client.patch(f"/devices/{device.id}/members/{member.user.id}", {"role": role} | credentials)


def transfer_device(client, device, member):
    return patch_role(client, device, member, "owner", password=PASSWORD)


def test_transfer_swaps_the_roles(owner, operator, device):
    assert transfer_device(owner, device, operator).json["role"] == "owner"

    previous_owner_view = owner.get(f"/devices/{device.id}").json
    assert (previous_owner_view["role"], previous_owner_view["ownerId"]) == ("operator", str(operator.user.id))


def test_fresh_code_authorizes_a_transfer(owner, operator, device, gateways):
    assert patch_role(owner, device, operator, "owner", code=request_code(owner, gateways)).json["role"] == "owner"


@pytest.mark.parametrize(
    ("credentials", "expected_errors"),
    [({}, {"password": "required"}), ({"password": "wrong-password"}, {"password": "incorrect"})],
)
def test_transfer_needs_valid_credentials(owner, operator, device, credentials, expected_errors):
    assert get_field_errors(patch_role(owner, device, operator, "owner", **credentials)) == expected_errors


def test_transfer_to_a_non_member_is_not_found(owner, non_member, device):
    assert get_error(transfer_device(owner, device, non_member)) == (404, "notFound")


def test_owner_cannot_become_an_operator_without_a_transfer(owner, device):
    assert get_error(patch_role(owner, device, owner, "operator")) == (409, "ownerRequired")


def test_unchanged_role_needs_no_credentials(owner, operator, device):
    assert patch_role(owner, device, operator, "operator").json["role"] == "operator"
    assert patch_role(owner, device, owner, "owner").json["role"] == "owner"


def test_exactly_one_of_two_simultaneous_transfers_succeeds(owner, operator, device, factory):
    second_operator = factory.create_account()
    factory.add_operator(device, second_operator)

    responses = run_concurrently(
        lambda: transfer_device(owner, device, operator), lambda: transfer_device(owner, device, second_operator)
    )

    assert sorted(response.status_code for response in responses) == [200, 403]


def test_history_names_both_owners(owner, operator, device):
    transfer_device(owner, device, operator)

    [entry] = owner.get(f"/devices/{device.id}/history").json["items"]
    assert (entry["type"], entry["userName"], entry["targetUserName"]) == ("ownershipTransferred", "Owner", "Operator")


def test_transfer_publishes_the_access_change_of_both(owner, operator, device, database_url):
    with capture_published_events(database_url) as events:
        transfer_device(owner, device, operator)

    assert events["access"] == {owner.user.id, operator.user.id}
