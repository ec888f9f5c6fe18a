import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from farpanel.gateways.mail import MailError
from farpanel.models import OneTimeCode
from farpanel.services.context import ServiceContext
from farpanel.services.errors import ErrorCode, FieldErrorCode, InvalidFieldError, ServiceError
from farpanel.services.keyed_hash import compute_keyed_hash
from farpanel.services.rate_limits import (
    RateLimit,
    consume_attempt,
    limit_client_address,
    limit_failures,
    refund_attempt,
)

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
CODES_PER_EMAIL = RateLimit("codes-per-email", 5, timedelta(hours=1))
FAILURES_PER_CODE = RateLimit("failures-per-code", 5, CODE_LIFETIME)


def request_code(context: ServiceContext, email: str, client_address: str) -> None:
    """Send a code that replaces the previous one. No step depends on whether `email` has an account."""
    consume_attempt(context, CODES_PER_EMAIL, email)
    limit_client_address(context, "codes-per-ip", client_address)
    context.session.commit()
    code = f"{secrets.randbelow(1_000_000):06d}"
    # A failed delivery is refunded. Storing its code too would allow unlimited guesses during an SMTP outage.
    _send_code(context, email, code)
    _store_code(context, email, code)
    context.session.commit()


def consume_code(context: ServiceContext, email: str, code: str) -> None:
    """Delete the matching code in the caller's transaction, or raise a 422."""
    error = InvalidFieldError("code", FieldErrorCode.INCORRECT, "code is incorrect, expired or already used")
    stored_code = context.session.get(OneTimeCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= context.get_now():
        raise error
    with limit_failures(context, FAILURES_PER_CODE, stored_code.code_hash, InvalidFieldError):
        if not hmac.compare_digest(stored_code.code_hash, _hash_code(context, email, code)):
            raise error
    context.session.delete(stored_code)


def _send_code(context: ServiceContext, email: str, code: str) -> None:
    body = (
        f"Your Farpanel code is {code}.\n\n"
        f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.\n"
        "If you didn’t ask for it, you can ignore this e-mail."
    )
    try:
        # Bypasses the notification outbox, whose rows would hold the code in plain text.
        context.gateways.mail.send_mail(email, "Your Farpanel code", body)
    except MailError as error:
        # An SMTP reply can quote the message.
        logger.warning("One-time code delivery failed: %s", str(error).replace(code, "[code]"))
        refund_attempt(context, CODES_PER_EMAIL, email)
        context.session.commit()
        raise ServiceError(ErrorCode.MAIL_UNAVAILABLE, "SMTP server did not accept the message") from None


def _store_code(context: ServiceContext, email: str, code: str) -> None:
    values = {"code_hash": _hash_code(context, email, code), "expires_at": context.get_now() + CODE_LIFETIME}
    statement = insert(OneTimeCode).values(email=email, **values)
    context.session.execute(statement.on_conflict_do_update(index_elements=[OneTimeCode.email], set_=values))


def _hash_code(context: ServiceContext, email: str, code: str) -> str:
    return compute_keyed_hash(context.settings, "one-time-code", email, code)
