import re

import pytest

from farpanel.api.context import get_context_factory
from farpanel.factory import create_app
from farpanel.gateways.mail import MailError
from tests.support.accounts import post_code, request_code
from tests.support.api_client import ApiClient
from tests.support.responses import get_error, get_retry_after_seconds

EMAIL = "owner@example.com"


def post_code_requests(client, count=1, email=EMAIL):
    """Return the last response."""
    return [client.post("/auth/request-code", {"email": email}) for _ in range(count)][-1]


@pytest.fixture
def second_process_client(settings, gateways, clock):
    app = create_app(settings, gateways, clock)
    yield ApiClient(app)
    get_context_factory(app).engine.dispose()


@pytest.mark.usefixtures("owner")
@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_six_digit_code_is_sent_whether_or_not_the_account_exists(anonymous, gateways, email):
    response = post_code_requests(anonymous, email=email)

    [mail] = gateways.mail.sent_mails
    assert (response.status_code, mail.recipient) == (204, email)
    assert re.search(r"code is \d{6}\.", mail.body)


def test_pasted_address_gets_the_code(anonymous, gateways):
    post_code_requests(anonymous, email=" Owner@Example.com ")

    assert gateways.mail.sent_mails[0].recipient == EMAIL


def test_codes_are_random(owner, gateways):
    assert len({request_code(owner, gateways) for _ in range(5)}) > 1


def test_sixth_code_in_an_hour_is_rate_limited(anonymous, gateways):
    assert get_retry_after_seconds(post_code_requests(anonymous, 6)) == 3600
    assert len(gateways.mail.sent_mails) == 5


def test_limit_ends_after_an_hour(anonymous, clock):
    post_code_requests(anonymous, 6)
    clock.advance(hours=1)

    assert post_code_requests(anonymous).status_code == 204


def test_limit_holds_across_processes(anonymous, second_process_client):
    post_code_requests(anonymous, 5)

    assert post_code_requests(second_process_client).status_code == 429


def test_smtp_failure_is_reported_and_not_counted(anonymous, gateways):
    gateways.mail.error = MailError("connection refused")

    assert get_error(post_code_requests(anonymous, 6)) == (503, "mailUnavailable")


def test_smtp_failure_keeps_the_previous_code_valid(owner, gateways):
    code = request_code(owner, gateways)
    gateways.mail.error = MailError("connection refused")

    post_code_requests(owner)

    assert post_code(owner, EMAIL, code).status_code == 200
