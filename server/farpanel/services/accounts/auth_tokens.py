from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update

from farpanel.models import AuthToken, User
from farpanel.services.context import ServiceContext

TOKEN_IDLE_TIMEOUT = timedelta(days=90)
# Limits the writes to `last_used_at` to one per token and interval.
LAST_USED_UPDATE_INTERVAL = timedelta(hours=1)

_TOKEN_STATEMENT = select(AuthToken).filter_by(id=bindparam("token_id"))


def add_auth_token(context: ServiceContext, user: User) -> AuthToken:
    auth_token = AuthToken(user=user, last_used_at=context.get_now())
    context.session.add(auth_token)
    context.session.flush()
    return auth_token


def authenticate_token(context: ServiceContext, token_id: UUID) -> AuthToken | None:
    """Return the token and record its use, or return None if it is revoked or expired."""
    now = context.get_now()
    auth_token = context.session.scalar(_TOKEN_STATEMENT, {"token_id": token_id})
    if auth_token is None or now - auth_token.last_used_at >= TOKEN_IDLE_TIMEOUT:
        return None
    if now - auth_token.last_used_at >= LAST_USED_UPDATE_INTERVAL:
        context.session.execute(update(AuthToken).filter_by(id=token_id).values(last_used_at=now))
        context.session.commit()
    return auth_token
