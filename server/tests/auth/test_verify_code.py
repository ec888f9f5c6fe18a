import pytest

from tests.support.accounts import (
    deliver_pushes,
    get_wrong_code,
    is_push_token_registered,
    post_code,
    post_sign_in,
    register_push_token,
    request_code,
    sign_in_with_code,
)
from tests.support.concurrency import run_concurrently
from tests.support.published_events import capture_published_events
from tests.support.responses import get_field_errors, get_retry_after_seconds

EMAIL = "owner@example.com"
CODE_INCORRECT = {"code": "incorrect"}


@pytest.fixture
def code(owner, gateways):
    return request_code(owner, gateways)


def post_wrong_codes(client, code, count):
    for _ in range(count):
        assert get_field_errors(post_code(client, EMAIL, get_wrong_code(code))) == CODE_INCORRECT


def test_code_signs_in_to_the_existing_account(anonymous, owner, code):
    assert post_code(anonymous, EMAIL, code).json["user"]["id"] == str(owner.user.id)


def test_pasted_address_and_spaced_code_sign_in(anonymous, code):
    assert post_code(anonymous, " Owner@Example.com ", f"{code[:3]} {code[3:]} ").status_code == 200


def test_code_for_an_unknown_address_creates_a_verified_account(anonymous, gateways):
    code = request_code(anonymous, gateways, "night.shift@example.com")

    user = post_code(anonymous, "night.shift@example.com", code).json["user"]

    assert (user["displayName"], user["emailVerified"], user["hasPassword"]) == ("night.shift", True, False)


def test_code_works_once(anonymous, code):
    post_code(anonymous, EMAIL, code)

    assert get_field_errors(post_code(anonymous, EMAIL, code)) == CODE_INCORRECT


def test_code_works_only_for_its_address(anonymous, code):
    assert get_field_errors(post_code(anonymous, "other@example.com", code)) == CODE_INCORRECT


@pytest.mark.parametrize(("elapsed_seconds", "expected_errors"), [(599, {}), (600, CODE_INCORRECT)])
def test_code_expires_after_10_minutes(anonymous, code, clock, elapsed_seconds, expected_errors):
    clock.advance(seconds=elapsed_seconds)

    assert get_field_errors(post_code(anonymous, EMAIL, code)) == expected_errors


@pytest.mark.parametrize("malformed_code", ["12345", "1234567", "12345a", 123456])
def test_code_must_be_six_digits(anonymous, malformed_code):
    assert get_field_errors(post_code(anonymous, EMAIL, malformed_code)) == {"code": "invalid"}


def test_fifth_attempt_can_succeed(anonymous, code):
    post_wrong_codes(anonymous, code, 4)

    assert post_code(anonymous, EMAIL, code).status_code == 200


def test_sixth_attempt_is_rate_limited(anonymous, code):
    post_wrong_codes(anonymous, code, 5)

    assert get_retry_after_seconds(post_code(anonymous, EMAIL, code)) == 600


def test_new_code_has_its_own_attempts(owner, gateways, code):
    post_wrong_codes(owner, code, 5)

    assert post_code(owner, EMAIL, request_code(owner, gateways)).status_code == 200


def test_exactly_one_of_two_simultaneous_verifications_succeeds(anonymous, code):
    responses = run_concurrently(*[lambda: post_code(anonymous, EMAIL, code)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_verified_account_keeps_its_password_and_tokens(owner, gateways):
    sign_in_with_code(owner, gateways)

    assert owner.get("/me").json["hasPassword"]


def test_unverified_account_loses_its_password(anonymous, unverified_user, gateways):
    sign_in_with_code(unverified_user, gateways)

    assert post_sign_in(anonymous, unverified_user.user.email).status_code == 401


def test_unverified_account_loses_its_tokens(unverified_user, gateways):
    sign_in_with_code(unverified_user, gateways)

    assert unverified_user.get("/me").status_code == 401


def test_sign_in_to_an_unverified_account_publishes_an_access_event(unverified_user, gateways, database_url):
    with capture_published_events(database_url) as events:
        sign_in_with_code(unverified_user, gateways)

    assert events["access"] == {unverified_user.user.id}


def test_unverified_account_loses_its_push_tokens_after_one_last_push(unverified_user, gateways, scheduler):
    register_push_token(unverified_user, "first-phone")

    address_holder = sign_in_with_code(unverified_user, gateways)

    assert deliver_pushes(scheduler, gateways) == [("first-phone", "Alarms have stopped")]
    assert not is_push_token_registered(address_holder, "first-phone")
