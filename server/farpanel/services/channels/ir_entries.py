from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from farpanel.domain.channel_settings import MAX_IR_ENTRIES_PER_DEVICE
from farpanel.domain.enums import ChannelKind
from farpanel.domain.history import HistoryEntryType
from farpanel.models import Channel, Device, User
from farpanel.services.alarm_rules.channel_changes import apply_channel_change, delete_channel_rules
from farpanel.services.channels.changes import ChannelDetails, commit_channel, record_channel_change
from farpanel.services.channels.favorites import delete_channel_favorites
from farpanel.services.channels.rule_guard import authorize_rule_change
from farpanel.services.commands.waiting import cancel_waiting_commands
from farpanel.services.context import ServiceContext
from farpanel.services.errors import ErrorCode, FieldErrorCode, InvalidFieldError, ServiceError
from farpanel.services.permissions import Permission, get_permitted_device, get_permitted_resource


def create_ir_entry(
    context: ServiceContext, user: User, device_id: UUID, fields: Mapping[str, object]
) -> ChannelDetails:
    """`fields` maps attribute names of `Channel` to values."""
    session = context.session
    device = get_permitted_device(session, user, device_id, Permission.EDIT_CHANNELS, lock=True)
    entry_count = sum(channel.kind is ChannelKind.IR for channel in device.channels)
    if entry_count >= MAX_IR_ENTRIES_PER_DEVICE:
        raise ServiceError(ErrorCode.IR_ENTRY_LIMIT_REACHED, f"device {device.id} already has {entry_count} IR entries")
    channel = Channel(device_id=device.id, kind=ChannelKind.IR, index=_get_next_ir_index(session, device), **fields)
    session.add(channel)
    session.flush()
    record_channel_change(context, user, device, channel, HistoryEntryType.CHANNEL_ADDED)
    apply_channel_change(context, device, channel, user)
    return commit_channel(context, channel)


def delete_ir_entry(context: ServiceContext, user: User, channel_id: UUID, *, confirm_rule_change: bool) -> None:
    device, channel = lock_ir_entry(context.session, user, channel_id)
    authorize_rule_change(context.session, user, device, channel, confirmed=confirm_rule_change)
    delete_channel_rules(context, device, channel, user)
    cancel_waiting_commands(context, channel)
    delete_channel_favorites(context.session, channel)
    channel.ir_codes.clear()
    channel.deleted_at = context.get_now()
    # Reports no longer update this entry, so a toggle in flight must not be verified against its last state.
    channel.linked_ct_index = channel.ir_on = channel.ir_on_timer = None
    record_channel_change(context, user, device, channel, HistoryEntryType.CHANNEL_DELETED)
    context.session.commit()


def lock_ir_entry(session: Session, user: User, channel_id: UUID) -> tuple[Device, Channel]:
    """Return an IR entry that `user` may edit, with its device locked."""
    device, channel = get_permitted_resource(session, user, Channel, channel_id, Permission.EDIT_CHANNELS, lock=True)
    if channel.kind is not ChannelKind.IR:
        raise InvalidFieldError("id", FieldErrorCode.INVALID, f"channel {channel.id} has kind {channel.kind}, not ir")
    return device, channel


def _get_next_ir_index(session: Session, device: Device) -> int:
    # Deleted entries count, because their rows keep their indexes.
    last_index = session.scalar(select(func.max(Channel.index)).filter_by(device_id=device.id, kind=ChannelKind.IR))
    return 0 if last_index is None else last_index + 1
