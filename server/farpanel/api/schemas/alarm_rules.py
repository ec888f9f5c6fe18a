from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool

from farpanel.api.schemas.base import ListSchema, RequestSchema, ResponseSchema
from farpanel.api.schemas.fields import MAX_NUMBER_MAGNITUDE, Number
from farpanel.domain.enums import AlarmCondition

HoldSeconds = Annotated[int, Field(strict=True, ge=0, le=3600)]
RepeatMinutes = Annotated[int, Field(strict=True, ge=0, le=1440)]
Deadband = Annotated[float, Field(strict=True, ge=0, le=MAX_NUMBER_MAGNITUDE)]


class CreateAlarmRuleRequest(RequestSchema):
    channel_id: UUID
    condition: AlarmCondition
    threshold: Number | None = None
    """In the channel's user units. Required for `above` and `below`."""
    deadband: Deadband = 0
    hold_sec: HoldSeconds = 0
    repeat_min: RepeatMinutes = 0
    enabled: StrictBool = True


class UpdateAlarmRuleRequest(RequestSchema):
    """An absent or null field stays unchanged."""

    channel_id: UUID | None = None
    condition: AlarmCondition | None = None
    threshold: Number | None = None
    deadband: Deadband | None = None
    hold_sec: HoldSeconds | None = None
    repeat_min: RepeatMinutes | None = None
    enabled: StrictBool | None = None


class ShelveAlarmRuleRequest(RequestSchema):
    duration_min: Literal[30, 120, 480]


class AlarmRuleResponse(ResponseSchema):
    id: UUID
    device_id: UUID
    channel_id: UUID
    condition: AlarmCondition
    threshold: float | None
    deadband: float
    hold_sec: int
    repeat_min: int
    enabled: bool
    shelved_until: datetime | None


class AlarmRuleListResponse(ListSchema[AlarmRuleResponse]):
    pass
