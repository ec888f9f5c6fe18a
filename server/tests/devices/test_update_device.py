import pytest

from tests.support.accounts import post_invitation
from tests.support.published_events import capture_published_events
from tests.support.responses import get_field_errors


def patch_name(client, device, name):
    return client.patch(f"/devices/{device.id}", {"name": name})


def test_members_see_the_new_name(owner, operator, device):
    patch_name(owner, device, " Freezer ")

    assert operator.get(f"/devices/{device.id}").json["name"] == "Freezer"


@pytest.mark.parametrize(
    ("length", "expected_errors"), [(0, {"name": "tooShort"}), (1, {}), (40, {}), (41, {"name": "tooLong"})]
)
def test_name_has_1_to_40_characters(owner, device, length, expected_errors):
    assert get_field_errors(patch_name(owner, device, "n" * length)) == expected_errors


def test_history_keeps_both_names(owner, device):
    patch_name(owner, device, "Freezer")

    [entry] = owner.get(f"/devices/{device.id}/history").json["items"]
    assert entry["type"] == "deviceRenamed"
    assert (entry["details"]["oldName"], entry["details"]["newName"]) == ("Cold room", "Freezer")


def test_unchanged_name_adds_no_history_entry(owner, device):
    patch_name(owner, device, device.name)

    assert owner.get(f"/devices/{device.id}/history").json["items"] == []


def test_rename_is_published_to_members_and_invited_users(owner, non_member, device, database_url):
    post_invitation(owner, device, non_member.user.email)

    with capture_published_events(database_url) as events:
        patch_name(owner, device, "Freezer")

    assert (events["device"], events["invitations"]) == ({device.id}, {non_member.user.id})
