import logging
import re
import traceback

import pytest
from sqlalchemy.exc import IntegrityError

from farpanel.gateways.mail import MailError
from farpanel.gateways.relay_server import NotDeliveredError
from farpanel.worker import JOBS
from tests.support.accounts import PASSWORD, post_code, post_sign_in, post_sign_up, register_push_token, request_code
from tests.support.api_client import ApiClient
from tests.support.database import dump_database

EMAIL = "new@example.com"
PUSH_TOKEN = "first-phone"
CLAIM = {"serial": "A4CF12B03E7D", "pairingCode": "482913"}


def run_account_flows(app, gateways):
    """Take every route that handles a secret, through success and failure, and return the secrets."""
    client = ApiClient(app, post_sign_up(ApiClient(app)).json["token"])
    register_push_token(client, PUSH_TOKEN)
    post_sign_in(client, EMAIL, "wrong-password")
    client.put("/me/password", {"password": PASSWORD, "newPassword": "replacement-password"})
    gateways.relay_server.add_module(*CLAIM.values())
    client.post("/devices", CLAIM)
    gateways.relay_server.error = NotDeliveredError("connection refused")
    client.post("/devices", CLAIM)
    used_code = request_code(client, gateways, EMAIL)
    second_token = post_code(client, EMAIL, used_code).json["token"]
    codes = [used_code, request_code(client, gateways, EMAIL), CLAIM["pairingCode"]]
    return [client.token, second_token, PASSWORD, "wrong-password", "replacement-password", *codes]


def find_secrets(secrets, text):
    # The word boundaries skip six equal digits inside a hexadecimal digest.
    return [secret for secret in secrets if re.search(rf"(?<!\w){re.escape(secret)}(?!\w)", text)]


@pytest.fixture(autouse=True)
def capture_debug_logs(caplog):
    caplog.set_level(logging.DEBUG)


def test_no_log_holds_a_secret(app, gateways, scheduler, caplog):
    secrets = run_account_flows(app, gateways)
    gateways.push.is_failing = True
    scheduler.run_due_work()

    assert "Claim failed" in caplog.text
    assert find_secrets([*secrets, PUSH_TOKEN], caplog.text) == []


def test_no_table_holds_a_secret(app, gateways, context_factory):
    secrets = run_account_flows(app, gateways)

    assert find_secrets([EMAIL, *secrets], dump_database(context_factory.engine)) == [EMAIL]


def test_no_job_argument_holds_a_secret(app, gateways, context_factory):
    """The broker stores the arguments, and Celery can log them when a job fails."""
    secrets = run_account_flows(app, gateways)

    with context_factory.open_context() as context:
        arguments = [key for job in JOBS for key in job.lease(context)]

    assert arguments != []
    assert find_secrets([*secrets, PUSH_TOKEN, EMAIL], repr(arguments)) == []


def test_database_error_quotes_no_value_of_its_row(factory, owner):
    factory.add_push_token(owner, PUSH_TOKEN)

    with pytest.raises(IntegrityError, match="pk_push_tokens") as error_info:
        factory.add_push_token(owner, PUSH_TOKEN)

    assert PUSH_TOKEN not in "".join(traceback.format_exception(error_info.value))


def test_smtp_reply_that_quotes_the_code_is_redacted(anonymous, gateways, caplog):
    def refuse_mail(_recipient, _subject, body):
        raise MailError(f"550 rejected: {body}")

    gateways.mail.send_mail = refuse_mail

    anonymous.post("/auth/request-code", {"email": EMAIL})

    assert "Your Farpanel code is [code]." in caplog.text
