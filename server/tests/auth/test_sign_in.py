import pytest

from tests.support.accounts import post_sign_in, sign_in_with_password
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_retry_after_seconds

pytestmark = pytest.mark.usefixtures("owner")

EMAIL = "owner@example.com"


def post_wrong_passwords(client, count, email=EMAIL):
    return [post_sign_in(client, email, "wrong-password") for _ in range(count)]


def test_right_password_returns_a_token_of_the_account(owner):
    assert sign_in_with_password(owner).get("/me").json["email"] == EMAIL


def test_pasted_address_signs_in(anonymous):
    assert post_sign_in(anonymous, " Owner@Example.com ").status_code == 200


def test_wrong_password_is_refused(anonymous):
    assert get_error(post_sign_in(anonymous, EMAIL, "wrong-password")) == (401, "invalidCredentials")


@pytest.mark.parametrize("email", ["unknown@example.com", "no-password@example.com"])
def test_refusal_does_not_reveal_whether_the_account_exists(anonymous, factory, email):
    factory.create_account(email="no-password@example.com", password_hash=None)

    assert post_sign_in(anonymous, email).json == post_sign_in(anonymous, EMAIL, "wrong-password").json


def test_right_password_works_after_9_failures(anonymous):
    post_wrong_passwords(anonymous, 9)

    assert post_sign_in(anonymous, EMAIL).status_code == 200


def test_right_password_is_rate_limited_after_10_failures(anonymous, clock):
    post_wrong_passwords(anonymous, 10)
    clock.advance(minutes=14, seconds=59)

    assert get_retry_after_seconds(post_sign_in(anonymous, EMAIL)) == 1


def test_limit_ends_after_15_minutes(anonymous, clock):
    post_wrong_passwords(anonymous, 11)
    clock.advance(minutes=15)

    assert post_sign_in(anonymous, EMAIL).status_code == 200


def test_unknown_address_has_its_own_equal_limit(anonymous):
    responses = post_wrong_passwords(anonymous, 11, "unknown@example.com")

    assert [response.status_code for response in responses] == [401] * 10 + [429]
    assert post_sign_in(anonymous, EMAIL).status_code == 200


def test_successful_sign_ins_are_not_limited(anonymous):
    responses = run_concurrently(*[lambda: post_sign_in(anonymous, EMAIL)] * 12)

    assert {response.status_code for response in responses} == {200}


def test_window_starts_at_the_first_failure(anonymous, clock):
    post_sign_in(anonymous, EMAIL)
    clock.advance(minutes=14)

    assert get_retry_after_seconds(post_wrong_passwords(anonymous, 11)[-1]) == 15 * 60


def test_simultaneous_failures_get_no_extra_attempts(anonymous):
    responses = run_concurrently(*[lambda: post_sign_in(anonymous, EMAIL, "wrong-password")] * 12)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 2
