from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from farpanel.domain.history import HistoryEntryType
from farpanel.models import AuthToken, Device, Invitation, Membership, User
from farpanel.services.accounts.credentials import Credentials, reauthenticate_user
from farpanel.services.accounts.profile import lock_devices_of_user, publish_user_name_change
from farpanel.services.accounts.sessions import revoke_sessions
from farpanel.services.context import ServiceContext
from farpanel.services.devices.deletion import delete_locked_device
from farpanel.services.errors import ErrorCode, ServiceError
from farpanel.services.history.recording import record_history_entry
from farpanel.services.invitations.publishing import delete_invitations
from farpanel.services.permissions import require_account


@dataclass(frozen=True)
class OwnedDevice:
    id: UUID
    name: str
    other_member_names: list[str]


def list_owned_devices(session: Session, user: User) -> list[OwnedDevice]:
    require_account(user)
    statement = (
        select(Device.id, Device.name, User.id, User.display_name)
        .join(Membership, Membership.device_id == Device.id)
        .join(User, User.id == Membership.user_id)
        .where(Device.owner_id == user.id)
        .order_by(Device.name, Device.id, User.display_name)
    )
    devices: dict[UUID, OwnedDevice] = {}
    for device_id, device_name, member_id, member_name in session.execute(statement):
        device = devices.setdefault(device_id, OwnedDevice(device_id, device_name, []))
        if member_id != user.id:
            device.other_member_names.append(member_name)
    return list(devices.values())


def delete_account(
    context: ServiceContext, auth_token: AuthToken, credentials: Credentials, confirmed_device_ids: Collection[UUID]
) -> None:
    session = context.session
    user = reauthenticate_user(context, auth_token, credentials)
    owned_devices = [device for device in lock_devices_of_user(session, user) if device.owner_id == user.id]
    _require_confirmation(owned_devices, confirmed_device_ids)
    for device in owned_devices:
        delete_locked_device(context, device)
    for device_id in session.scalars(select(Membership.device_id).filter_by(user_id=user.id)):
        record_history_entry(context, device_id, HistoryEntryType.MEMBER_LEFT, user_id=user.id)
    publish_user_name_change(session, user)
    if user.email_verified:
        delete_invitations(session, Invitation.email == user.email)
    revoke_sessions(context, user, excluded_token=auth_token)
    session.execute(delete(User).filter_by(id=user.id))
    session.commit()


def _require_confirmation(owned_devices: list[Device], confirmed_device_ids: Collection[UUID]) -> None:
    unconfirmed_ids = {device.id for device in owned_devices}.difference(confirmed_device_ids)
    if unconfirmed_ids:
        message = f"confirmedDeviceIds omits {len(unconfirmed_ids)} of {len(owned_devices)} owned devices"
        raise ServiceError(ErrorCode.OWNED_DEVICES_UNCONFIRMED, message)
