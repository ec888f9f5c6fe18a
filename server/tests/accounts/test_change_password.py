import pytest

from tests.support.accounts import (
    PASSWORD,
    deliver_pushes,
    is_push_token_registered,
    post_sign_in,
    register_push_token,
    request_code,
    sign_in_with_code,
    sign_in_with_password,
)
from tests.support.concurrency import run_concurrently
from tests.support.published_events import capture_published_events
from tests.support.responses import get_field_errors

NEW_PASSWORD = "replacement-password"


def put_password(client, **fields):
    return client.put("/me/password", {"newPassword": NEW_PASSWORD} | fields)


def test_new_password_replaces_the_old_one(anonymous, owner):
    put_password(owner, password=PASSWORD)

    assert post_sign_in(anonymous, owner.user.email, NEW_PASSWORD).status_code == 200
    assert post_sign_in(anonymous, owner.user.email, PASSWORD).status_code == 401


@pytest.mark.parametrize(
    ("credentials", "expected_errors"),
    [
        ({}, {"password": "required"}),
        ({"password": "wrong-password"}, {"password": "incorrect"}),
        ({"code": "000000"}, {"code": "incorrect"}),
    ],
)
def test_change_needs_valid_credentials(owner, credentials, expected_errors):
    assert get_field_errors(put_password(owner, **credentials)) == expected_errors
    assert post_sign_in(owner, owner.user.email, PASSWORD).status_code == 200


def test_fresh_code_authorizes_one_change(owner, gateways):
    code = request_code(owner, gateways)

    assert put_password(owner, code=code).status_code == 200
    assert get_field_errors(put_password(owner, code=code)) == {"code": "incorrect"}


@pytest.mark.parametrize(("elapsed_seconds", "expected_errors"), [(599, {}), (600, {"password": "required"})])
def test_code_sign_in_authorizes_a_change_for_10_minutes(owner, gateways, clock, elapsed_seconds, expected_errors):
    client = sign_in_with_code(owner, gateways)
    clock.advance(seconds=elapsed_seconds)

    assert get_field_errors(put_password(client)) == expected_errors


def test_code_sign_in_does_not_authorize_other_tokens(owner, gateways):
    sign_in_with_code(owner, gateways)

    assert get_field_errors(put_password(owner)) == {"password": "required"}


@pytest.mark.parametrize(
    ("length", "expected_errors"),
    [(7, {"newPassword": "tooShort"}), (8, {}), (128, {}), (129, {"newPassword": "tooLong"})],
)
def test_new_password_has_8_to_128_characters(owner, length, expected_errors):
    assert get_field_errors(put_password(owner, password=PASSWORD, newPassword="p" * length)) == expected_errors


def test_wrong_passwords_count_toward_the_sign_in_limit(owner):
    for _ in range(10):
        put_password(owner, password="wrong-password")

    assert post_sign_in(owner, owner.user.email).status_code == 429


def test_change_revokes_the_other_bearer_tokens(owner):
    second_phone = sign_in_with_password(owner)

    put_password(owner, password=PASSWORD)

    assert (owner.get("/me").status_code, second_phone.get("/me").status_code) == (200, 401)


def test_change_publishes_an_access_event(owner, database_url):
    sign_in_with_password(owner)

    with capture_published_events(database_url) as events:
        put_password(owner, password=PASSWORD)

    assert events["access"] == {owner.user.id}


def test_change_revokes_the_other_push_tokens_after_one_last_push(owner, scheduler, gateways):
    register_push_token(owner, "first-phone")
    register_push_token(sign_in_with_password(owner), "second-phone")

    put_password(owner, password=PASSWORD)

    assert deliver_pushes(scheduler, gateways) == [("second-phone", "Alarms have stopped")]
    assert is_push_token_registered(owner, "first-phone")
    assert not is_push_token_registered(owner, "second-phone")


def test_change_revokes_the_push_token_of_an_expired_bearer_token(owner, scheduler):
    register_push_token(owner, "first-phone")
    scheduler.advance_clock(days=91)
    second_phone = sign_in_with_password(owner)

    put_password(second_phone, password=PASSWORD)

    assert not is_push_token_registered(second_phone, "first-phone")


def test_exactly_one_of_two_simultaneous_changes_succeeds(owner):
    second_phone = sign_in_with_password(owner)

    responses = run_concurrently(
        lambda: put_password(owner, password=PASSWORD), lambda: put_password(second_phone, password=PASSWORD)
    )

    assert [response.status_code for response in responses].count(200) == 1
