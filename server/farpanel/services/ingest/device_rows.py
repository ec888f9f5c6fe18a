"""The device statements that run for every batch. They are plain SQL, so that a report costs no ORM object."""

from collections.abc import Collection, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.orm import Session

from farpanel.domain.reports import Report
from farpanel.domain.steady_state import SteadyRange
from farpanel.services.live_events import LiveTopic, publish_live_event


class DeviceRow(NamedTuple):
    id: UUID
    serial: str
    online: bool
    last_seen: datetime | None
    steady_ranges: list[SteadyRange] | None
    steady_until: datetime | None


_LOCK_STATEMENT = text(f"""
    SELECT {", ".join(DeviceRow._fields)} FROM devices
    WHERE serial = ANY(string_to_array(:serials, ','))
    ORDER BY id
    FOR NO KEY UPDATE
""")
# The condition on `serials` keeps the planner on the index, where it would otherwise hash the whole table.
_UPDATE_STATEMENT = text("""
    UPDATE devices
    SET last_seen = report.last_seen, report_values = report.report_values, revision = revision + 1
    FROM jsonb_to_recordset(CAST(:reports AS jsonb))
        AS report(serial text, last_seen timestamptz, report_values float8[])
    WHERE devices.serial = report.serial AND devices.serial = ANY(string_to_array(:serials, ','))
""")


def lock_device_rows(session: Session, serials: Collection[str]) -> list[DeviceRow]:
    return list(map(DeviceRow._make, session.execute(_LOCK_STATEMENT, {"serials": ",".join(serials)}).all()))


def write_steady_reports(session: Session, reports: Sequence[tuple[DeviceRow, Report]]) -> None:
    """Store the latest report of each locked device, and send its state to live clients at the next commit."""
    if not reports:
        return
    records = [
        {"serial": row.serial, "last_seen": report.measured_at, "report_values": report.values}
        for row, report in reports
    ]
    serials = ",".join([row.serial for row, _ in reports])
    session.execute(_UPDATE_STATEMENT, {"reports": to_json(records).decode(), "serials": serials})
    publish_live_event(session, LiveTopic.DEVICE_STATE, *[row.id for row, _ in reports])
