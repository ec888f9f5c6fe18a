"""Each test invalidates one part of a valid request to every operation of the OpenAPI file."""

import json
import re
from urllib.parse import quote

import hypothesis
import pytest
from hypothesis import strategies as st

from farpanel.api.application import MAX_REQUEST_BYTES
from tests.support.api_client import ApiClient
from tests.support.database import dump_database
from tests.support.openapi import OPERATIONS, get_operation
from tests.support.responses import get_error, get_field_errors
from tests.support.route_table import ROWS
from tests.support.schema_values import list_invalid_values, list_values_of_wrong_types
from tests.support.settings import WEBHOOK_SECRET

MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"name": "Fan"',
    "raw NUL": b'{"name": "\x00"}',
    "invalid UTF-8": b'{"name": "K\xfchlraum"}',
    "UTF-16": '{"name": "Fan"}'.encode("utf-16"),
    "lone surrogate": b'{"name": "\\ud800"}',
    "lone surrogate in a key": b'{"\\udfff": 1}',
    "nested arrays": b"[" * 10_000 + b"]" * 10_000,
    "nested objects": b'{"a":' * 10_000 + b"1" + b"}" * 10_000,
    "integer of 10,000 digits": b'{"value": ' + b"9" * 10_000 + b"}",
}


class ValidRequest:
    def __init__(self, operation, scenario):
        self.operation = operation
        is_webhook = operation.path.startswith("/relay-server/")
        self.client = ApiClient(scenario.caller.app, WEBHOOK_SECRET) if is_webhook else scenario.caller
        examples = ((row.route, row.fields) for row in ROWS if get_operation(row.route) == operation)
        # Validation precedes every lookup, so an operation with no row is still covered.
        route, fields = next(examples, (re.sub(r"{\w+}", "{unused_id}", str(operation)), None))
        self.path = scenario.fill_placeholders(route).split()[1]
        self.fields = scenario.fill_placeholders(fields or {})

    def send_fields(self, changed_fields, path=None):
        fields = self.fields | changed_fields
        if self.operation.has_body:
            return self.send_body(json.dumps(fields), path=path)
        return self.send_request(path, query_string=fields)

    def send_body(self, body, content_type="application/json", path=None):
        return self.send_request(path, data=body, content_type=content_type)

    def send_path_parameter(self, name, value):
        segments = self.path.split("/")
        segments[self.operation.path.split("/").index(f"{{{name}}}")] = quote(value, safe="")
        return self.send_fields({}, "/".join(segments))

    def send_request(self, path, **options):
        response = self.client.send_request(self.operation.method, path or self.path, **options)
        self.operation.validate_response(response)
        return response


@pytest.fixture
def valid_requests(scenario, context_factory):
    """Fails the test if the database changes."""
    requests = [ValidRequest(operation, scenario) for operation in OPERATIONS.values()]
    original_rows = dump_database(context_factory.engine)
    yield requests
    assert dump_database(context_factory.engine) == original_rows


@pytest.fixture
def body_requests(valid_requests):
    return [request for request in valid_requests if request.operation.has_body]


def list_unreported_values(requests, list_values):
    return [
        f"{request.operation}: {name}={value!r:.40}"
        for request in requests
        for name, schema in request.operation.get_field_schemas().items()
        for value in list_values(schema)
        if name not in get_field_errors(request.send_fields({name: value}))
    ]


def test_field_of_a_wrong_type_is_named(body_requests):
    assert list_unreported_values(body_requests, list_values_of_wrong_types) == []


def test_field_outside_its_format_or_limits_is_named(valid_requests):
    assert list_unreported_values(valid_requests, list_invalid_values) == []


def test_unknown_field_is_named(valid_requests):
    responses = {
        str(request.operation): request.send_fields({"colour": "red"})
        for request in valid_requests
        if request.operation.get_field_schemas()
    }

    lenient_routes = [route for route, response in responses.items() if "colour" not in get_field_errors(response)]
    assert lenient_routes == ["POST /relay-server/events"]


def test_error_body_stays_small_whatever_the_request_holds(body_requests):
    unknown_fields = {f"{index}{'a' * 5_000}": 1 for index in range(30)}

    assert max(len(request.send_fields(unknown_fields).data) for request in body_requests) < 10_000


def test_body_of_more_than_100_fields_is_refused_before_validation(anonymous):
    response = anonymous.post("/auth/sign-in", {f"field{index}": 1 for index in range(101)})

    assert get_field_errors(response) == {"body": "tooLong"}


def test_malformed_json_is_refused(body_requests):
    errors = {
        name: {get_error(request.send_body(body)) for request in body_requests}
        for name, body in MALFORMED_BODIES.items()
    }

    assert errors == {name: {(400, "badRequest")} for name in MALFORMED_BODIES}


def test_body_that_is_not_an_object_is_refused(body_requests):
    errors = {
        get_error(request.send_body(json.dumps(body)))
        for request in body_requests
        for body in (None, 1, [request.fields], json.dumps(request.fields))
    }

    assert errors == {(422, "validationFailed")}


def test_other_content_type_is_refused(body_requests):
    errors = {get_error(request.send_body(json.dumps(request.fields), "text/plain")) for request in body_requests}

    assert errors == {(415, "badRequest")}


def test_oversized_body_is_refused(body_requests):
    errors = {
        get_error(request.send_body(json.dumps(request.fields).ljust(MAX_REQUEST_BYTES + 1)))
        for request in body_requests
    }

    assert errors == {(413, "payloadTooLarge")}


@hypothesis.settings(max_examples=5)
@hypothesis.given(suffix=st.binary() | st.text().map(str.encode))
@hypothesis.example(suffix=b"\x00")
@hypothesis.example(suffix=b"\xed\xa0\x80")
def test_malformed_path_parameter_is_refused(valid_requests, suffix):
    statuses = {
        request.send_path_parameter(name, b"x" + suffix).status_code
        for request in valid_requests
        for name in request.operation.get_parameter_schemas("path")
    }

    assert statuses <= {404, 422}
