"""The job that deletes the file of an export that has expired, or whose device or account was deleted."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select, update

from farpanel.domain.enums import ExportStatus
from farpanel.gateways.file_storage import FileStorageError
from farpanel.models import Export
from farpanel.models.export import get_file_key
from farpanel.services.context import ServiceContext

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=5)
# The row stays this long after its file, so that a client gets the status `expired` instead of 404.
EXPIRED_ROW_LIFETIME = timedelta(days=7)
MAX_CLEANUPS_PER_TICK = 100

_IS_ORPHANED = or_(Export.device_id.is_(None), Export.user_id.is_(None))


def lease_due_export_cleanups(context: ServiceContext) -> Sequence[UUID]:
    now = context.get_now()
    due_ids = (
        select(Export.id)
        # An unfinished export is left alone, because its worker could upload the file after the deletion.
        .where(Export.next_attempt_at.is_(None))
        .where(Export.next_cleanup_at <= now, or_(Export.expires_at <= now, _IS_ORPHANED))
        .limit(MAX_CLEANUPS_PER_TICK)
        .with_for_update(skip_locked=True)
    )
    export_ids = context.session.scalars(
        update(Export).where(Export.id.in_(due_ids)).values(next_cleanup_at=now + RETRY_DELAY).returning(Export.id)
    ).all()
    context.session.commit()
    return export_ids


def run_export_cleanup(context: ServiceContext, export_id: UUID) -> None:
    try:
        context.gateways.file_storage.delete_file(get_file_key(export_id))
    except FileStorageError as error:
        logger.warning("Cleanup failed for export_id=%s: %s", export_id, error)
        return
    now = context.get_now()
    is_obsolete = or_(_IS_ORPHANED, Export.expires_at <= now - EXPIRED_ROW_LIFETIME)
    context.session.execute(delete(Export).where(Export.id == export_id, is_obsolete))
    context.session.execute(
        update(Export)
        .filter_by(id=export_id)
        .values(status=ExportStatus.EXPIRED, next_cleanup_at=now + EXPIRED_ROW_LIFETIME)
    )
    context.session.commit()
