"""The job that writes an export's file.

The scheduler leases a due export as `pending`. One worker turns it to `running`, and renews the lease with each
progress update. If the lease ends, the export is due again, and `attempt_count` fences off the earlier worker.
"""

import logging
from codecs import BOM_UTF8
from datetime import timedelta
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlalchemy.exc import OperationalError

from farpanel.domain.enums import ExportKind, ExportStatus
from farpanel.domain.readings import TimeRange
from farpanel.models import Device, Export
from farpanel.models.export import get_file_key
from farpanel.services.context import ServiceContext
from farpanel.services.exports.alarms_table import create_alarms_table
from farpanel.services.exports.csv_format import CONTENT_TYPE, TableSource, format_line
from farpanel.services.exports.history_table import create_history_table
from farpanel.services.exports.readings_table import create_readings_table

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(seconds=30)
# An upload cannot renew its lease.
UPLOAD_LEASE_DURATION = timedelta(minutes=5)
MAX_ATTEMPT_COUNT = 3
PROGRESS_BEFORE_UPLOAD = 0.95

_TABLE_FACTORIES = {
    ExportKind.READINGS: create_readings_table,
    ExportKind.ALARMS: create_alarms_table,
    ExportKind.HISTORY: create_history_table,
}


class _LeaseLostError(Exception):
    """Another worker has started a later attempt."""


def lease_due_exports(context: ServiceContext) -> list[UUID]:
    now = context.get_now()
    statement = select(Export).where(Export.next_attempt_at <= now).with_for_update(skip_locked=True)
    exports = context.session.scalars(statement).all()
    for export in exports:
        if export.attempt_count < MAX_ATTEMPT_COUNT and now < export.expires_at and export.device_id is not None:
            export.status, export.next_attempt_at = ExportStatus.PENDING, now + LEASE_DURATION
        else:
            export.status, export.next_attempt_at = ExportStatus.FAILED, None
    context.session.commit()
    return [export.id for export in exports if export.status is ExportStatus.PENDING]


def run_export(context: ServiceContext, export_id: UUID) -> None:
    export = _start_attempt(context, export_id)
    if export is None:
        return
    try:
        _create_file(context, export)
    except _LeaseLostError:
        logger.warning("Attempt %d lost its lease for export_id=%s", export.attempt_count, export_id)
    except OperationalError as error:
        logger.warning("Database failed during export_id=%s; retrying after its lease: %r", export_id, error)
    except Exception:
        logger.exception("Export failed for export_id=%s", export_id)
        context.session.rollback()
        _update_attempt(context, export, status=ExportStatus.FAILED, next_attempt_at=None)
    else:
        _update_attempt(context, export, status=ExportStatus.DONE, next_attempt_at=None, progress=1)


def _start_attempt(context: ServiceContext, export_id: UUID) -> Export | None:
    """Return a detached copy, which keeps this attempt's `attempt_count` through a rollback."""
    export = context.session.scalar(
        update(Export)
        .filter_by(id=export_id, status=ExportStatus.PENDING)
        .values(
            status=ExportStatus.RUNNING,
            attempt_count=Export.attempt_count + 1,
            next_attempt_at=context.get_now() + LEASE_DURATION,
        )
        .returning(Export)
    )
    context.session.commit()
    context.session.expunge_all()
    return export


def _create_file(context: ServiceContext, export: Export) -> None:
    with TemporaryFile() as csv_file:
        _write_table(context, export, csv_file)
        _renew_lease(context, export, UPLOAD_LEASE_DURATION, progress=PROGRESS_BEFORE_UPLOAD)
        csv_file.seek(0)
        context.gateways.file_storage.upload_file(get_file_key(export.id), csv_file, CONTENT_TYPE)


def _write_table(context: ServiceContext, export: Export, csv_file: IO[bytes]) -> None:
    device = context.session.scalars(select(Device).filter_by(id=export.device_id)).one()
    time_range = TimeRange(export.start_time, export.end_time)
    table = _TABLE_FACTORIES[export.kind](TableSource(context.session, device, time_range, ZoneInfo(export.time_zone)))
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    csv_file.write(BOM_UTF8 + format_line(table.header).encode())
    row_count = 0
    for lines, end_time in table.batches:
        csv_file.write("".join(lines).encode())
        row_count += len(lines)
        progress = PROGRESS_BEFORE_UPLOAD * ((end_time - export.start_time) / (export.end_time - export.start_time))
        _renew_lease(context, export, LEASE_DURATION, progress=progress, row_count=row_count)


def _renew_lease(context: ServiceContext, export: Export, duration: timedelta, **values: object) -> None:
    if not _update_attempt(
        context, export, status=ExportStatus.RUNNING, next_attempt_at=context.get_now() + duration, **values
    ):
        raise _LeaseLostError


def _update_attempt(context: ServiceContext, export: Export, **values: object) -> bool:
    """Commit `values` and return True, unless the export has finished or a later attempt has started."""
    updated_id = context.session.scalar(
        update(Export)
        .filter_by(id=export.id, attempt_count=export.attempt_count)
        .where(Export.next_attempt_at.is_not(None))
        .values(values)
        .returning(Export.id)
    )
    context.session.commit()
    return updated_id is not None
