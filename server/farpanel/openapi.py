"""Writes the OpenAPI document to `openapi.json` in the working directory."""

import json
from pathlib import Path
from typing import Any

from farpanel.api.application import create_api_application
from farpanel.api.schemas.live import LiveEvents


def build_openapi_document() -> dict[str, Any]:
    document: dict[str, Any] = create_api_application().api_doc
    # No route returns the live events, so their schemas are added here.
    live_schema = LiveEvents.model_json_schema(ref_template="#/components/schemas/{model}", mode="serialization")
    schemas = {**live_schema.pop("$defs"), LiveEvents.__name__: live_schema, **document["components"]["schemas"]}
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    Path("openapi.json").write_text(json.dumps(build_openapi_document(), indent=2) + "\n", encoding="utf-8")
