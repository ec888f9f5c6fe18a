import pytest

from tests.support.accounts import is_push_token_registered, register_push_token, sign_in_with_password
from tests.support.api_client import ApiClient
from tests.support.responses import get_error


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 401)])
def test_token_expires_after_90_days_without_use(owner, clock, offset_seconds, expected_status):
    clock.advance(days=90, seconds=offset_seconds)

    assert owner.get("/me").status_code == expected_status


def test_use_extends_the_token(owner, clock):
    clock.advance(days=89)
    owner.get("/me")
    clock.advance(days=89)

    assert owner.get("/me").status_code == 200


def test_expiry_keeps_the_push_token(owner, scheduler):
    register_push_token(owner, "first-phone")

    scheduler.advance_clock(days=91)

    assert is_push_token_registered(sign_in_with_password(owner), "first-phone")


def test_token_with_the_signature_of_another_token_is_refused(app, owner, guest):
    token = f"{owner.token.rpartition('.')[0]}.{guest.token.rpartition('.')[2]}"

    assert get_error(ApiClient(app, token).get("/me")) == (401, "unauthorized")


def test_malformed_token_is_refused(app):
    assert get_error(ApiClient(app, "not-a-token").get("/me")) == (401, "unauthorized")
