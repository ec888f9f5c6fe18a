"""Writers of an account lock its row before any device row.

The lock is FOR NO KEY UPDATE, so it does not block a device's writer that inserts a row referencing the user.
"""

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from farpanel.models import AuthToken, User
from farpanel.services.errors import ErrorCode, ServiceError
from farpanel.services.permissions import require_account


def lock_user(session: Session, condition: ColumnElement[bool]) -> User | None:
    return session.scalar(
        select(User).where(condition).with_for_update(key_share=True).execution_options(populate_existing=True)
    )


def lock_account(session: Session, auth_token: AuthToken) -> User:
    """Lock and reload the caller's account. Refuse a guest, and a token revoked since the request began."""
    require_account(auth_token.user)
    user = lock_user(session, User.id == auth_token.user_id)
    if user is None or session.scalar(select(AuthToken.id).filter_by(id=auth_token.id)) is None:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "bearer token was revoked during the request")
    return user
