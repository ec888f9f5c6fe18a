"""Reads devices for clients, with a number of queries that does not depend on the number of devices."""

from collections.abc import Collection
from dataclasses import dataclass, fields
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, Text, func, select
from sqlalchemy.orm import Session, joinedload

from farpanel.domain.enums import ChannelKind, CommandStatus, CommandType, Role
from farpanel.models import Alarm, Channel, Command, Device, Membership, User
from farpanel.services.channel_values import ChannelRow
from farpanel.services.errors import NotFoundError
from farpanel.services.id_arrays import ANY_DEVICE_ID
from farpanel.services.permissions import Permission, check_role, get_role, select_visible_device_ids
from farpanel.services.user_names import DELETED_USER_NAME, format_guest_label

# Each report to a live client costs one read. Subqueries, with lists as JSON, make that read a single statement.
_OPERATOR_NAME = select(User.display_name).where(User.id == Device.last_operator_id).scalar_subquery()
_ALARM_SOURCES_JSON = (
    select(func.json_agg(func.json_build_array(Alarm.channel_id, Channel.kind)).cast(Text))
    .outerjoin_from(Alarm, Channel, Channel.id == Alarm.channel_id)
    .where(Alarm.device_id == Device.id, Alarm.cleared_at.is_(None))
    .scalar_subquery()
)
_CHANNEL_ROWS = (
    select(*(getattr(Channel, field.name) for field in fields(ChannelRow)))
    .where(Channel.device_id == Device.id, Channel.deleted_at.is_(None))
    .correlate(Device)
    .subquery()
)
_CHANNEL_ROWS_JSON = select(func.json_agg(_CHANNEL_ROWS.table_valued()).cast(Text)).scalar_subquery()
_SNAPSHOTS = select(Device, _OPERATOR_NAME, _ALARM_SOURCES_JSON).execution_options(populate_existing=True)
_SNAPSHOTS_BY_ID = _SNAPSHOTS.where(Device.id == ANY_DEVICE_ID)
_STATES_BY_ID = _SNAPSHOTS_BY_ID.add_columns(_CHANNEL_ROWS_JSON)


class ActiveAlarmSource(NamedTuple):
    """The channel of an active alarm. Both fields are None for a device offline alarm."""

    channel_id: UUID | None
    channel_kind: ChannelKind | None


_ALARM_SOURCES_ADAPTER = TypeAdapter(list[ActiveAlarmSource])
_CHANNEL_ROWS_ADAPTER = TypeAdapter(list[ChannelRow])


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
    statement = _SNAPSHOTS.where(Device.id.in_(select_visible_device_ids(user.id))).order_by(
        Device.is_shared.desc(), Device.name, Device.id
    )
    memberships = session.execute(select(Membership.device_id, Membership.role).filter_by(user_id=user.id))
    roles = {membership.device_id: membership.role for membership in memberships}
    return [(snapshot, roles.get(snapshot.device.id)) for snapshot in _load_snapshots(session, statement)]


def get_device_details(session: Session, user: User, device_id: UUID) -> DeviceDetails:
    statement = _SNAPSHOTS_BY_ID.options(joinedload(Device.channels).joinedload(Channel.ir_codes))
    snapshots = _load_snapshots(session, statement, device_ids=[device_id])
    if not snapshots:
        raise NotFoundError("device", device_id)
    role = get_role(session, user, device_id)
    check_role(snapshots[0].device, role, Permission.VIEW)
    pending_config_command_id = session.scalar(
        select(Command.id).filter_by(device_id=device_id, type=CommandType.CONFIG, status=CommandStatus.PENDING)
    )
    return DeviceDetails(snapshots[0], role, pending_config_command_id)


def load_device_snapshots(session: Session, device_ids: Collection[UUID]) -> list[DeviceSnapshot]:
    """The caller checks permissions."""
    return _load_snapshots(session, _SNAPSHOTS_BY_ID, device_ids=list(device_ids))


def load_device_states(session: Session, device_ids: Collection[UUID]) -> list[tuple[DeviceSnapshot, list[ChannelRow]]]:
    """The caller checks permissions."""
    rows = session.execute(_STATES_BY_ID, {"device_ids": list(device_ids)})
    return [
        (_build_snapshot(*columns), _CHANNEL_ROWS_ADAPTER.validate_json(channels_json))
        for *columns, channels_json in rows
    ]


def _load_snapshots(
    session: Session, statement: Select[Device, str, str], **parameters: object
) -> list[DeviceSnapshot]:
    return [_build_snapshot(*row) for row in session.execute(statement, parameters).unique()]


def _build_snapshot(device: Device, operator_name: str | None, alarm_sources_json: str | None) -> DeviceSnapshot:
    alarm_sources = _ALARM_SOURCES_ADAPTER.validate_json(alarm_sources_json) if alarm_sources_json else []
    return DeviceSnapshot(device, _format_operator_name(device, operator_name), alarm_sources)


def _format_operator_name(device: Device, display_name: str | None) -> str | None:
    if device.last_operator_id is None:
        return None
    if device.is_shared:
        return format_guest_label(device.last_operator_id)
    return display_name or DELETED_USER_NAME
