from farpanel.api.schemas.base import ResponseSchema
from farpanel.services.errors import ErrorCode, FieldErrorCode


class FieldError(ResponseSchema):
    code: FieldErrorCode
    message: str


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str
    field_errors: dict[str, FieldError]
    """Keyed by the name of the request field. Empty unless the status is 422."""
