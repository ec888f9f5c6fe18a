from datetime import datetime, timedelta

from farpanel.services.errors import FieldErrorCode, InvalidFieldError


def validate_time_range(start_time: datetime, end_time: datetime, max_duration: timedelta = timedelta.max) -> None:
    """Check the `from` and `to` fields of a request."""
    if end_time <= start_time:
        raise InvalidFieldError("to", FieldErrorCode.OUT_OF_RANGE, "to must be later than from")
    if end_time - start_time > max_duration:
        raise InvalidFieldError("to", FieldErrorCode.TOO_LONG, f"to must be within {max_duration.days} days of from")
