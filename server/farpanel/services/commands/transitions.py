"""The ways in which a command leaves `pending`. The caller holds the device lock, and commits."""

from farpanel.domain.enums import CommandFailure, CommandSkipReason, CommandStatus, CommandType
from farpanel.models import Command, Device
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import publish_device_settings
from farpanel.services.live_events import LiveTopic, publish_live_event


def finish_command(context: ServiceContext, command: Command, failure: CommandFailure | None) -> None:
    """Mark `command` as `failed`, or as `done` if `failure` is None."""
    command.error = failure
    _set_final_status(context, command, CommandStatus.FAILED if failure else CommandStatus.DONE)


def skip_command(context: ServiceContext, command: Command, reason: CommandSkipReason) -> None:
    command.skip_reason = reason
    _set_final_status(context, command, CommandStatus.DONE)


def expire_command_if_overdue(context: ServiceContext, command: Command) -> None:
    # The deadline covers the ack only: an acknowledged toggle stays pending until its state is verified.
    if command.status is CommandStatus.PENDING and command.acked_at is None and context.get_now() >= command.expires_at:
        _set_final_status(context, command, CommandStatus.TIMEOUT)


def publish_command(context: ServiceContext, command: Command) -> None:
    """Send `command` to live clients at the next commit, and make them refetch the resources that show its status."""
    session = context.session
    publish_live_event(session, LiveTopic.COMMAND, command.id)
    publish_live_event(session, LiveTopic.HISTORY, command.device_id)
    if command.type is CommandType.CONFIG:
        publish_device_settings(session, session.get_one(Device, command.device_id, populate_existing=True))


def _set_final_status(context: ServiceContext, command: Command, status: CommandStatus) -> None:
    command.status = status
    command.done_at = context.get_now()
    publish_command(context, command)
