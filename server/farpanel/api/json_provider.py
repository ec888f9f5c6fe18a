from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class PydanticJsonProvider(DefaultJSONProvider):
    """Parses with pydantic's parser, which refuses deep nesting and lone surrogates with a `ValueError`."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:  # noqa: ANN401
        return from_json(s)
