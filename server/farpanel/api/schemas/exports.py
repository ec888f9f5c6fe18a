from datetime import datetime
from uuid import UUID

from pydantic import Field

from farpanel.api.schemas.base import ResponseSchema
from farpanel.api.schemas.readings import TimeRangeRequest
from farpanel.domain.enums import ExportKind, ExportStatus


class CreateExportRequest(TimeRangeRequest):
    """The range is at most 1,830 days. An account can have 5 unfinished exports, and create 100 in 24 hours."""

    kind: ExportKind
    time_zone: str = Field(max_length=64)
    """The IANA time zone in which the file shows its times."""


class ExportResponse(ResponseSchema):
    id: UUID
    device_id: UUID
    kind: ExportKind
    status: ExportStatus
    progress: float
    """From 0 to 1."""
    row_count: int
    file_name: str
    download_url: str | None
    """Set when the status is `done`. It is short-lived, and each request returns a new one."""
    expires_at: datetime
    """When the file is deleted."""
