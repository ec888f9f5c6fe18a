from sqlalchemy.orm import Session

from farpanel.models import AuthToken, User
from farpanel.services.accounts.one_time_codes import consume_code
from farpanel.services.accounts.user_locks import lock_account
from farpanel.services.context import ServiceContext
from farpanel.services.live_events import LiveTopic, publish_live_event
from farpanel.services.permissions import require_account


def confirm_email(context: ServiceContext, auth_token: AuthToken, code: str) -> User:
    user = verify_account_code(context, auth_token, code)
    context.session.commit()
    return user


def verify_account_code(context: ServiceContext, auth_token: AuthToken, code: str) -> User:
    """Consume a code sent to the caller's address, which proves the address, and return the locked account."""
    consume_code(context, get_account_email(auth_token.user), code)
    user = lock_account(context.session, auth_token)
    mark_email_verified(context.session, user)
    return user


def mark_email_verified(session: Session, user: User) -> None:
    user.email_verified = True
    publish_live_event(session, LiveTopic.ACCOUNT, user.id)
    publish_live_event(session, LiveTopic.INVITATIONS, user.id)


def get_account_email(user: User) -> str:
    """Return the address of `user`, or refuse a guest."""
    require_account(user)
    assert user.email is not None
    return user.email
