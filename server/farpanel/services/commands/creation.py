from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from farpanel.domain.commands import EXCLUSIVE_COMMAND_TYPES, MAX_PENDING_COMMANDS_PER_CHANNEL, compute_deadline
from farpanel.domain.enums import CommandType
from farpanel.domain.history import HistoryEntryType
from farpanel.models import Command, Device, User
from farpanel.services.commands.channel_queue import load_pending_commands
from farpanel.services.commands.deadlines import finish_due_device_commands
from farpanel.services.commands.sending import send_channel_command, send_config_command
from farpanel.services.commands.transitions import publish_command
from farpanel.services.commands.validation import NewCommand, validate_command
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import publish_device_state
from farpanel.services.errors import ErrorCode, ServiceError
from farpanel.services.history.recording import record_history_entry
from farpanel.services.permissions import Permission, get_permitted_device

_PERMISSION_BY_COMMAND_TYPE = {
    CommandType.SET: Permission.SEND_COMMANDS,
    CommandType.SET_ANALOG: Permission.SEND_COMMANDS,
    CommandType.IR_SEND: Permission.SEND_COMMANDS,
    CommandType.IR_LEARN: Permission.EDIT_CHANNELS,
    CommandType.CONFIG: Permission.MANAGE,
}


def create_command(context: ServiceContext, user: User, device_id: UUID, new_command: NewCommand) -> Command:
    """Store a command, and send it unless it has to wait. A repeated id returns the stored command."""
    session = context.session
    device = get_permitted_device(session, user, device_id, _PERMISSION_BY_COMMAND_TYPE[new_command.type], lock=True)
    stored_command = session.scalar(select(Command).filter_by(id=new_command.id, device_id=device.id, user_id=user.id))
    if stored_command is not None:
        return stored_command

    validate_command(session, device, new_command)
    if not device.online:
        raise ServiceError(ErrorCode.DEVICE_OFFLINE, f"device {device.id} is offline")
    # An overdue command that the scheduler has not reached yet must not block this one.
    finish_due_device_commands(context, device)
    _require_queue_capacity(load_pending_commands(session, device.id), new_command)

    command = _insert_command(context, user, device, new_command)
    _record_operation(context, device, command)
    if command.type is CommandType.CONFIG:
        send_config_command(context, device, command, new_command.password or "")
    else:
        send_channel_command(context, device, command)
    return command


def _require_queue_capacity(pending_commands: list[Command], new_command: NewCommand) -> None:
    pending_types = {command.type for command in pending_commands}
    if new_command.type in EXCLUSIVE_COMMAND_TYPES & pending_types:
        raise ServiceError(
            ErrorCode.COMMAND_IN_PROGRESS, f"the device already has a pending {new_command.type} command"
        )
    queue_length = sum(command.channel_id == new_command.channel_id for command in pending_commands)
    if queue_length >= MAX_PENDING_COMMANDS_PER_CHANNEL:
        message = f"channel {new_command.channel_id} already has {queue_length} pending commands"
        raise ServiceError(ErrorCode.COMMAND_QUEUE_FULL, message)


def _insert_command(context: ServiceContext, user: User, device: Device, new_command: NewCommand) -> Command:
    now = context.get_now()
    expires_at = compute_deadline(new_command.type, min(now, new_command.issued_at or now))
    if expires_at <= now:
        raise ServiceError(ErrorCode.COMMAND_EXPIRED, f"issuedAt gives the past deadline {expires_at.isoformat()}")
    statement = insert(Command).values(
        id=new_command.id,
        device_id=device.id,
        channel_id=new_command.channel_id,
        user_id=user.id,
        type=new_command.type,
        value=new_command.value,
        conn_type=new_command.conn_type,
        ssid=new_command.ssid,
        created_at=now,
        expires_at=expires_at,
    )
    # The device lock does not exclude a request that uses the same id on another device.
    command = context.session.scalar(statement.on_conflict_do_nothing().returning(Command))
    if command is None:
        raise ServiceError(ErrorCode.COMMAND_ID_IN_USE, f"id {new_command.id} belongs to another user or device")
    return command


def _record_operation(context: ServiceContext, device: Device, command: Command) -> None:
    device.last_operator_id = command.user_id
    device.last_operated_at = command.created_at
    publish_device_state(context.session, device)
    publish_command(context, command)
    record_history_entry(
        context,
        device.id,
        HistoryEntryType.COMMAND,
        user_id=command.user_id,
        channel_id=command.channel_id,
        command_id=command.id,
        created_at=command.created_at,
    )
