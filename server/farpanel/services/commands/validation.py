"""The rules of a new command's fields that depend on its type."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.orm import Session

from farpanel.domain.channels import BINARY_KINDS
from farpanel.domain.commands import CHANNEL_KIND_BY_COMMAND_TYPE, MIN_WIFI_PASSWORD_LENGTH
from farpanel.domain.enums import CommandType, ConnectionType
from farpanel.models import Channel, Device
from farpanel.services.errors import FieldErrorCode, InvalidFieldError


@dataclass(frozen=True, kw_only=True)
class NewCommand:
    id: UUID
    type: CommandType
    issued_at: datetime | None = None
    channel_id: UUID | None = None
    value: int | None = None
    conn_type: ConnectionType | None = None
    ssid: str | None = None
    password: str | None = field(default=None, repr=False)


def validate_command(session: Session, device: Device, new_command: NewCommand) -> None:
    _validate_field_presence(new_command)
    _validate_password(new_command)
    if new_command.type is not CommandType.CONFIG:
        _validate_channel_and_value(session, device, new_command)


def _get_required_fields(new_command: NewCommand) -> set[str]:
    if new_command.type is CommandType.CONFIG:
        return {"conn_type", "ssid"} if new_command.conn_type is ConnectionType.ACCESS_POINT else {"conn_type"}
    return {"channel_id"} if new_command.type is CommandType.IR_LEARN else {"channel_id", "value"}


def _validate_field_presence(new_command: NewCommand) -> None:
    required_fields = _get_required_fields(new_command)
    for attribute in ("channel_id", "value", "conn_type", "ssid"):
        field_name = to_camel(attribute)
        is_present = getattr(new_command, attribute) is not None
        if attribute in required_fields and not is_present:
            message = f"{field_name} is required for this {new_command.type} command"
            raise InvalidFieldError(field_name, FieldErrorCode.REQUIRED, message)
        if attribute not in required_fields and is_present:
            message = f"{field_name} does not apply to this {new_command.type} command"
            raise InvalidFieldError(field_name, FieldErrorCode.INVALID, message)


def _validate_password(new_command: NewCommand) -> None:
    if not new_command.password:
        return
    if new_command.ssid is None:
        raise InvalidFieldError("password", FieldErrorCode.INVALID, "password applies only to a command with ssid")
    if len(new_command.password) < MIN_WIFI_PASSWORD_LENGTH:
        message = f"password must be empty or have at least {MIN_WIFI_PASSWORD_LENGTH} characters"
        raise InvalidFieldError("password", FieldErrorCode.TOO_SHORT, message)


def _validate_channel_and_value(session: Session, device: Device, new_command: NewCommand) -> None:
    kind = CHANNEL_KIND_BY_COMMAND_TYPE[new_command.type]
    statement = select(Channel.id).filter_by(id=new_command.channel_id, device_id=device.id, kind=kind, deleted_at=None)
    if session.scalar(statement) is None:
        message = f"channelId {new_command.channel_id} is not a channel of kind {kind} on device {device.id}"
        raise InvalidFieldError("channelId", FieldErrorCode.INVALID, message)
    if kind in BINARY_KINDS and new_command.value not in (None, 0, 1):
        message = f"value must be 0 or 1 for type {new_command.type}, not {new_command.value}"
        raise InvalidFieldError("value", FieldErrorCode.OUT_OF_RANGE, message)
