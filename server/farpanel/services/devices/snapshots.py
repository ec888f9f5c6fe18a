"""Reads devices for clients, with a number of queries that does not depend on the number of devices."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, fields
from itertools import starmap
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from farpanel.domain.enums import ChannelKind, CommandStatus, CommandType, Role
from farpanel.models import Alarm, Channel, Command, Device, Membership, User
from farpanel.services.channel_values import ChannelRow
from farpanel.services.errors import NotFoundError
from farpanel.services.id_arrays import ANY_DEVICE_ID
from farpanel.services.permissions import Permission, get_permitted_device, get_role, select_visible_device_ids
from farpanel.services.user_names import format_guest_label, load_user_names

_DEVICES = select(Device).where(Device.id == ANY_DEVICE_ID)
_CHANNEL_ROWS = select(*(getattr(Channel, field.name) for field in fields(ChannelRow))).where(
    Channel.device_id == ANY_DEVICE_ID, Channel.deleted_at.is_(None)
)
_ACTIVE_ALARM_SOURCES = (
    select(Alarm.device_id, Alarm.channel_id, Channel.kind)
    .outerjoin(Channel, Channel.id == Alarm.channel_id)
    .where(Alarm.device_id == ANY_DEVICE_ID, Alarm.cleared_at.is_(None))
)


@dataclass(frozen=True)
class ActiveAlarmSource:
    """The channel of an active alarm. Both fields are None for a device offline alarm."""

    channel_id: UUID | None
    channel_kind: ChannelKind | None


@dataclass(frozen=True)
class DeviceSnapshot:
    """The state of a device that is the same for every viewer."""

    device: Device
    last_operator_name: str | None
    active_alarm_sources: list[ActiveAlarmSource]


@dataclass(frozen=True)
class DeviceDetails:
    snapshot: DeviceSnapshot
    role: Role | None
    pending_config_command_id: UUID | None


def list_devices(session: Session, user: User) -> list[tuple[DeviceSnapshot, Role | None]]:
    """Return the test device and then the user's devices by name, without their channels."""
    statement = (
        select(Device)
        .where(Device.id.in_(select_visible_device_ids(user.id)))
        .order_by(Device.is_shared.desc(), Device.name, Device.id)
    )
    memberships = session.execute(select(Membership.device_id, Membership.role).filter_by(user_id=user.id))
    roles = {membership.device_id: membership.role for membership in memberships}
    return [(snapshot, roles.get(snapshot.device.id)) for snapshot in _load_snapshots(session, statement)]


def get_device_details(session: Session, user: User, device_id: UUID) -> DeviceDetails:
    get_permitted_device(session, user, device_id, Permission.VIEW)
    statement = select(Device).filter_by(id=device_id).options(joinedload(Device.channels).joinedload(Channel.ir_codes))
    snapshots = _load_snapshots(session, statement)
    if not snapshots:
        raise NotFoundError("device", device_id)
    pending_config_command_id = session.scalar(
        select(Command.id).filter_by(device_id=device_id, type=CommandType.CONFIG, status=CommandStatus.PENDING)
    )
    return DeviceDetails(snapshots[0], get_role(session, user, device_id), pending_config_command_id)


def load_device_snapshots(session: Session, device_ids: Collection[UUID]) -> list[DeviceSnapshot]:
    """The caller checks permissions."""
    return _load_snapshots(session, _DEVICES, device_ids=list(device_ids))


def load_device_states(session: Session, device_ids: Collection[UUID]) -> list[tuple[DeviceSnapshot, list[ChannelRow]]]:
    """The caller checks permissions."""
    snapshots = load_device_snapshots(session, device_ids)
    channels = defaultdict(list)
    for channel in starmap(ChannelRow, session.execute(_CHANNEL_ROWS, {"device_ids": list(device_ids)}).all()):
        channels[channel.device_id].append(channel)
    return [(snapshot, channels[snapshot.device.id]) for snapshot in snapshots]


def _load_snapshots(session: Session, statement: Select[Device], **parameters: object) -> list[DeviceSnapshot]:
    # The revision is read first, so the rest of a snapshot is never older than its revision.
    devices = session.scalars(statement, parameters, execution_options={"populate_existing": True}).unique().all()
    alarm_sources = _load_active_alarm_sources(session, [device.id for device in devices])
    user_names = load_user_names(session, (device.last_operator_id for device in devices if not device.is_shared))
    return [
        DeviceSnapshot(device, _get_operator_name(device, user_names), alarm_sources[device.id]) for device in devices
    ]


def _load_active_alarm_sources(session: Session, device_ids: list[UUID]) -> dict[UUID, list[ActiveAlarmSource]]:
    sources: dict[UUID, list[ActiveAlarmSource]] = defaultdict(list)
    for device_id, channel_id, channel_kind in session.execute(_ACTIVE_ALARM_SOURCES, {"device_ids": device_ids}):
        sources[device_id].append(ActiveAlarmSource(channel_id, channel_kind))
    return sources


def _get_operator_name(device: Device, user_names: dict[UUID | None, str]) -> str | None:
    if device.is_shared and device.last_operator_id is not None:
        return format_guest_label(device.last_operator_id)
    return user_names.get(device.last_operator_id)
