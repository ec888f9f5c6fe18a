from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from farpanel.domain.enums import Role
from farpanel.models import Membership, PushToken, User
from farpanel.services.permissions import Permission, get_permitted_device


@dataclass(frozen=True)
class Member:
    user_id: UUID
    display_name: str
    email: str
    role: Role
    added_at: datetime
    reachable_by_push: bool


def list_members(session: Session, user: User, device_id: UUID) -> list[Member]:
    get_permitted_device(session, user, device_id, Permission.MANAGE)
    return load_members(session, Membership.device_id == device_id)


def load_members(session: Session, *conditions: ColumnElement[bool]) -> list[Member]:
    """Return the owner first, and then the operators by name."""
    reachable_by_push = (
        exists().where(PushToken.user_id == User.id, PushToken.notifications_allowed).label("reachable_by_push")
    )
    statement = (
        select(
            Membership.user_id, User.display_name, User.email, Membership.role, Membership.added_at, reachable_by_push
        )
        .join(User, User.id == Membership.user_id)
        .where(*conditions)
        .order_by(Membership.role != Role.OWNER, User.display_name, User.id)
    )
    return [Member(**row) for row in session.execute(statement).mappings()]
