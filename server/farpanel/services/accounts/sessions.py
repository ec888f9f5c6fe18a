"""Issues bearer tokens at sign-up and sign-in, and revokes them."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from farpanel.models import AuthToken, PushToken, User
from farpanel.services.accounts.auth_tokens import add_auth_token
from farpanel.services.accounts.credentials import authenticate_password
from farpanel.services.accounts.email_confirmation import mark_email_verified
from farpanel.services.accounts.one_time_codes import consume_code
from farpanel.services.accounts.password_hashing import hash_password
from farpanel.services.accounts.push_tokens import delete_push_tokens, revoke_push_tokens
from farpanel.services.accounts.user_locks import lock_user
from farpanel.services.context import ServiceContext
from farpanel.services.errors import ErrorCode, FieldErrorCode, InvalidFieldError, ServiceError
from farpanel.services.live_events import LiveTopic, publish_live_event
from farpanel.services.rate_limits import limit_client_address
from farpanel.services.user_names import GUEST_NAME, MAX_NAME_LENGTH


def sign_up(context: ServiceContext, email: str, password: str, display_name: str, client_address: str) -> AuthToken:
    _limit_sign_ups(context, client_address)
    # A refused sign-up counts too, because it reveals that the address has an account.
    context.session.commit()
    user = _insert_user_if_absent(context, email, display_name, hash_password(password))
    if user is None:
        raise InvalidFieldError("email", FieldErrorCode.DUPLICATE, "email already has an account")
    return _start_session(context, user)


def sign_in_with_password(context: ServiceContext, email: str, password: str) -> AuthToken:
    mismatch_error = ServiceError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return _start_session(context, authenticate_password(context, email, password, mismatch_error))


def sign_in_with_code(context: ServiceContext, email: str, code: str, client_address: str) -> AuthToken:
    consume_code(context, email, code)
    user = _lock_or_create_user(context, email, client_address)
    if not user.email_verified:
        # Whoever signed up with this address never proved it, and may be someone else.
        user.password_hash = None
        revoke_sessions(context, user)
        mark_email_verified(context.session, user)
    auth_token = add_auth_token(context, user)
    auth_token.code_verified_at = context.get_now()
    context.session.commit()
    return auth_token


def sign_in_guest(context: ServiceContext, client_address: str) -> AuthToken:
    limit_client_address(context, "guests-per-ip", client_address)
    return _start_session(context, User(display_name=GUEST_NAME, created_at=context.get_now()))


def sign_out(context: ServiceContext, auth_token: AuthToken) -> None:
    session = context.session
    # Without the lock, a push token registered at the same time would outlive the sign-out.
    lock_user(session, User.id == auth_token.user_id)
    delete_push_tokens(session, auth_token.user, PushToken.auth_token_id == auth_token.id)
    session.execute(delete(AuthToken).filter_by(id=auth_token.id))
    publish_live_event(session, LiveTopic.ACCESS, auth_token.user_id)
    session.commit()


def revoke_sessions(context: ServiceContext, user: User, *, excluded_token: AuthToken | None = None) -> None:
    """Revoke the bearer tokens and push tokens of a locked `user`, in the caller's transaction."""
    statement = delete(AuthToken).filter_by(user_id=user.id)
    if excluded_token is not None:
        statement = statement.where(AuthToken.id != excluded_token.id)
    context.session.execute(statement)
    # Deleting a bearer token, here or at its expiry, sets `auth_token_id` of its push tokens to NULL.
    revoke_push_tokens(context, user, PushToken.auth_token_id.is_(None))
    publish_live_event(context.session, LiveTopic.ACCESS, user.id)


def _start_session(context: ServiceContext, user: User) -> AuthToken:
    auth_token = add_auth_token(context, user)
    context.session.commit()
    return auth_token


def _lock_or_create_user(context: ServiceContext, email: str, client_address: str) -> User:
    while (user := lock_user(context.session, User.email == email)) is None:
        _limit_sign_ups(context, client_address)
        _insert_user_if_absent(context, email, email.rpartition("@")[0][:MAX_NAME_LENGTH], password_hash=None)
    return user


def _insert_user_if_absent(
    context: ServiceContext, email: str, display_name: str, password_hash: str | None
) -> User | None:
    return context.session.scalar(
        insert(User)
        .values(email=email, display_name=display_name, password_hash=password_hash, created_at=context.get_now())
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )


def _limit_sign_ups(context: ServiceContext, client_address: str) -> None:
    limit_client_address(context, "sign-ups-per-ip", client_address)
