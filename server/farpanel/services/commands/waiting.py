"""The background job that sends a command which had to wait in its channel's queue."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select

from farpanel.domain.enums import CommandFailure, CommandStatus
from farpanel.models import Channel, Command
from farpanel.services.commands.channel_queue import is_ready_to_send, is_waiting, load_pending_commands
from farpanel.services.commands.sending import send_channel_command
from farpanel.services.commands.transitions import finish_command
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import lock_device

# A second job for one command is harmless, so the lease is short enough to replace a lost job before the deadline.
LEASE_DURATION = timedelta(seconds=2)


def lease_due_commands(context: ServiceContext) -> list[UUID]:
    """Lease the waiting commands that are ready to send, and return their ids."""
    now = context.get_now()
    # SKIP LOCKED never waits, so this writer cannot deadlock without the device lock.
    statement = (
        select(Command)
        .filter_by(status=CommandStatus.PENDING, sent_at=None)
        .where(or_(Command.leased_until.is_(None), Command.leased_until <= now))
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    commands = [command for command in context.session.scalars(statement).all() if is_ready_to_send(context, command)]
    for command in commands:
        command.leased_until = now + LEASE_DURATION
    context.session.commit()
    return [command.id for command in commands]


def send_waiting_command(context: ServiceContext, command_id: UUID) -> None:
    session = context.session
    device_id = session.scalar(select(Command.device_id).filter_by(id=command_id))
    device = lock_device(session, device_id) if device_id else None
    if device is not None:
        send_channel_command(context, device, session.get_one(Command, command_id, populate_existing=True))


def cancel_waiting_commands(context: ServiceContext, channel: Channel) -> None:
    """The caller holds the lock of the channel's device, and commits."""
    for command in load_pending_commands(context.session, channel.device_id):
        if command.channel_id == channel.id and is_waiting(command):
            finish_command(context, command, CommandFailure.CANCELED)
