"""Ends an invitation: the recipient accepts or declines it, or the owner revokes it."""

from uuid import UUID

from farpanel.domain.enums import Role
from farpanel.domain.history import HistoryEntryType
from farpanel.models import AuthToken, Invitation, Membership, User
from farpanel.services.accounts.user_locks import lock_account
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import lock_device
from farpanel.services.errors import ErrorCode, NotFoundError, ServiceError
from farpanel.services.history.recording import record_history_entry
from farpanel.services.invitations.publishing import delete_invitations
from farpanel.services.live_events import LiveTopic, publish_live_event
from farpanel.services.permissions import Permission, get_permitted_device, require_account


def accept_invitation(context: ServiceContext, auth_token: AuthToken, invitation_id: UUID) -> None:
    session = context.session
    user = lock_account(session, auth_token)
    invitation = _lock_pending_invitation(context, invitation_id)
    _require_verified_recipient(user, invitation)
    device_id = invitation.device_id
    session.add(Membership(device_id=device_id, user_id=user.id, role=Role.OPERATOR, added_at=context.get_now()))
    delete_invitations(session, Invitation.id == invitation_id)
    record_history_entry(context, device_id, HistoryEntryType.MEMBER_JOINED, user_id=user.id)
    publish_live_event(session, LiveTopic.ACCESS, user.id)
    session.commit()


def delete_invitation(context: ServiceContext, user: User, invitation_id: UUID) -> None:
    require_account(user)
    invitation = _lock_pending_invitation(context, invitation_id)
    if invitation.email == user.email:
        _require_verified_recipient(user, invitation)
    else:
        get_permitted_device(context.session, user, invitation.device_id, Permission.MANAGE)
    delete_invitations(context.session, Invitation.id == invitation_id)
    context.session.commit()


def _lock_pending_invitation(context: ServiceContext, invitation_id: UUID) -> Invitation:
    lock_device(context.session, _load_pending_invitation(context, invitation_id).device_id)
    # Another request may have ended the invitation while this one waited for the lock.
    return _load_pending_invitation(context, invitation_id)


def _load_pending_invitation(context: ServiceContext, invitation_id: UUID) -> Invitation:
    invitation = context.session.get(Invitation, invitation_id, populate_existing=True)
    if invitation is None or invitation.expires_at <= context.get_now():
        raise NotFoundError("invitation", invitation_id)
    return invitation


def _require_verified_recipient(user: User, invitation: Invitation) -> None:
    if invitation.email != user.email:
        raise NotFoundError("invitation", invitation.id)
    if not user.email_verified:
        raise ServiceError(ErrorCode.EMAIL_NOT_VERIFIED, f"invitation {invitation.id} requires a verified email")
