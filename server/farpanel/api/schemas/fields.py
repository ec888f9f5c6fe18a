"""Validated field types that several requests share."""

import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, EmailStr, Field, StringConstraints

from farpanel.services.user_names import MAX_NAME_LENGTH

MAX_NUMBER_MAGNITUDE = 1e9
NO_CONTROL_CHARACTERS = r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]*$"


def _normalize_text(value: object) -> object:
    """Trim and compose, so that a limit counts the same code points for every keyboard."""
    return unicodedata.normalize("NFC", value).strip() if isinstance(value, str) else value


def _remove_separators(value: object) -> object:
    return re.sub(r"[\s:-]", "", value).upper() if isinstance(value, str) else value


NORMALIZED_TEXT = BeforeValidator(_normalize_text)
_WITHOUT_SEPARATORS = BeforeValidator(_remove_separators)

Name = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH, pattern=NO_CONTROL_CHARACTERS), NORMALIZED_TEXT
]
EmailAddress = Annotated[EmailStr, NORMALIZED_TEXT, AfterValidator(str.lower)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]
ExistingPassword = Annotated[str, StringConstraints(min_length=1, max_length=128)]
SixDigitCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), _WITHOUT_SEPARATORS]
Serial = Annotated[str, StringConstraints(pattern=r"^[0-9A-F]{12}$"), _WITHOUT_SEPARATORS]
Cursor = Annotated[str, StringConstraints(max_length=200)]
Number = Annotated[float, Field(strict=True, allow_inf_nan=False, ge=-MAX_NUMBER_MAGNITUDE, le=MAX_NUMBER_MAGNITUDE)]
Timestamp = Annotated[AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))]
