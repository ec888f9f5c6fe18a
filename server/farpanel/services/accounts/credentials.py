"""Checks passwords, and re-authenticates a signed-in user before a sensitive change."""

from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy import select

from farpanel.models import AuthToken, User
from farpanel.services.accounts.email_confirmation import get_account_email, verify_account_code
from farpanel.services.accounts.password_hashing import verify_password
from farpanel.services.accounts.user_locks import lock_account, lock_user
from farpanel.services.context import ServiceContext
from farpanel.services.errors import FieldErrorCode, InvalidFieldError, ServiceError
from farpanel.services.rate_limits import RateLimit, limit_failures

PASSWORD_FAILURES_PER_EMAIL = RateLimit("password-failures-per-email", 10, timedelta(minutes=15))


@dataclass(frozen=True)
class Credentials:
    password: str | None = field(repr=False)
    code: str | None = field(repr=False)

    @property
    def is_empty(self) -> bool:
        return self.password is None and self.code is None


def authenticate_password(context: ServiceContext, email: str, password: str, mismatch_error: ServiceError) -> User:
    """Return the locked user, or raise `mismatch_error`. Ends the current transaction, so call it before any write."""
    password_hash = context.session.scalar(select(User.password_hash).filter_by(email=email))
    # Returns the connection to the pool while the hash is computed.
    context.session.commit()
    is_match = verify_password(password_hash, password)
    with limit_failures(context, PASSWORD_FAILURES_PER_EMAIL, email, ServiceError):
        user = lock_user(context.session, User.email == email) if is_match else None
        # The password may have been changed or revoked during the computation.
        if user is None or user.password_hash != password_hash:
            raise mismatch_error
    return user


def reauthenticate_user(context: ServiceContext, auth_token: AuthToken, credentials: Credentials) -> User:
    """Return the caller's locked account, or raise a 422. Can commit, so call it before any write or lock."""
    email = get_account_email(auth_token.user)
    if credentials.code is not None:
        return verify_account_code(context, auth_token, credentials.code)
    if credentials.password is None:
        raise InvalidFieldError("password", FieldErrorCode.REQUIRED, "either password or code is required")
    mismatch_error = InvalidFieldError("password", FieldErrorCode.INCORRECT, "password is incorrect")
    authenticate_password(context, email, credentials.password, mismatch_error)
    return lock_account(context.session, auth_token)
