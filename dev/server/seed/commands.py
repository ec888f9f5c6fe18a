"""Past commands with their History entries."""

import random
from datetime import datetime, timedelta
from uuid import uuid4

from dev.server.seed.definitions import RECORD_DAY_COUNT, CommandDefinition
from dev.server.seed.site_context import SiteContext
from farpanel.domain.commands import compute_deadline
from farpanel.domain.enums import ChannelKind, CommandStatus, CommandType
from farpanel.domain.history import HistoryEntryType
from farpanel.models import Command
from farpanel.services.history.recording import record_history_entry

ACK_DELAY = timedelta(milliseconds=400)
MAX_REPEAT_JITTER_MINUTES = 15
COMMAND_TYPES = {
    ChannelKind.RELAY: CommandType.SET,
    ChannelKind.DAC: CommandType.SET_ANALOG,
    ChannelKind.IR: CommandType.IR_SEND,
}


def seed_commands(site: SiteContext) -> list[Command]:
    """Return the added commands, oldest first."""
    commands = [
        _create_command(site, definition, site.now - age)
        for definition in site.definition.commands
        for age in _list_ages(definition)
    ]
    commands.sort(key=lambda command: command.created_at)
    site.context.session.add_all(commands)
    for command in commands:
        site.device.last_operator_id = command.user_id
        site.device.last_operated_at = command.created_at
        record_history_entry(
            site.context,
            site.device.id,
            HistoryEntryType.COMMAND,
            user_id=command.user_id,
            channel_id=command.channel_id,
            command_id=command.id,
            created_at=command.created_at,
        )
    return commands


def _list_ages(definition: CommandDefinition) -> list[timedelta]:
    if definition.repeat_days is None:
        return [definition.age]
    return [
        definition.age + timedelta(days=day_count, minutes=random.uniform(0, MAX_REPEAT_JITTER_MINUTES))
        for day_count in range(0, RECORD_DAY_COUNT - definition.age.days, definition.repeat_days)
    ]


def _create_command(site: SiteContext, definition: CommandDefinition, created_at: datetime) -> Command:
    channel = site.channels[definition.channel]
    command_type = COMMAND_TYPES[channel.kind]
    expires_at = compute_deadline(command_type, created_at)
    return Command(
        id=uuid4(),
        device_id=site.device.id,
        channel_id=channel.id,
        user_id=definition.account.id,
        type=command_type,
        value=definition.value,
        status=definition.status,
        skip_reason=definition.skip_reason,
        error=definition.error,
        created_at=created_at,
        expires_at=expires_at,
        sent_at=None if definition.skip_reason else created_at,
        done_at=expires_at if definition.status is CommandStatus.TIMEOUT else created_at + ACK_DELAY,
    )
