from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from farpanel.domain.enums import ExportKind, ExportStatus
from farpanel.models.base import Base, UuidPrimaryKey


class Export(Base):
    __tablename__ = "exports"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),)

    id: Mapped[UuidPrimaryKey]
    # The row outlives its device and its user, because it is the only record of a file that must be deleted.
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id", ondelete="SET NULL"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    kind: Mapped[ExportKind]
    start_time: Mapped[datetime]
    end_time: Mapped[datetime]
    time_zone: Mapped[str]
    file_name: Mapped[str]

    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    progress: Mapped[float] = mapped_column(default=0)
    row_count: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # When the export is enqueued, unless a worker renews its lease first. None once it is done or failed.
    next_attempt_at: Mapped[datetime | None]

    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # The earliest time at which the cleanup of an expired or orphaned export is enqueued.
    next_cleanup_at: Mapped[datetime]


def get_file_key(export_id: UUID) -> str:
    return f"exports/{export_id}.csv"
