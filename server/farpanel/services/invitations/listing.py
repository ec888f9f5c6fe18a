from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from farpanel.models import Device, Invitation, User
from farpanel.services.context import ServiceContext
from farpanel.services.permissions import Permission, get_permitted_device, require_account
from farpanel.services.user_names import load_user_names


@dataclass(frozen=True)
class InvitationDetails:
    id: UUID
    device_id: UUID
    device_name: str
    email: str
    invited_by_name: str
    expires_at: datetime


def list_device_invitations(context: ServiceContext, user: User, device_id: UUID) -> list[InvitationDetails]:
    get_permitted_device(context.session, user, device_id, Permission.MANAGE)
    return load_pending_invitations(context, Invitation.device_id == device_id)


def list_received_invitations(context: ServiceContext, user: User) -> list[InvitationDetails]:
    require_account(user)
    if not user.email_verified:
        return []
    return load_pending_invitations(context, Invitation.email == user.email)


def load_pending_invitations(context: ServiceContext, condition: ColumnElement[bool]) -> list[InvitationDetails]:
    """Return the matching invitations that have not expired, newest first."""
    rows = context.session.execute(
        select(Invitation, Device.name)
        .join(Device)
        .where(condition, Invitation.expires_at > context.get_now())
        .order_by(Invitation.expires_at.desc(), Invitation.email, Invitation.id)
    ).all()
    user_names = load_user_names(context.session, (invitation.invited_by for invitation, _ in rows))
    return [
        InvitationDetails(
            id=invitation.id,
            device_id=invitation.device_id,
            device_name=device_name,
            email=invitation.email,
            invited_by_name=user_names[invitation.invited_by],
            expires_at=invitation.expires_at,
        )
        for invitation, device_name in rows
    ]
