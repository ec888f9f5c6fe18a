"""Role-based authorization for devices. A non-member gets 404, and a member without the permission gets 403."""

from enum import Enum, auto
from typing import TypeVar
from uuid import UUID

from sqlalchemy import CompoundSelect, bindparam, select, union_all
from sqlalchemy.orm import Session

from farpanel.domain.enums import Role
from farpanel.models import Alarm, AlarmRule, Channel, Command, Device, Membership, User
from farpanel.services.device_locks import lock_device
from farpanel.services.errors import ErrorCode, NotFoundError, ServiceError

DeviceResource = TypeVar("DeviceResource", Alarm, AlarmRule, Channel, Command)


class Permission(Enum):
    VIEW = auto()
    SEND_COMMANDS = auto()
    EDIT_CHANNELS = auto()
    ACKNOWLEDGE_ALARMS = auto()
    EXPORT_RECORDS = auto()
    # Rules, members, Wi-Fi, renaming and deletion.
    MANAGE = auto()


_PERMISSIONS_BY_ROLE: dict[Role | None, set[Permission]] = {
    # The test device has no members, so everyone's role there is None.
    None: {Permission.VIEW, Permission.SEND_COMMANDS},
    Role.OPERATOR: set(Permission) - {Permission.MANAGE},
    Role.OWNER: set(Permission),
}

# Built once, because almost every request runs one of them.
_ROLE_STATEMENT = select(Membership.role).filter_by(device_id=bindparam("device_id"), user_id=bindparam("user_id"))
_DEVICE_AND_ROLE_STATEMENT = select(Device, _ROLE_STATEMENT.scalar_subquery()).where(
    Device.id == bindparam("device_id")
)


def require_account(user: User) -> None:
    if user.is_guest:
        raise ServiceError(ErrorCode.FORBIDDEN, "a guest token is valid for the test device only")


def get_role(session: Session, user: User, device_id: UUID) -> Role | None:
    return session.scalar(_ROLE_STATEMENT, {"device_id": device_id, "user_id": user.id})


def select_visible_device_ids(user_id: UUID) -> CompoundSelect[UUID]:
    return union_all(
        select(Membership.device_id).where(Membership.user_id == user_id),
        select(Device.id).where(Device.is_shared),
    )


def require_permission(session: Session, user: User, device: Device, permission: Permission) -> None:
    check_role(device, get_role(session, user, device.id), permission)


def get_permitted_device(
    session: Session, user: User, device_id: UUID, permission: Permission, *, lock: bool = False
) -> Device:
    if lock:
        # The role is read after the wait for the lock, during which it can change.
        device, role = lock_device(session, device_id), get_role(session, user, device_id)
    else:
        row = session.execute(_DEVICE_AND_ROLE_STATEMENT, {"device_id": device_id, "user_id": user.id}).first()
        device, role = row or (None, None)
    if device is None:
        raise NotFoundError("device", device_id)
    check_role(device, role, permission)
    return device


def get_permitted_resource(
    session: Session,
    user: User,
    model: type[DeviceResource],
    resource_id: UUID,
    permission: Permission,
    *,
    lock: bool = False,
) -> tuple[Device, DeviceResource]:
    resource = _load_resource(session, model, resource_id)
    device = get_permitted_device(session, user, resource.device_id, permission, lock=lock)
    # Another writer may have changed or deleted the resource while this one waited for the lock.
    return device, _load_resource(session, model, resource_id) if lock else resource


def check_role(device: Device, role: Role | None, permission: Permission) -> None:
    if role is None and not device.is_shared:
        raise NotFoundError("device", device.id)
    if permission not in _PERMISSIONS_BY_ROLE[role]:
        raise ServiceError(ErrorCode.FORBIDDEN, f"role {role or 'guest'} lacks permission {permission.name}")


def _load_resource(session: Session, model: type[DeviceResource], resource_id: UUID) -> DeviceResource:
    resource = session.get(model, resource_id, populate_existing=True)
    if resource is None or (isinstance(resource, Channel) and resource.deleted_at is not None):
        raise NotFoundError(model.__name__, resource_id)
    return resource
