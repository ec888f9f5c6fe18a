"""Scheduler steps for the hourly rollup and for retention. Neither locks a row that ingest writes."""

import time
from collections.abc import Callable, Sequence
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import Row, TextClause, delete, text
from sqlalchemy.orm import Session

from farpanel.domain.readings import RETENTION_PERIOD, ROLLUP_INTERVAL, TimeRange, floor_time
from farpanel.models import HourlyReading, Reading
from farpanel.models.reading import ReadingColumns
from farpanel.services.context import ServiceContext
from farpanel.services.readings.sql import ALL_COLUMNS_SQL, disable_jit, format_for_each_channel

# One transaction handles at most this range of one device: 8,640 five-minute rows.
MAX_BATCH_DURATION = timedelta(days=30)
# The health check fails when a step runs for a minute, so a step leaves the rest of a backlog to its next run.
STEP_TIMEOUT_SECONDS = 20

# Reports of a device arrive in order, so the hours before its newest reading are final, however late they arrived.
_ROLLUP_RANGES_QUERY = text("""
    SELECT devices.id, date_trunc('hour', oldest.started_at), date_trunc('hour', newest.started_at)
    FROM devices
    CROSS JOIN LATERAL (
        SELECT coalesce(max(started_at) + interval '1 hour', '-infinity') AS end_time
        FROM hourly_readings WHERE device_id = devices.id
    ) AS rolled_up
    CROSS JOIN LATERAL (
        SELECT min(started_at) AS started_at FROM readings
        WHERE device_id = devices.id AND started_at >= rolled_up.end_time
    ) AS oldest
    CROSS JOIN LATERAL (SELECT max(started_at) AS started_at FROM readings WHERE device_id = devices.id) AS newest
    WHERE oldest.started_at < date_trunc('hour', newest.started_at)
""")
_ROLLUP_TEMPLATE = "sum({prefix}_count), min({prefix}_minimum), max({prefix}_maximum), sum({prefix}_sum)"
_ROLLUP_STATEMENT = text(f"""
    INSERT INTO hourly_readings ({ALL_COLUMNS_SQL})
    SELECT
        device_id, date_trunc('hour', started_at) AS hour, adc0_unit, adc1_unit,
        {format_for_each_channel(_ROLLUP_TEMPLATE)}
    FROM readings
    WHERE device_id = :device_id AND started_at >= :start_time AND started_at < :end_time
    GROUP BY device_id, hour, adc0_unit, adc1_unit
    ORDER BY hour, adc0_unit, adc1_unit
    ON CONFLICT DO NOTHING
""")


def roll_up_readings(context: ServiceContext) -> None:
    _process_due_ranges(context.session, _ROLLUP_RANGES_QUERY, _roll_up_range)


def purge_readings(context: ServiceContext) -> None:
    """Delete the readings that are older than the retention period, and those of deleted devices."""
    cutoff_time = floor_time(context.get_now() - RETENTION_PERIOD, ROLLUP_INTERVAL)
    for model in (Reading, HourlyReading):
        ranges_query = _build_purge_ranges_query(model.__tablename__).bindparams(cutoff_time=cutoff_time)
        _process_due_ranges(context.session, ranges_query, partial(_delete_range, model))


def _roll_up_range(session: Session, device_id: UUID, time_range: TimeRange) -> None:
    session.execute(_ROLLUP_STATEMENT, {"device_id": device_id, **time_range._asdict()})


def _delete_range(model: type[ReadingColumns], session: Session, device_id: UUID, time_range: TimeRange) -> None:
    start_time, end_time = time_range
    session.execute(
        delete(model).where(model.device_id == device_id, model.started_at >= start_time, model.started_at < end_time)
    )


def _build_purge_ranges_query(table_name: str) -> TextClause:
    # The recursion is a loose index scan: it reads one index entry per device, deleted devices included.
    return text(f"""
        WITH RECURSIVE oldest AS (
            (SELECT device_id, started_at FROM {table_name} ORDER BY device_id, started_at LIMIT 1)
            UNION ALL
            SELECT following.* FROM oldest CROSS JOIN LATERAL (
                SELECT device_id, started_at FROM {table_name}
                WHERE device_id > oldest.device_id ORDER BY device_id, started_at LIMIT 1
            ) AS following
        )
        SELECT oldest.device_id, oldest.started_at, CASE WHEN devices.id IS NOT NULL THEN :cutoff_time END
        FROM oldest LEFT JOIN devices ON devices.id = oldest.device_id
        WHERE devices.id IS NULL OR oldest.started_at < :cutoff_time
    """)


def _process_due_ranges(
    session: Session, ranges_query: TextClause, process_range: Callable[[Session, UUID, TimeRange], None]
) -> None:
    deadline = time.monotonic() + STEP_TIMEOUT_SECONDS
    while due_ranges := _load_due_ranges(session, ranges_query):
        for device_id, start_time, end_time in due_ranges:
            batch_end_time = start_time + MAX_BATCH_DURATION
            process_range(session, device_id, TimeRange(start_time, min(batch_end_time, end_time or batch_end_time)))
            session.commit()
            if time.monotonic() >= deadline:
                return


def _load_due_ranges(session: Session, ranges_query: TextClause) -> Sequence[Row[UUID, datetime, datetime | None]]:
    """Return the device id, start time and end time of each range. An end time of None means all later rows."""
    disable_jit(session)
    return session.execute(ranges_query).all()
