"""Hands a command to the relay server at most once, and never after its deadline."""

import logging

from sqlalchemy import select

from farpanel.domain.commands import IR_LEARN_WINDOW_SECONDS
from farpanel.domain.enums import CommandFailure, CommandSkipReason, CommandStatus, CommandType, IrSlot
from farpanel.domain.ir_commands import plan_ir_command
from farpanel.domain.scaling import convert_percent_to_raw_value
from farpanel.gateways.relay_server import (
    AccessPointConfigCommand,
    IrLearnCommand,
    IrSendCommand,
    ModemConfigCommand,
    ModuleCommand,
    ModuleOfflineError,
    NotDeliveredError,
    SetAnalogCommand,
    SetCommand,
    UnknownOutcomeError,
)
from farpanel.models import Channel, Command, Device, IrCode
from farpanel.services.commands.channel_queue import is_ready_to_send, load_command_channel
from farpanel.services.commands.transitions import finish_command, skip_command
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import lock_device

logger = logging.getLogger(__name__)


def send_channel_command(context: ServiceContext, device: Device, command: Command) -> None:
    """Commit the transaction that holds the lock of `device`, and send `command` if it is ready."""
    module_command = _prepare_module_command(context, device, command) if is_ready_to_send(context, command) else None
    if module_command is None:
        context.session.commit()
    else:
        _commit_and_send(context, device, command, module_command)


def send_config_command(context: ServiceContext, device: Device, command: Command, password: str) -> None:
    """Commit the transaction that holds the lock of `device`, and send `command`. `password` is never stored."""
    module_command = (
        ModemConfigCommand(id=command.id, expires_at=command.expires_at)
        if command.ssid is None
        else AccessPointConfigCommand(
            id=command.id, expires_at=command.expires_at, ssid=command.ssid, password=password
        )
    )
    _commit_and_send(context, device, command, module_command)


def _prepare_module_command(context: ServiceContext, device: Device, command: Command) -> ModuleCommand | None:
    """Return what to send, or finish `command` and return None."""
    if not device.online:
        finish_command(context, command, CommandFailure.DEVICE_OFFLINE)
        return None
    channel = load_command_channel(context.session, command)
    match command.type, command.value:
        case CommandType.SET, int(value):
            return SetCommand(id=command.id, expires_at=command.expires_at, index=channel.index, on=bool(value))
        case CommandType.SET_ANALOG, int(percent):
            raw_value = convert_percent_to_raw_value(percent)
            return SetAnalogCommand(
                id=command.id, expires_at=command.expires_at, index=channel.index, raw_value=raw_value
            )
        case CommandType.IR_SEND, int():
            return _prepare_ir_transmission(context, command, channel)
        case CommandType.IR_LEARN, None:
            return IrLearnCommand(id=command.id, expires_at=command.expires_at, window_sec=IR_LEARN_WINDOW_SECONDS)
    raise ValueError(f"type={command.type} with value={command.value} is not a channel command")


def _prepare_ir_transmission(context: ServiceContext, command: Command, channel: Channel) -> IrSendCommand | None:
    ir_codes = context.session.scalars(select(IrCode).filter_by(channel_id=channel.id))
    payloads = {ir_code.slot: ir_code.payload for ir_code in ir_codes}
    match plan_ir_command(requested_on=bool(command.value), detected_on=channel.ir_on, learned_slots=payloads):
        case IrSlot() as slot:
            command.ir_slot = slot
            return IrSendCommand(id=command.id, expires_at=command.expires_at, payload=payloads[slot])
        case CommandSkipReason() as reason:
            skip_command(context, command, reason)
        case CommandFailure() as failure:
            finish_command(context, command, failure)
    return None


def _commit_and_send(context: ServiceContext, device: Device, command: Command, module_command: ModuleCommand) -> None:
    # With `sent_at` committed first, a crash during the call can lose the command but cannot repeat it.
    command.sent_at = context.get_now()
    context.session.commit()
    # A slow commit can outlast the deadline.
    if context.get_now() >= command.expires_at:
        return
    try:
        context.gateways.relay_server.send_command(device.serial, module_command)
    except ModuleOfflineError:
        _fail_undelivered_command(context, command, CommandFailure.DEVICE_OFFLINE)
    except NotDeliveredError as error:
        logger.warning("command_id=%s was not delivered: %s", command.id, error)
        _fail_undelivered_command(context, command, CommandFailure.RELAY_SERVER_UNAVAILABLE)
    except UnknownOutcomeError as error:
        logger.warning("command_id=%s may have been delivered, and stays pending: %s", command.id, error)


def _fail_undelivered_command(context: ServiceContext, command: Command, failure: CommandFailure) -> None:
    # The lock was released during the call, so the device may be deleted and the command may have timed out.
    if lock_device(context.session, command.device_id) is not None:
        context.session.refresh(command)
        if command.status is CommandStatus.PENDING:
            finish_command(context, command, failure)
    context.session.commit()
