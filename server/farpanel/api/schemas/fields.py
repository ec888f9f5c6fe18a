"""Validated field types that several requests share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    EmailStr,
    Field,
    GetPydanticSchema,
    StringConstraints,
    WithJsonSchema,
)
from pydantic_core import core_schema

from farpanel.api.schemas.normalization import (
    create_normalizer,
    normalize_code,
    normalize_email_address,
    normalize_single_line_text,
)
from farpanel.services.user_names import MAX_NAME_LENGTH

# Scaling an ADC value with smaller numbers can underflow, which in PostgreSQL fails the whole batch of reports.
MIN_NUMBER_MAGNITUDE = 1e-9
MAX_NUMBER_MAGNITUDE = 1e9
NO_CONTROL_CHARACTERS = r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]*$"

NORMALIZED_TEXT = create_normalizer(normalize_single_line_text)
_NORMALIZED_CODE = create_normalizer(normalize_code)
_DATE_TEXT_SCHEMA = core_schema.custom_error_schema(
    core_schema.str_schema(pattern=r"^[0-9]{4}-"),
    "timestamp_format",
    custom_error_message="Input should be an RFC 3339 timestamp, such as 2027-01-08T14:32:00Z",
)


def _require_ascii_local_part(email: str) -> str:
    # The mail gateway has no SMTPUTF8 support, so such an account would never get a code or an alarm.
    if not email.rpartition("@")[0].isascii():
        raise ValueError("the part before the @ sign must be ASCII")
    return email


def _require_minimum_magnitude(number: float) -> float:
    if 0 < abs(number) < MIN_NUMBER_MAGNITUDE:
        raise ValueError(f"a number other than 0 must have a magnitude of at least {MIN_NUMBER_MAGNITUDE}")
    return number


Name = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH, pattern=NO_CONTROL_CHARACTERS), NORMALIZED_TEXT
]
EmailAddress = Annotated[
    EmailStr, create_normalizer(normalize_email_address), AfterValidator(_require_ascii_local_part)
]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128, pattern=NO_CONTROL_CHARACTERS)]
ExistingPassword = Annotated[str, StringConstraints(min_length=1, max_length=128, pattern=NO_CONTROL_CHARACTERS)]
SixDigitCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), _NORMALIZED_CODE]
Serial = Annotated[str, StringConstraints(pattern=r"^[0-9A-F]{12}$"), _NORMALIZED_CODE]
Cursor = Annotated[str, StringConstraints(max_length=200)]
Number = Annotated[
    float,
    Field(strict=True, allow_inf_nan=False, ge=-MAX_NUMBER_MAGNITUDE, le=MAX_NUMBER_MAGNITUDE),
    AfterValidator(_require_minimum_magnitude),
]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    # pydantic would otherwise read a number, such as 20270108, as a Unix time.
    GetPydanticSchema(lambda source_type, handler: core_schema.chain_schema([_DATE_TEXT_SCHEMA, handler(source_type)])),
    # RFC 3339 allows offsets of 16 hours or more, which PostgreSQL refuses.
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
