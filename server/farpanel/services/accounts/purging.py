from typing import Any

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.orm import InstrumentedAttribute

from farpanel.models import AuthToken, Invitation, OneTimeCode, RateLimitCounter, User
from farpanel.services.accounts.auth_tokens import TOKEN_IDLE_TIMEOUT
from farpanel.services.context import ServiceContext
from farpanel.services.invitations.publishing import delete_invitations

MAX_PURGED_ROWS_PER_TABLE = 1000


def purge_expired_account_rows(context: ServiceContext) -> None:
    """Delete expired codes, counters, bearer tokens and invitations, and the guests that have no token left."""
    now = context.get_now()
    _purge_rows(context, OneTimeCode.email, OneTimeCode.expires_at <= now)
    _purge_rows(context, RateLimitCounter.key, RateLimitCounter.window_ends_at <= now)
    _purge_rows(context, AuthToken.id, AuthToken.last_used_at <= now - TOKEN_IDLE_TIMEOUT)
    _purge_rows(context, User.id, User.email.is_(None) & ~exists().where(AuthToken.user_id == User.id))
    invitation_ids = _lock_batch(context, Invitation.id, Invitation.expires_at <= now)
    delete_invitations(context.session, Invitation.id.in_(invitation_ids))
    context.session.commit()


def _purge_rows(context: ServiceContext, key: InstrumentedAttribute[Any], condition: ColumnElement[bool]) -> None:
    context.session.execute(delete(key.class_).where(key.in_(_lock_batch(context, key, condition))))
    context.session.commit()


def _lock_batch(context: ServiceContext, key: InstrumentedAttribute[Any], condition: ColumnElement[bool]) -> list[Any]:
    # A request can hold a row's lock during a relay server call, and the scheduler must not wait for it.
    statement = select(key).where(condition).limit(MAX_PURGED_ROWS_PER_TABLE).with_for_update(skip_locked=True)
    return list(context.session.scalars(statement))
