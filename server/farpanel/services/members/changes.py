from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from farpanel.domain.enums import Role
from farpanel.domain.history import HistoryEntryType
from farpanel.models import AuthToken, Channel, Device, FavoriteChannel, Membership, User
from farpanel.services.accounts.credentials import Credentials, reauthenticate_user
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import publish_device_settings
from farpanel.services.errors import ErrorCode, NotFoundError, ServiceError
from farpanel.services.history.recording import record_history_entry
from farpanel.services.live_events import LiveTopic, publish_live_event
from farpanel.services.members.listing import Member, load_members
from farpanel.services.permissions import Permission, get_permitted_device


def set_member_role(
    context: ServiceContext,
    auth_token: AuthToken,
    credentials: Credentials,
    *,
    device_id: UUID,
    member_id: UUID,
    role: Role,
) -> Member:
    """Giving an operator the role `owner` transfers the device. Only that change needs `credentials`."""
    session = context.session
    get_permitted_device(session, auth_token.user, device_id, Permission.MANAGE)
    is_transfer = role is Role.OWNER and member_id != auth_token.user_id
    if is_transfer:
        reauthenticate_user(context, auth_token, credentials)
    # Re-authentication can commit, so the device is locked only after it.
    device = get_permitted_device(session, auth_token.user, device_id, Permission.MANAGE, lock=True)
    membership = _get_membership(session, device, member_id)
    if is_transfer:
        _transfer_ownership(context, device, _get_membership(session, device, auth_token.user_id), membership)
    elif role is Role.OPERATOR:
        _require_operator(membership)
    [member] = load_members(session, Membership.device_id == device_id, Membership.user_id == member_id)
    session.commit()
    return member


def remove_member(context: ServiceContext, user: User, device_id: UUID, member_id: UUID) -> None:
    """The owner removes an operator, or an operator leaves."""
    session = context.session
    is_leaving = member_id == user.id
    permission = Permission.VIEW if is_leaving else Permission.MANAGE
    device = get_permitted_device(session, user, device_id, permission, lock=True)
    membership = _get_membership(session, device, member_id)
    _require_operator(membership)
    _delete_membership(session, membership)
    if is_leaving:
        record_history_entry(context, device_id, HistoryEntryType.MEMBER_LEFT, user_id=user.id)
    else:
        record_history_entry(
            context, device_id, HistoryEntryType.MEMBER_REMOVED, user_id=user.id, target_user_id=member_id
        )
    session.commit()


def _transfer_ownership(
    context: ServiceContext, device: Device, previous_owner: Membership, new_owner: Membership
) -> None:
    previous_owner.role = Role.OPERATOR
    new_owner.role = Role.OWNER
    device.owner_id = new_owner.user_id
    record_history_entry(
        context,
        device.id,
        HistoryEntryType.OWNERSHIP_TRANSFERRED,
        user_id=previous_owner.user_id,
        target_user_id=new_owner.user_id,
    )
    publish_device_settings(context.session, device)
    publish_live_event(context.session, LiveTopic.MEMBERS, device.id)
    publish_live_event(context.session, LiveTopic.ACCESS, previous_owner.user_id, new_owner.user_id)


def _delete_membership(session: Session, membership: Membership) -> None:
    channel_ids = select(Channel.id).filter_by(device_id=membership.device_id)
    session.execute(
        delete(FavoriteChannel).filter_by(user_id=membership.user_id).where(FavoriteChannel.channel_id.in_(channel_ids))
    )
    session.delete(membership)
    publish_live_event(session, LiveTopic.MEMBERS, membership.device_id)
    publish_live_event(session, LiveTopic.ACCESS, membership.user_id)


def _get_membership(session: Session, device: Device, user_id: UUID) -> Membership:
    membership = session.get(Membership, (device.id, user_id))
    if membership is None:
        raise NotFoundError("member", user_id)
    return membership


def _require_operator(membership: Membership) -> None:
    if membership.role is Role.OWNER:
        message = f"device {membership.device_id} needs an owner; transfer or delete it instead"
        raise ServiceError(ErrorCode.OWNER_REQUIRED, message)
