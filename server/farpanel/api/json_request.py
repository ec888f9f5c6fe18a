from typing import Any

from flask import Request
from pydantic_core import from_json
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge, UnsupportedMediaType

from farpanel.services.errors import FieldErrorCode, InvalidFieldError

# Validation builds an error for each unknown field, which takes a second for a body that is full of them.
MAX_FIELD_COUNT = 100


class JsonRequest(Request):
    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> dict[str, Any]:
        """Ignores `silent`, with which flask-openapi3 would report every unparsable body as a missing one."""
        if not self.is_json:
            raise UnsupportedMediaType("Content-Type must be application/json")
        data = self.get_data()
        # Werkzeug truncates a chunked body at the limit, and raises nothing.
        if self.content_length is None and len(data) == self.max_content_length:
            raise RequestEntityTooLarge
        try:
            # Unlike the standard parser, this one refuses deep nesting and lone surrogates.
            body = from_json(data)
        except ValueError as error:
            raise BadRequest(f"body is not valid JSON in UTF-8: {error}") from None
        if not isinstance(body, dict):
            raise InvalidFieldError("body", FieldErrorCode.INVALID, "body must be a JSON object")
        if len(body) > MAX_FIELD_COUNT:
            raise InvalidFieldError("body", FieldErrorCode.TOO_LONG, f"body has more than {MAX_FIELD_COUNT} fields")
        return body
