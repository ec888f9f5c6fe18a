"""Turns every failure into one `ErrorResponse` body."""

import logging
from http import HTTPStatus

from flask import Flask, Response
from pydantic import ValidationError
from sqlalchemy import exc as sqlalchemy_errors
from werkzeug.exceptions import HTTPException

from farpanel.api.schemas.errors import ErrorResponse, FieldError
from farpanel.services.errors import ErrorCode, FieldErrorCode, InvalidFieldError, RateLimitedError, ServiceError

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_ERRORS = 20
# The name of an unknown field comes from the request.
MAX_REPORTED_FIELD_NAME_LENGTH = 100

# Every other code is a conflict with the resource's current state.
_STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.EMAIL_NOT_VERIFIED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.RELAY_SERVER_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}

_CODE_BY_HTTP_EXCEPTION_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}

_FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_long": FieldErrorCode.TOO_LONG,
    "greater_than": FieldErrorCode.OUT_OF_RANGE,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ServiceError, _handle_service_error)
    app.register_error_handler(InvalidFieldError, _handle_invalid_field)
    app.register_error_handler(RateLimitedError, _handle_rate_limit)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(sqlalchemy_errors.OperationalError, _handle_database_outage)
    app.register_error_handler(sqlalchemy_errors.TimeoutError, _handle_database_outage)


def create_error_response(code: ErrorCode, message: str, field_errors: dict[str, FieldError] | None = None) -> Response:
    body = ErrorResponse(code=code, message=message, field_errors=field_errors or {})
    return body.to_response(_STATUS_BY_CODE.get(code, HTTPStatus.CONFLICT))


def create_validation_error_response(error: ValidationError) -> Response:
    field_errors = {
        ".".join(map(str, detail["loc"]))[:MAX_REPORTED_FIELD_NAME_LENGTH] or "body": FieldError(
            code=_FIELD_CODE_BY_PYDANTIC_TYPE.get(detail["type"], FieldErrorCode.INVALID), message=detail["msg"]
        )
        for detail in error.errors(include_input=False, include_url=False)[:MAX_REPORTED_FIELD_ERRORS]
    }
    return create_error_response(
        ErrorCode.VALIDATION_FAILED, f"invalid fields: {', '.join(field_errors)}", field_errors
    )


def _handle_service_error(error: ServiceError) -> Response:
    return create_error_response(error.code, error.message)


def _handle_invalid_field(error: InvalidFieldError) -> Response:
    field_error = FieldError(code=error.field_code, message=error.message)
    return create_error_response(error.code, error.message, {error.field_name: field_error})


def _handle_rate_limit(error: RateLimitedError) -> Response:
    response = create_error_response(error.code, error.message)
    response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def _handle_http_exception(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = _CODE_BY_HTTP_EXCEPTION_STATUS.get(status, ErrorCode.BAD_REQUEST)
    return ErrorResponse(code=code, message=error.description or error.name, field_errors={}).to_response(status)


def _handle_database_outage(error: sqlalchemy_errors.SQLAlchemyError) -> Response:
    logger.error("Database is unavailable: %s", error)
    return create_error_response(ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable")
