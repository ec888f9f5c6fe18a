"""The operations of the committed OpenAPI file, with every reference resolved."""

import json
import re
from dataclasses import dataclass, field
from pathlib import Path

from jsonschema import Draft202012Validator

from farpanel.api.blueprint import API_PREFIX

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))


def resolve_references(node):
    if isinstance(node, list):
        return [resolve_references(item) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return resolve_references(DOCUMENT["components"]["schemas"][node["$ref"].rpartition("/")[2]])
    return {key: resolve_references(value) for key, value in node.items()}


def get_json_schema(body_definition):
    return resolve_references(body_definition["content"]["application/json"]["schema"])


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict = field(repr=False, compare=False)

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def has_body(self):
        return "requestBody" in self.definition

    def get_field_schemas(self):
        """Return the schemas of the body's fields or of the query parameters, by name. No operation has both."""
        if self.has_body:
            return get_json_schema(self.definition["requestBody"])["properties"]
        return self.get_parameter_schemas("query")

    def get_parameter_schemas(self, location):
        parameters = resolve_references(self.definition.get("parameters", []))
        return {parameter["name"]: parameter["schema"] for parameter in parameters if parameter["in"] == location}

    def validate_response(self, response):
        """Fail on a 5xx, on an undocumented success status, and on a body that does not match its schema."""
        assert response.status_code < 500, response.text
        definition = self.definition["responses"][
            str(response.status_code) if response.status_code < 400 else "default"
        ]
        if "content" in definition:
            Draft202012Validator(get_json_schema(definition)).validate(response.json)
        else:
            assert response.text == ""


def remove_parameter_names(route):
    return re.sub(r"{\w+}", "{}", route)


def load_operations():
    operations = (
        Operation(method.upper(), path.removeprefix(API_PREFIX), definition)
        for path, definitions in DOCUMENT["paths"].items()
        for method, definition in definitions.items()
    )
    return {remove_parameter_names(str(operation)): operation for operation in operations}


OPERATIONS = load_operations()


def get_operation(route):
    return OPERATIONS[remove_parameter_names(route)]
