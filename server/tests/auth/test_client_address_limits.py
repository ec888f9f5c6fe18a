import pytest

from tests.support.accounts import post_code, post_sign_up, request_code
from tests.support.responses import get_retry_after_seconds
from tests.support.settings import create_test_settings

behind_one_proxy = pytest.mark.parametrize("trusted_proxy_count", [1])


@pytest.fixture
def trusted_proxy_count():
    return 0


@pytest.fixture
def settings(database_url, trusted_proxy_count):
    return create_test_settings(database_url, max_sign_ups_per_ip_per_hour=1, trusted_proxy_count=trusted_proxy_count)


def post_guest(app, peer_address="192.0.2.1", forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    return app.test_client().post("/api/v1/auth/guest", headers=headers, environ_base={"REMOTE_ADDR": peer_address})


def test_guest_creation_is_limited(app):
    assert post_guest(app).status_code == 201
    assert get_retry_after_seconds(post_guest(app)) == 3600


def test_sign_up_is_limited(anonymous):
    assert post_sign_up(anonymous).status_code == 201
    assert get_retry_after_seconds(post_sign_up(anonymous, email="other@example.com")) == 3600


def test_refused_sign_up_counts(anonymous, owner):
    post_sign_up(anonymous, email=owner.user.email)

    assert post_sign_up(anonymous).status_code == 429


def test_account_creation_by_code_counts_as_a_sign_up(anonymous, gateways):
    post_code(anonymous, "other@example.com", request_code(anonymous, gateways, "other@example.com"))

    assert post_sign_up(anonymous).status_code == 429


def test_code_requests_are_limited(anonymous, gateways):
    request_code(anonymous, gateways, "first@example.com")

    assert anonymous.post("/auth/request-code", {"email": "second@example.com"}).status_code == 429


def test_each_peer_has_its_own_limit(app):
    post_guest(app, "192.0.2.1")

    assert post_guest(app, "192.0.2.2").status_code == 201


def test_forwarded_header_is_ignored_without_a_configured_proxy(app):
    post_guest(app, forwarded_for="198.51.100.1")

    assert post_guest(app, forwarded_for="198.51.100.2").status_code == 429


@behind_one_proxy
def test_each_client_behind_the_proxy_has_its_own_limit(app):
    post_guest(app, forwarded_for="198.51.100.1")

    assert post_guest(app, forwarded_for="198.51.100.2").status_code == 201


@behind_one_proxy
def test_only_the_address_that_the_proxy_appended_counts(app):
    post_guest(app, forwarded_for="203.0.113.1, 198.51.100.1")

    assert post_guest(app, forwarded_for="203.0.113.2, 198.51.100.1").status_code == 429
