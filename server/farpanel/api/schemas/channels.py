from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints

from farpanel.api.schemas.base import IdPath, RequestSchema, ResponseSchema
from farpanel.api.schemas.fields import NO_CONTROL_CHARACTERS, NORMALIZED_TEXT, Number
from farpanel.domain.channels import DEFAULT_CT_THRESHOLD_AMPERES
from farpanel.domain.enums import ChannelKind, IrSlot

ChannelName = Annotated[
    str, StringConstraints(min_length=1, max_length=20, pattern=NO_CONTROL_CHARACTERS), NORMALIZED_TEXT
]
StateText = Annotated[
    str, StringConstraints(min_length=1, max_length=12, pattern=NO_CONTROL_CHARACTERS), NORMALIZED_TEXT
]
Unit = Annotated[str, StringConstraints(max_length=8, pattern=NO_CONTROL_CHARACTERS), NORMALIZED_TEXT]
CtIndex = Annotated[int, Field(strict=True, ge=0, le=1)]
CtThreshold = Annotated[float, Field(strict=True, gt=0, le=1000)]
IrPayload = Annotated[
    str,
    StringConstraints(
        min_length=4, max_length=8192, pattern=r"^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$"
    ),
]


class ChannelStateResponse(ResponseSchema):
    channel_id: UUID
    value: float | None
    """In user units and unrounded; 0 or 1 for `relay`, `voltIn` and `ir`. Null if unreadable or unknown."""
    on: bool | None
    """Set for `relay`, `voltIn` and `ir`, unless unreadable or unknown."""
    raw_value: float | None
    """The value from 0 to 4095 of an `adc` or `dac` channel."""
    linked_current: float | None
    """The current of the linked CT, in amperes."""
    in_alarm: bool
    updated_at: datetime | None


class IrCodeResponse(ResponseSchema):
    slot: IrSlot
    learned_at: datetime


class ChannelSummaryResponse(ResponseSchema):
    id: UUID
    kind: ChannelKind
    index: int
    name: str
    on_text: str
    off_text: str
    unit: str
    scale_min: float
    scale_max: float


class ChannelSettingsResponse(ChannelSummaryResponse):
    device_id: UUID
    linked_ct_index: int | None
    ct_threshold: float
    confirm_before_switching: bool
    ir_codes: list[IrCodeResponse]


class ChannelResponse(ChannelSettingsResponse):
    state: ChannelStateResponse


class CreateIrEntryRequest(RequestSchema):
    name: ChannelName
    on_text: StateText = "On"
    off_text: StateText = "Off"
    linked_ct_index: CtIndex | None = None
    ct_threshold: CtThreshold = DEFAULT_CT_THRESHOLD_AMPERES


class UpdateChannelRequest(RequestSchema):
    """An absent field stays unchanged. A null `linkedCtIndex` removes the link."""

    name: ChannelName | None = None
    on_text: StateText | None = None
    off_text: StateText | None = None
    unit: Unit | None = None
    scale_min: Number | None = None
    scale_max: Number | None = None
    linked_ct_index: CtIndex | None = None
    ct_threshold: CtThreshold | None = None
    confirm_before_switching: StrictBool | None = None
    confirm_rule_change: StrictBool = False
    """Must be true for a change that alters the meaning of the channel's alarm rules."""

    def get_channel_fields(self) -> dict[str, object]:
        fields = self.model_dump(exclude_unset=True, exclude={"confirm_rule_change"})
        return {name: value for name, value in fields.items() if value is not None or name == "linked_ct_index"}


class DeleteChannelQuery(RequestSchema):
    confirm_rule_change: bool = False
    """Must be true if the channel has alarm rules, since they are deleted with it."""


class IrCodePath(IdPath):
    slot: IrSlot


class SaveIrCodeRequest(RequestSchema):
    payload: IrPayload
