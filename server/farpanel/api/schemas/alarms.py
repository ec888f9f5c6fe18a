from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from farpanel.api.schemas.base import ListSchema, RequestSchema, ResponseSchema
from farpanel.api.schemas.channels import ChannelSummaryResponse
from farpanel.api.schemas.fields import Cursor
from farpanel.api.schemas.normalization import create_normalizer, normalize_multiline_text
from farpanel.domain.enums import AlarmClearReason, AlarmCondition, AlarmKind

Note = Annotated[
    str,
    StringConstraints(max_length=500, pattern=r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$"),
    create_normalizer(normalize_multiline_text),
]


class AlarmListQuery(RequestSchema):
    device_id: UUID | None = None
    status: Literal["active", "past"] | None = None
    cursor: Cursor | None = None


class SaveAlarmNoteRequest(RequestSchema):
    note: Note
    """Empty text removes the note."""


class AlarmRecordResponse(ResponseSchema):
    id: UUID
    kind: AlarmKind
    rule_id: UUID | None
    """Null for a built-in alarm, and after the rule is deleted."""
    device_id: UUID
    condition: AlarmCondition | None
    threshold: float | None
    unit: str
    """The channel's unit when the alarm was raised."""
    hold_sec: int
    started_at: datetime
    peak_value: float | None
    cleared_at: datetime | None
    clear_reason: AlarmClearReason | None
    ack_at: datetime | None
    ack_by: UUID | None
    note: str | None


class AlarmResponse(AlarmRecordResponse):
    device_name: str
    channel: ChannelSummaryResponse | None
    cleared_by_name: str | None
    ack_by_name: str | None


class AlarmListResponse(ListSchema[AlarmResponse]):
    pass
