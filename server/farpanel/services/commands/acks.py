import logging
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from farpanel.domain.enums import CommandFailure, CommandStatus, CommandType, IrSlot
from farpanel.domain.history import HistoryEntryType
from farpanel.models import Command, Device
from farpanel.services.commands.transitions import expire_command_if_overdue, finish_command, publish_command
from farpanel.services.context import ServiceContext
from farpanel.services.history.recording import record_history_entry

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Ack:
    command_id: UUID
    succeeded: bool
    error: str | None = field(default=None, repr=False)
    payload: str | None = None


def apply_acks(context: ServiceContext, acks: Sequence[tuple[UUID, Ack]]) -> int:
    """Each ack comes with the id of its locked device. Return the number that were not ignored; the caller commits."""
    if not acks:
        return 0
    statement = select(Command).where(Command.id.in_({ack.command_id for _, ack in acks}))
    commands = context.session.scalars(statement.execution_options(populate_existing=True))
    commands_by_key = {(command.device_id, command.id): command for command in commands}
    applied_count = 0
    for device_id, ack in acks:
        command = commands_by_key.get((device_id, ack.command_id))
        if command is not None and _is_awaiting_ack(command):
            _apply_ack(context, command, ack)
            applied_count += 1
    return applied_count


def _is_awaiting_ack(command: Command) -> bool:
    return command.sent_at is not None and command.acked_at is None and command.status is not CommandStatus.FAILED


def _apply_ack(context: ServiceContext, command: Command, ack: Ack) -> None:
    # The deadline decides whether an ack is late, not the scheduler's timing.
    expire_command_if_overdue(context, command)
    command.acked_at = context.get_now()
    failure = _find_failure(command, ack)
    if failure is None:
        _store_result(context, command, ack)
    elif command.type is not CommandType.CONFIG:
        # The error text of a `config` ack stays out of the log, because it can echo the Wi-Fi password.
        logger.info("Module failed command_id=%s with error=%r", command.id, ack.error)

    if command.status is CommandStatus.TIMEOUT:
        _record_late_ack(context, command, failure)
    elif failure is not None or command.ir_slot is not IrSlot.TOGGLE:
        finish_command(context, command, failure)


def _find_failure(command: Command, ack: Ack) -> CommandFailure | None:
    if command.type is CommandType.IR_LEARN:
        return None if ack.succeeded and ack.payload else CommandFailure.IR_CODE_NOT_CAPTURED
    return None if ack.succeeded else CommandFailure.DEVICE_ERROR


def _store_result(context: ServiceContext, command: Command, ack: Ack) -> None:
    if command.type is CommandType.IR_LEARN:
        command.payload = ack.payload
    if command.conn_type is not None:
        device = context.session.get_one(Device, command.device_id)
        device.conn_type = command.conn_type
        device.ssid = command.ssid
        device.connection_applied_at = command.acked_at


def _record_late_ack(context: ServiceContext, command: Command, failure: CommandFailure | None) -> None:
    command.error = failure
    record_history_entry(
        context, command.device_id, HistoryEntryType.LATE_ACK, channel_id=command.channel_id, command_id=command.id
    )
    publish_command(context, command)
