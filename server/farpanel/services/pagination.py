"""Keyset pagination, newest first. Rows that arrive between two requests neither repeat nor hide a row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from farpanel.services.errors import FieldErrorCode, InvalidFieldError

PAGE_SIZE = 50

Item = TypeVar("Item")
_IdColumn = InstrumentedAttribute[int] | InstrumentedAttribute[UUID]
_RowId = UUID | Annotated[int, Field(ge=0, lt=2**63)]
_CURSOR_ADAPTER = TypeAdapter(tuple[AwareDatetime, _RowId])


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def load_page(
    session: Session,
    statement: Select[Item],
    time_column: InstrumentedAttribute[datetime],
    id_column: _IdColumn,
    cursor: str | None,
) -> Page[Item]:
    rows = list(session.scalars(limit_to_page(statement, time_column, id_column, cursor)))
    if len(rows) <= PAGE_SIZE:
        return Page(rows, None)
    last_row = rows[PAGE_SIZE - 1]
    return Page(rows[:PAGE_SIZE], _encode_cursor(getattr(last_row, time_column.key), getattr(last_row, id_column.key)))


def limit_to_page(
    statement: Select[Item], time_column: InstrumentedAttribute[datetime], id_column: _IdColumn, cursor: str | None
) -> Select[Item]:
    """Select one row more than a page, which shows whether another page follows."""
    if cursor is not None:
        statement = statement.where(tuple_(time_column, id_column) < _decode_cursor(cursor, id_column.type.python_type))
    return statement.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)


def _encode_cursor(row_time: datetime, row_id: _RowId) -> str:
    return urlsafe_b64encode(_CURSOR_ADAPTER.dump_json((row_time, row_id))).decode()


def _decode_cursor(cursor: str, id_type: type) -> tuple[datetime, _RowId]:
    error = InvalidFieldError("cursor", FieldErrorCode.INVALID, "cursor is not a nextCursor value of this list")
    try:
        row_time, row_id = _CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise error from None
    if not isinstance(row_id, id_type):
        raise error
    return row_time, row_id
