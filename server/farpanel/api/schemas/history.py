from datetime import datetime
from uuid import UUID

from pydantic import Field

from farpanel.api.schemas.base import ListSchema, RequestSchema, ResponseSchema
from farpanel.api.schemas.channels import ChannelSummaryResponse
from farpanel.api.schemas.commands import CommandResponse
from farpanel.api.schemas.fields import Cursor, Timestamp
from farpanel.domain.history import HistoryDetails, HistoryEntryType


class HistoryQuery(RequestSchema):
    channel_id: UUID | None = None
    start_time: Timestamp | None = Field(default=None, alias="from")
    """Inclusive."""
    end_time: Timestamp | None = Field(default=None, alias="to")
    """Exclusive."""
    cursor: Cursor | None = None


class HistoryEntryResponse(ResponseSchema):
    id: int
    created_at: datetime
    type: HistoryEntryType
    user_id: UUID | None
    """Always null on the test device."""
    user_name: str | None
    """Null if no user caused the entry."""
    target_user_name: str | None
    """The removed member, or the new owner."""
    channel: ChannelSummaryResponse | None
    """The channel with its current name and texts."""
    command: CommandResponse | None
    """Set for `command` and `lateAck`. On the test device, its `userId` is the nil UUID."""
    details: HistoryDetails


class HistoryListResponse(ListSchema[HistoryEntryResponse]):
    pass
