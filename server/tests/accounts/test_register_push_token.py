import pytest

from tests.support.accounts import deliver_pushes, is_push_token_registered, register_push_token
from tests.support.published_events import capture_published_events
from tests.support.responses import get_field_errors


def test_token_belongs_to_the_last_account_that_registered_it(owner, non_member):
    register_push_token(owner, "first-phone")

    register_push_token(non_member, "first-phone")

    assert not is_push_token_registered(owner, "first-phone")
    assert is_push_token_registered(non_member, "first-phone")


def test_late_sign_out_of_the_previous_account_keeps_the_token(owner, non_member):
    register_push_token(owner, "first-phone")
    register_push_token(non_member, "first-phone")

    owner.post("/auth/sign-out")

    assert is_push_token_registered(non_member, "first-phone")


def test_member_lists_of_both_accounts_are_published(owner, device, non_member, factory, database_url):
    other_device = factory.create_device(non_member)
    register_push_token(owner, "first-phone")

    with capture_published_events(database_url) as events:
        register_push_token(non_member, "first-phone")

    assert events["members"] == {device.id, other_device.id}


def test_51st_token_revokes_the_oldest(owner, clock, scheduler, gateways):
    for index in range(51):
        register_push_token(owner, f"phone-{index}")
        clock.advance(seconds=1)

    assert deliver_pushes(scheduler, gateways) == [("phone-0", "Alarms have stopped")]


@pytest.mark.parametrize(
    ("token", "platform", "expected_errors"),
    [
        ("", "ios", {"token": "tooShort"}),
        pytest.param("t" * 1024, "ios", {}, id="1024 characters"),
        pytest.param("t" * 1025, "ios", {"token": "tooLong"}, id="1025 characters"),
        ("two words", "ios", {"token": "invalid"}),
        ("first-phone", "web", {"platform": "invalid"}),
    ],
)
def test_field_limits(owner, token, platform, expected_errors):
    assert get_field_errors(register_push_token(owner, token, platform)) == expected_errors
