from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import TypeVar

from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from farpanel.models import Alarm, HistoryEntry
from farpanel.services.exports.csv_format import TableSource

BATCH_SIZE = 1000

Record = TypeVar("Record", Alarm, HistoryEntry)


def iterate_record_batches(
    source: TableSource,
    model: type[Record],
    time_column: InstrumentedAttribute[datetime],
    condition: ColumnElement[bool],
) -> Iterator[Sequence[Record]]:
    """Yield the device's records that match `condition` and precede the end of the range, oldest first."""
    statement = (
        select(model)
        .where(model.device_id == source.device.id, time_column < source.time_range.end_time, condition)
        .order_by(time_column, model.id)
        .limit(BATCH_SIZE)
    )
    batch_statement = statement
    while records := source.session.scalars(batch_statement).all():
        last_key = getattr(records[-1], time_column.key), records[-1].id
        batch_statement = statement.where(tuple_(time_column, model.id) > last_key)
        yield records
