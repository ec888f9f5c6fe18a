"""Writes what monitors change with one statement per table. A flush would send one statement per row."""

from collections.abc import Sequence
from functools import cache

from pydantic_core import to_json
from sqlalchemy import TextClause, text
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import set_committed_value

from farpanel.models import Alarm, AlarmRule, Channel, Device
from farpanel.models.base import Base

_STATE_COLUMNS_BY_MODEL: dict[type[Base], tuple[str, ...]] = {
    Alarm: ("peak_value", "next_repeat_at", "cleared_at", "clear_reason", "cleared_by"),
    AlarmRule: ("hold_ends_at", "hold_due_at", "hold_peak_value"),
    Channel: ("ir_on", "ir_on_ends_at", "ir_on_due_at", "fault_ends_at", "fault_due_at"),
    Device: ("revision", "online", "last_seen", "report_values", "outage_started_at", "steady_ranges", "steady_until"),
}


def flush_monitor_changes(session: Session) -> None:
    """The final flush writes new rows and any other column, so an alarm is cleared before its successor is inserted."""
    changed_rows = list(filter(session.is_modified, session.dirty))
    for model, column_names in _STATE_COLUMNS_BY_MODEL.items():
        if rows := [row for row in changed_rows if type(row) is model]:
            _update_rows(session, model.__tablename__, column_names, rows)
    session.flush()


def _update_rows(session: Session, table_name: str, column_names: tuple[str, ...], rows: Sequence[Base]) -> None:
    records = [{name: getattr(row, name) for name in ("id", *column_names)} for row in rows]
    parameters = {"records": to_json(records, inf_nan_mode="strings").decode()}
    # `Session.execute` would flush the rows first.
    session.connection().execute(_build_update_statement(table_name, column_names), parameters)
    for row, record in zip(rows, records, strict=True):
        for name in column_names:
            set_committed_value(row, name, record[name])


@cache
def _build_update_statement(table_name: str, column_names: tuple[str, ...]) -> TextClause:
    # The second condition keeps the planner on the index, where it would otherwise hash the whole table.
    return text(f"""
        WITH records AS (SELECT * FROM jsonb_populate_recordset(CAST(NULL AS {table_name}), CAST(:records AS jsonb)))
        UPDATE {table_name} SET {", ".join(f"{name} = records.{name}" for name in column_names)}
        FROM records
        WHERE {table_name}.id = records.id AND {table_name}.id = ANY(ARRAY(SELECT id FROM records))
    """)
