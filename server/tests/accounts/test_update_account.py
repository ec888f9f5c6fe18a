import pytest

from tests.support.published_events import capture_published_events
from tests.support.responses import get_field_errors


def test_display_name_is_trimmed_and_saved(owner):
    owner.patch("/me", {"displayName": " Site manager "})

    assert owner.get("/me").json["displayName"] == "Site manager"


def test_absent_field_stays_unchanged(owner):
    owner.patch("/me", {"alarmEmailsEnabled": False})

    account = owner.get("/me").json
    assert (account["alarmEmailsEnabled"], account["displayName"]) == (False, "Owner")


@pytest.mark.parametrize(
    ("length", "expected_errors"),
    [(0, {"displayName": "tooShort"}), (1, {}), (40, {}), (41, {"displayName": "tooLong"})],
)
def test_display_name_has_1_to_40_characters(owner, length, expected_errors):
    assert get_field_errors(owner.patch("/me", {"displayName": "n" * length})) == expected_errors


def test_verification_cannot_be_set_directly(unverified_user):
    assert get_field_errors(unverified_user.patch("/me", {"emailVerified": True})) == {"emailVerified": "invalid"}


def test_new_name_is_published_wherever_it_appears(operator, device, database_url):
    with capture_published_events(database_url) as events:
        operator.patch("/me", {"displayName": "Night shift"})

    assert events["account"] == {operator.user.id}
    assert events["deviceState"] == events["members"] == events["history"] == events["alarms"] == {device.id}
