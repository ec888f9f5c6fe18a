import pytest

from farpanel.gateways.relay_server import NotDeliveredError, UnknownOutcomeError
from tests.support.concurrency import run_concurrently
from tests.support.published_events import capture_published_events
from tests.support.responses import get_error, get_field_errors, get_retry_after_seconds, list_item_values

SERIAL = "A4CF12B03E7D"
PAIRING_CODE = "012345"
PAIRING_INCORRECT = {"pairingCode": "incorrect"}


@pytest.fixture(autouse=True)
def add_unclaimed_module(gateways):
    gateways.relay_server.add_module(SERIAL, PAIRING_CODE)


def post_claim(client, **fields):
    return client.post("/devices", {"serial": SERIAL, "pairingCode": PAIRING_CODE} | fields)


def post_wrong_codes(client, count):
    for _ in range(count):
        assert get_field_errors(post_claim(client, pairingCode="999999")) == PAIRING_INCORRECT


def test_claimed_device_is_listed_with_the_owner_role(owner):
    assert post_claim(owner).status_code == 201
    assert list_item_values(owner.get("/devices"), "role") == ["owner"]


def test_claimed_device_has_the_firmware_and_connection_of_the_module(owner):
    device = post_claim(owner).json

    assert (device["firmware"], device["connType"], device["lastSeen"]) == ("1.4.2", "ap", None)


@pytest.mark.parametrize(("fields", "expected_name"), [({}, "Device 3E7D"), ({"name": " Cold room "}, "Cold room")])
def test_name_is_optional(owner, fields, expected_name):
    assert post_claim(owner, **fields).json["name"] == expected_name


@pytest.mark.parametrize("serial", ["a4:cf:12:b0:3e:7d", "A4-CF-12-B0-3E-7D", " a4cf 12b0 3e7d\n"])
def test_pasted_serial_is_normalized(owner, serial):
    assert post_claim(owner, serial=serial).json["serial"] == SERIAL


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"serial": SERIAL[:11]}, {"serial": "invalid"}),
        ({"serial": SERIAL + "0"}, {"serial": "invalid"}),
        ({"serial": "G4CF12B03E7D"}, {"serial": "invalid"}),
        ({"pairingCode": "12345"}, {"pairingCode": "invalid"}),
        ({"pairingCode": "0123456"}, {"pairingCode": "invalid"}),
        ({"pairingCode": "01234A"}, {"pairingCode": "invalid"}),
        ({"name": "n" * 40}, {}),
        ({"name": "n" * 41}, {"name": "tooLong"}),
    ],
)
def test_field_limits(owner, fields, expected_errors):
    assert get_field_errors(post_claim(owner, **fields)) == expected_errors


def test_unknown_serial_and_wrong_code_get_the_same_response(owner):
    assert post_claim(owner, serial="000000000000").json == post_claim(owner, pairingCode="999999").json


def test_existing_claim_is_revealed_only_with_the_right_code(owner, non_member):
    post_claim(owner)

    assert get_field_errors(post_claim(non_member, pairingCode="999999")) == PAIRING_INCORRECT
    assert get_error(post_claim(non_member)) == (409, "alreadyClaimed")


def test_exactly_one_of_two_simultaneous_claims_succeeds(owner, non_member):
    responses = run_concurrently(lambda: post_claim(owner), lambda: post_claim(non_member))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 201), (5, 429)])
def test_account_has_5_failed_attempts(owner, failure_count, expected_status):
    post_wrong_codes(owner, failure_count)

    assert post_claim(owner).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(29, 201), (30, 429)])
def test_serial_has_30_failed_attempts(owner, factory, failure_count, expected_status):
    for _ in range(failure_count):
        post_wrong_codes(factory.create_account(), 1)

    assert post_claim(owner).status_code == expected_status


def test_rate_limited_claim_does_not_reach_the_relay_server(owner, gateways):
    post_wrong_codes(owner, 5)

    assert get_retry_after_seconds(post_claim(owner)) == 3600
    assert gateways.relay_server.claimed_serials == []


def test_limit_ends_after_an_hour(owner, clock):
    post_wrong_codes(owner, 5)
    clock.advance(hours=1)

    assert post_claim(owner).status_code == 201


@pytest.mark.parametrize("error", [NotDeliveredError("connection refused"), UnknownOutcomeError("timed out")])
def test_relay_server_outage_is_reported_and_not_counted(owner, gateways, error):
    gateways.relay_server.error = error

    assert {get_error(post_claim(owner)) for _ in range(6)} == {(503, "relayServerUnavailable")}
    assert owner.get("/devices").json["items"] == []


def test_claim_publishes_the_access_change(owner, database_url):
    with capture_published_events(database_url) as events:
        post_claim(owner)

    assert events["access"] == {owner.user.id}
