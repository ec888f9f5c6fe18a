"""Finishes the commands that no ack will finish: overdue commands, and toggles whose state has settled."""

from uuid import UUID

from sqlalchemy import or_, select

from farpanel.domain.enums import CommandStatus
from farpanel.domain.ir_commands import IR_SETTLING_TIME, find_toggle_failure
from farpanel.models import Command, Device, User
from farpanel.services.commands.channel_queue import is_ir_entry_settled, load_command_channel, load_pending_commands
from farpanel.services.commands.transitions import expire_command_if_overdue, finish_command
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import update_each_device
from farpanel.services.permissions import Permission, get_permitted_resource


def finish_due_commands(context: ServiceContext) -> None:
    now = context.get_now()
    is_due = or_(Command.expires_at <= now, Command.acked_at <= now - IR_SETTLING_TIME)
    statement = select(Command.device_id).distinct().where(Command.status == CommandStatus.PENDING, is_due)
    update_each_device(context, context.session.scalars(statement).all(), finish_due_device_commands)


def finish_due_device_commands(context: ServiceContext, device: Device) -> None:
    """The caller holds the lock of `device`, and commits."""
    for command in load_pending_commands(context.session, device.id):
        if command.acked_at is None:
            expire_command_if_overdue(context, command)
        else:
            _verify_toggle(context, device, command)


def get_command(context: ServiceContext, user: User, command_id: UUID) -> Command:
    """Clients fetch a command at its deadline, so an overdue one is finished here without waiting for the scheduler."""
    device, command = get_permitted_resource(context.session, user, Command, command_id, Permission.VIEW)
    if command.status is CommandStatus.PENDING and context.get_now() >= command.expires_at:
        update_each_device(context, [device.id], finish_due_device_commands)
        context.session.refresh(command)
    return command


def _verify_toggle(context: ServiceContext, device: Device, command: Command) -> None:
    channel = load_command_channel(context.session, command)
    if is_ir_entry_settled(context, channel):
        failure = find_toggle_failure(
            requested_on=bool(command.value), detected_on=channel.ir_on, device_online=device.online
        )
        finish_command(context, command, failure)
