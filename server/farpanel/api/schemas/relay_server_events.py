"""The wire format of the relay server's webhook."""

from dataclasses import dataclass
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    GetPydanticSchema,
    PlainValidator,
    StringConstraints,
    TypeAdapter,
    ValidationError,
)
from pydantic.alias_generators import to_camel
from pydantic_core import CoreSchema, core_schema

from farpanel.api.schemas.base import ResponseSchema
from farpanel.api.schemas.channels import IrPayload
from farpanel.api.schemas.fields import MIN_NUMBER_MAGNITUDE, Timestamp
from farpanel.domain.scaling import MAX_RAW_VALUE

MAX_EVENTS_PER_REQUEST = 1000


def _build_range_schema(minimum: float, maximum: float) -> CoreSchema:
    return core_schema.float_schema(ge=minimum, le=maximum, allow_inf_nan=False)


def _build_value_schema(input_schema: CoreSchema, readable_schema: CoreSchema) -> GetPydanticSchema:
    """Convert a value to a float, or to None if `readable_schema` refuses it, with no Python call per value."""
    value_schema = core_schema.with_default_schema(readable_schema, default=None, on_error="default")
    schema = core_schema.nullable_schema(core_schema.chain_schema([input_schema, value_schema]))
    return GetPydanticSchema(lambda _source_type, _handler: schema.copy())


_NUMBER_SCHEMA = core_schema.float_schema(strict=True)
_BOOLEAN_SCHEMA = core_schema.bool_schema(strict=True)
_FLUSH_TO_ZERO_SCHEMA = core_schema.with_default_schema(
    core_schema.float_schema(ge=MIN_NUMBER_MAGNITUDE), default=0.0, on_error="default"
)
_RAW_VALUE_SCHEMA = core_schema.chain_schema([_build_range_schema(0, MAX_RAW_VALUE), _FLUSH_TO_ZERO_SCHEMA])

BinaryValue = Annotated[float | None, _build_value_schema(_BOOLEAN_SCHEMA, _build_range_schema(0, 1))]
RawValue = Annotated[float | None, _build_value_schema(_NUMBER_SCHEMA, _RAW_VALUE_SCHEMA)]
Current = Annotated[float | None, _build_value_schema(_NUMBER_SCHEMA, _build_range_schema(0, 1000))]
Temperature = Annotated[float | None, _build_value_schema(_NUMBER_SCHEMA, _build_range_schema(-100, 200))]
Humidity = Annotated[float | None, _build_value_schema(_NUMBER_SCHEMA, _build_range_schema(0, 100))]


class _EventSchema(BaseModel):
    # Unknown fields are ignored, so that an addition on the relay server does not stop the alarms.
    model_config = ConfigDict(alias_generator=to_camel, use_attribute_docstrings=True)

    serial: Annotated[str, StringConstraints(pattern=r"^[0-9A-F]{12}$")]


class ReportEvent(_EventSchema):
    """A value that is null, not finite or outside its readable range is stored as unreadable."""

    type: Literal["report"]
    measured_at: Timestamp
    relay: Annotated[list[BinaryValue], Field(min_length=3, max_length=3)]
    dac: Annotated[list[RawValue], Field(min_length=2, max_length=2)]
    """Readable from 0 to 4095."""
    volt_in: Annotated[list[BinaryValue], Field(min_length=2, max_length=2)]
    adc: Annotated[list[RawValue], Field(min_length=2, max_length=2)]
    """Readable from 0 to 4095."""
    ct: Annotated[list[Current], Field(min_length=2, max_length=2)]
    """Readable from 0 to 1000 A."""
    temp: Temperature
    """Readable from -100 to 200 °C."""
    hum: Humidity
    """Readable from 0 to 100 %RH."""


class AckEvent(_EventSchema):
    type: Literal["ack"]
    command_id: UUID
    status: Literal["done", "failed"]
    error: Annotated[str, StringConstraints(max_length=2000)] | None = None
    payload: IrPayload | None = None
    """The code that an `irLearn` command captured."""


class DisconnectEvent(_EventSchema):
    type: Literal["disconnect"]
    measured_at: Timestamp


@dataclass(frozen=True)
class MalformedEvent:
    reason: str


ValidEvent = Annotated[ReportEvent | AckEvent | DisconnectEvent, Field(discriminator="type")]
_EVENT_ADAPTER: TypeAdapter[ValidEvent] = TypeAdapter(ValidEvent)


def _parse_event(value: object) -> ValidEvent | MalformedEvent:
    try:
        return _EVENT_ADAPTER.validate_python(value)
    except ValidationError as error:
        detail = error.errors(include_url=False, include_input=False)[0]
        # The message of an unknown `type` quotes the input, which can have any length.
        return MalformedEvent(f"{'.'.join(map(str, detail['loc'][1:])) or 'event'}: {detail['msg'][:200]}")


class RelayServerEventsRequest(BaseModel):
    events: list[
        Annotated[ValidEvent | MalformedEvent, PlainValidator(_parse_event, json_schema_input_type=ValidEvent)]
    ] = Field(max_length=MAX_EVENTS_PER_REQUEST)


class RejectedEventResponse(ResponseSchema):
    index: int
    reason: str


class RelayServerEventsResponse(ResponseSchema):
    accepted_count: int
    ignored_count: int
    """Duplicates, older reports and events of unclaimed serials."""
    rejected_events: list[RejectedEventResponse]
    """Malformed events, and events measured more than 30 s in the future. Sending them again does not help."""
