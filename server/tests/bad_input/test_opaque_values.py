"""Cursors, time zone names and bearer tokens, whose structure the OpenAPI file does not describe."""

import json
from base64 import urlsafe_b64encode

import hypothesis
import pytest
from hypothesis import strategies as st

from tests.support.api_client import ApiClient
from tests.support.responses import get_error, get_field_errors
from tests.support.route_scenario import EXPORT
from tests.support.schema_values import JSON_VALUES, TIMESTAMPS

ROW_ID = "0b9f6c1e-6f0e-4d53-9a55-3f1f1c7f8a10"


def encode_json(value):
    return urlsafe_b64encode(json.dumps(value).encode()).decode()


@pytest.mark.parametrize("route", ["GET /alarms", "GET /devices/{device_id}/history"])
@hypothesis.given(
    cursor=st.text() | st.binary().map(urlsafe_b64encode) | JSON_VALUES.map(lambda value: encode_json([value]))
)
@hypothesis.example(cursor=encode_json(["2027-01-08T12:00:00Z", 2**63]))
@hypothesis.example(cursor=encode_json(["2027-01-08T12:00:00Z", "\x00"]))
def test_malformed_cursor_is_named(scenario, route, cursor):
    assert "cursor" in get_field_errors(scenario.send_request(route, literal_fields={"cursor": cursor}))


@pytest.mark.parametrize(
    ("route", "row_id"), [("GET /alarms", ROW_ID), ("GET /devices/{device_id}/history", 2**63 - 1)]
)
@hypothesis.given(timestamp=TIMESTAMPS)
@hypothesis.example(timestamp="0001-01-01T00:00:00+23:59")
@hypothesis.example(timestamp="9999-12-31T23:59:59-23:59")
def test_cursor_with_any_time_gives_a_page(scenario, route, row_id, timestamp):
    response = scenario.send_request(route, literal_fields={"cursor": encode_json([timestamp, row_id])})

    assert response.status_code == 200


@hypothesis.given(time_zone=st.text().map("Mars/{}".format))
@hypothesis.example(time_zone="")
@hypothesis.example(time_zone="Europe")
@hypothesis.example(time_zone="Europe/../UTC")
@hypothesis.example(time_zone="tzdata.zi")
def test_unknown_time_zone_is_named(scenario, time_zone):
    response = scenario.send_request("POST /devices/{device_id}/exports", EXPORT, {"timeZone": time_zone})

    assert "timeZone" in get_field_errors(response)


@hypothesis.settings(max_examples=100)
@hypothesis.given(
    header=st.dictionaries(st.sampled_from(["alg", "typ", "kid", "crit", "b64"]), JSON_VALUES, max_size=2),
    claims=st.dictionaries(st.sampled_from(["sub", "exp", "nbf", "type"]), JSON_VALUES, max_size=2) | JSON_VALUES,
)
@hypothesis.example(header={"alg": "none"}, claims={"sub": ROW_ID})
def test_unsigned_bearer_token_is_refused(app, header, claims):
    token = ".".join(encode_json(part).rstrip("=") for part in ({"alg": "HS256"} | header, claims, "signature"))

    assert get_error(ApiClient(app, token).get("/me")) == (401, "unauthorized")


@hypothesis.given(token=st.text(st.characters(codec="latin-1", exclude_characters="\r\n")))
@hypothesis.example(token=f"{urlsafe_b64encode(b'[' * 6000).decode()}.e30.")
@hypothesis.example(token=f"e30.{urlsafe_b64encode(b'[' * 6000).decode()}.")
@hypothesis.example(token="a, ,b")
@hypothesis.example(token="a,")
def test_malformed_authorization_header_is_refused(app, token):
    assert get_error(ApiClient(app, token).get("/me")) == (401, "unauthorized")
