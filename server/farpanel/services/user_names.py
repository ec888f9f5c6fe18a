"""Resolves user ids to names at read time, so that no record keeps the name of a deleted account."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from farpanel.models import User

DELETED_USER_NAME = "deleted user"
GUEST_NAME = "Guest"
MAX_NAME_LENGTH = 40

_NAMES_STATEMENT = select(User.id, User.display_name).where(User.id.in_(bindparam("user_ids")))


def format_guest_label(user_id: UUID) -> str:
    return f"{GUEST_NAME} {user_id.hex[:4].upper()}"


def load_user_names(session: Session, user_ids: Iterable[UUID | None]) -> dict[UUID | None, str]:
    """Return a name for each id that is not None, so that `.get(user_id)` is None only for no user."""
    known_ids = {user_id for user_id in user_ids if user_id is not None}
    names: dict[UUID | None, str] = dict.fromkeys(known_ids, DELETED_USER_NAME)
    if known_ids:
        rows = session.execute(_NAMES_STATEMENT, {"user_ids": list(known_ids)})
        names.update({row.id: row.display_name for row in rows})
    return names
