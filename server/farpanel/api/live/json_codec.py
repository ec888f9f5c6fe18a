"""The JSON module of Socket.IO. It serializes an event's model directly, with no intermediate dictionaries."""

from engineio.json import loads  # type: ignore[import-untyped]
from pydantic_core import to_json

__all__ = ["dumps", "loads"]


def dumps(value: object, **_options: object) -> str:
    return to_json(value).decode()
