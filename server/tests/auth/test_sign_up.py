import pytest

from tests.support.accounts import post_sign_in, post_sign_up
from tests.support.api_client import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_field_errors


def test_sign_up_returns_a_token_of_the_new_account(app, anonymous):
    response = post_sign_up(anonymous)

    assert response.status_code == 201
    assert ApiClient(app, response.json["token"]).get("/me").json == response.json["user"]


def test_new_account_has_a_password_and_an_unverified_address(anonymous):
    user = post_sign_up(anonymous).json["user"]

    assert (user["hasPassword"], user["emailVerified"], user["isGuest"]) == (True, False, False)


def test_pasted_address_is_trimmed_and_lowercased(anonymous):
    assert post_sign_up(anonymous, email=" Owner@Example.com ").json["user"]["email"] == "owner@example.com"


@pytest.mark.usefixtures("owner")
def test_taken_address_is_refused_in_any_letter_case(anonymous):
    assert get_field_errors(post_sign_up(anonymous, email="OWNER@example.com")) == {"email": "duplicate"}


def test_exactly_one_of_two_simultaneous_sign_ups_succeeds(anonymous):
    responses = run_concurrently(lambda: post_sign_up(anonymous), lambda: post_sign_up(anonymous))

    assert sorted(response.status_code for response in responses) == [201, 422]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"password": "p" * 7}, {"password": "tooShort"}),
        ({"password": "p" * 8}, {}),
        ({"password": "p" * 128}, {}),
        ({"password": "p" * 129}, {"password": "tooLong"}),
        ({"displayName": "  "}, {"displayName": "tooShort"}),
        ({"displayName": "n"}, {}),
        ({"displayName": "n" * 40}, {}),
        ({"displayName": "n" * 41}, {"displayName": "tooLong"}),
        ({"displayName": "Night\x00shift"}, {"displayName": "invalid"}),
        ({"email": "new.example.com"}, {"email": "invalid"}),
        ({"email": "new@example.com\nBcc: other@example.com"}, {"email": "invalid"}),
    ],
)
def test_field_limits(anonymous, fields, expected_errors):
    assert get_field_errors(post_sign_up(anonymous, **fields)) == expected_errors


def test_password_is_not_trimmed(anonymous):
    post_sign_up(anonymous, password=" spaced password ")

    assert post_sign_in(anonymous, "new@example.com", "spaced password").status_code == 401


def test_password_matches_in_either_unicode_form(anonymous):
    post_sign_up(anonymous, password="k\u00fchlraum-2")

    assert post_sign_in(anonymous, "new@example.com", "ku\u0308hlraum-2").status_code == 200
