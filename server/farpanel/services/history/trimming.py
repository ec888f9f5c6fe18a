"""Keeps the History of the test device, which anyone can write to, at a fixed size."""

from datetime import timedelta

from sqlalchemy import Select, delete, exists, select

from farpanel.domain.enums import CommandStatus
from farpanel.models import Command, Device, HistoryEntry
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import update_each_device

MAX_TEST_DEVICE_ENTRY_COUNT = 200
DELETE_BATCH_SIZE = 1000
# A client fetches its command at the deadline, and a repeated command id must still be recognized until then.
COMMAND_GRACE_PERIOD = timedelta(minutes=1)


def trim_test_device_history(context: ServiceContext) -> None:
    statement = _select_excess_entry_ids().with_only_columns(HistoryEntry.device_id).limit(1)
    update_each_device(context, context.session.scalars(statement).all(), _trim_history)


def _select_excess_entry_ids() -> Select[int]:
    return (
        select(HistoryEntry.id)
        .where(HistoryEntry.device_id == select(Device.id).where(Device.is_shared).scalar_subquery())
        .order_by(HistoryEntry.created_at.desc(), HistoryEntry.id.desc())
        .offset(MAX_TEST_DEVICE_ENTRY_COUNT)
    )


def _trim_history(context: ServiceContext, device: Device) -> None:
    entry_ids = context.session.scalars(_select_excess_entry_ids().limit(DELETE_BATCH_SIZE)).all()
    context.session.execute(delete(HistoryEntry).where(HistoryEntry.id.in_(entry_ids)))
    context.session.execute(
        delete(Command).where(
            Command.device_id == device.id,
            Command.status != CommandStatus.PENDING,
            Command.expires_at <= context.get_now() - COMMAND_GRACE_PERIOD,
            ~exists().where(HistoryEntry.device_id == device.id, HistoryEntry.command_id == Command.id),
        )
    )
