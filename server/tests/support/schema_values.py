"""Derives valid and invalid values from the JSON Schema of a field."""

import math
from datetime import UTC, timedelta, timezone

from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from tests.support.clock import START_TIME

UTC_OFFSETS = st.integers(-1439, 1439).map(lambda minutes: timezone(timedelta(minutes=minutes)))
RECENT_TIMES = st.timedeltas(timedelta(days=-2), timedelta(days=2)).map(START_TIME.__add__)
TIMES = RECENT_TIMES | st.datetimes(timezones=st.just(UTC))
TIMESTAMPS = st.builds(lambda time, offset: time.replace(tzinfo=offset).isoformat(), TIMES, UTC_OFFSETS)

# Unlike the default alphabet, `characters()` includes lone surrogates.
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(st.text(), values, max_size=3),
    max_leaves=5,
)

SAMPLE_BY_TYPE = {"boolean": True, "integer": 1, "number": 1.5, "string": "1", "array": [1], "object": {"a": 1}}
INVALID_NUMBERS = [math.nan, math.inf, -math.inf, 1e308, 2**63, -(10**400)]
INVALID_STRINGS = ["abcd\x00efgh", "a" * 10_000]
INVALID_STRINGS_BY_FORMAT = {
    "date-time": [
        "",
        "20270108",
        "2027-01-08",
        "2027-01-08T12:00:00",
        "2027-02-30T12:00:00Z",
        "2027-01-08T12:00:00+24:00",
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
    ],
    "email": ["", "owner", "owner@", "owner@example.com\r\nBcc: other@example.com", f"{'a' * 250}@example.com"],
    "uuid": ["", "1", "0b9f6c1e-6f0e-4d53-9a55-3f1f1c7f8a1", "0b9f6c1e-6f0e-4d53-9a55-3f1f1c7f8a1g"],
}


def create_valid_value_strategy(schema):
    schema = remove_null_option(schema)
    if schema.get("format") == "date-time":
        return TIMESTAMPS
    return from_schema(schema, custom_formats={"uuid": st.uuids().map(str)})


def remove_null_option(schema):
    [option] = (option for option in schema.get("anyOf", [schema]) if option.get("type") != "null")
    return option


def list_values_of_wrong_types(schema):
    value_type = remove_null_option(schema)["type"]
    valid_types = {"number", "integer"} if value_type == "number" else {value_type}
    return [sample for sample_type, sample in SAMPLE_BY_TYPE.items() if sample_type not in valid_types]


def list_invalid_values(schema):
    """Return values that have the field's JSON type, but are outside its format or its limits."""
    schema = remove_null_option(schema)
    if schema["type"] == "string":
        return (
            INVALID_STRINGS
            + INVALID_STRINGS_BY_FORMAT.get(schema.get("format"), [])
            + ["a" * length for length in list_values_outside_bounds(schema, "minLength", "maxLength")]
        )
    if schema["type"] in {"integer", "number"}:
        return INVALID_NUMBERS + list_values_outside_bounds(schema, "minimum", "maximum")
    return [[None] * length for length in list_values_outside_bounds(schema, "minItems", "maxItems")]


def list_values_outside_bounds(schema, lower_keyword, upper_keyword):
    steps = {lower_keyword: -1, upper_keyword: 1}
    return [int(schema[keyword]) + step for keyword, step in steps.items() if keyword in schema]
