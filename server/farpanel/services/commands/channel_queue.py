"""Reads the state that decides which command of a channel is sent next."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from farpanel.domain.enums import CommandStatus, CommandType
from farpanel.domain.ir_commands import is_ir_state_settled
from farpanel.models import Channel, Command
from farpanel.services.context import ServiceContext


def load_pending_commands(session: Session, device_id: UUID) -> list[Command]:
    statement = select(Command).filter_by(device_id=device_id, status=CommandStatus.PENDING)
    return list(session.scalars(statement.execution_options(populate_existing=True)))


def load_command_channel(session: Session, command: Command) -> Channel:
    return session.get_one(Channel, command.channel_id, populate_existing=True)


def is_waiting(command: Command) -> bool:
    return command.status is CommandStatus.PENDING and command.sent_at is None


def is_ready_to_send(context: ServiceContext, command: Command) -> bool:
    """Return whether a command on a channel is unsent, unexpired and first in its queue."""
    if not is_waiting(command) or context.get_now() >= command.expires_at:
        return False
    if _has_pending_predecessor(context.session, command):
        return False
    if command.type is CommandType.IR_SEND:
        return is_ir_entry_settled(context, load_command_channel(context.session, command))
    return True


def is_ir_entry_settled(context: ServiceContext, channel: Channel) -> bool:
    last_transmitted_at = _load_last_transmission_time(context.session, channel)
    return is_ir_state_settled(channel.ir_on_due_at, last_transmitted_at, context.get_now())


def _has_pending_predecessor(session: Session, command: Command) -> bool:
    statement = (
        select(Command.id)
        .filter_by(device_id=command.device_id, status=CommandStatus.PENDING, channel_id=command.channel_id)
        .where(Command.sequence_number < command.sequence_number)
    )
    return session.scalar(statement) is not None


def _load_last_transmission_time(session: Session, channel: Channel) -> datetime | None:
    """Return the time of the last transmission's ack. Without an ack, it can have run as late as its deadline."""
    # A command that failed without an ack never reached the module.
    may_have_run = or_(Command.acked_at.is_not(None), Command.status != CommandStatus.FAILED)
    return session.scalar(
        select(func.coalesce(Command.acked_at, Command.expires_at))
        .where(Command.channel_id == channel.id, Command.ir_slot.is_not(None), may_have_run)
        .order_by(Command.sequence_number.desc())
        .limit(1)
    )
