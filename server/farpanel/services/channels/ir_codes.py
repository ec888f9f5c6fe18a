from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from farpanel.domain.enums import IrSlot
from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import IrCode, User
from farpanel.services.channels.changes import ChannelDetails, commit_channel, record_channel_change
from farpanel.services.channels.ir_entries import lock_ir_entry
from farpanel.services.context import ServiceContext


def save_ir_code(context: ServiceContext, user: User, channel_id: UUID, slot: IrSlot, payload: str) -> ChannelDetails:
    """Store `payload` in `slot`, replacing any earlier code."""
    device, channel = lock_ir_entry(context.session, user, channel_id)
    values = {"payload": payload, "learned_at": context.get_now()}
    statement = insert(IrCode).values(channel_id=channel.id, slot=slot, **values)
    context.session.execute(statement.on_conflict_do_update(index_elements=["channel_id", "slot"], set_=values))
    record_channel_change(context, user, device, channel, HistoryEntryType.IR_CODE_SAVED, HistoryDetails(slot=slot))
    return commit_channel(context, channel)


def delete_ir_code(context: ServiceContext, user: User, channel_id: UUID, slot: IrSlot) -> None:
    """Empty `slot`. Idempotent."""
    device, channel = lock_ir_entry(context.session, user, channel_id)
    deleted_id = context.session.scalar(delete(IrCode).filter_by(channel_id=channel.id, slot=slot).returning(IrCode.id))
    if deleted_id is not None:
        details = HistoryDetails(slot=slot)
        record_channel_change(context, user, device, channel, HistoryEntryType.IR_CODE_REMOVED, details)
    context.session.commit()
