from functools import cache
from http import HTTPStatus
from typing import Any, Generic, TypeVar
from uuid import UUID

from flask import Response
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

Item = TypeVar("Item")


class RequestSchema(BaseModel):
    # A misspelled field is refused instead of silently ignored.
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", use_attribute_docstrings=True)

    @classmethod
    @cache
    def model_json_schema(cls, **options: Any) -> dict[str, Any]:  # type: ignore[override]  # noqa: ANN401
        """flask-openapi3 calls this for every request with a query schema, and one call takes over a millisecond."""
        return super().model_json_schema(**options)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )

    def to_response(self, status: int = HTTPStatus.OK) -> Response:
        return Response(self.model_dump_json(), status, mimetype="application/json")


class ListSchema(ResponseSchema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


class IdPath(RequestSchema):
    id: UUID


def create_empty_response() -> Response:
    return Response(status=HTTPStatus.NO_CONTENT)
