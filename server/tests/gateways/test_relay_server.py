from datetime import UTC, datetime
from uuid import uuid4

import pytest

from farpanel.gateways.relay_server import (
    AccessPointConfigCommand,
    ClaimedDevice,
    HttpRelayServerGateway,
    InvalidPairingError,
    IrLearnCommand,
    IrSendCommand,
    ModemConfigCommand,
    ModuleOfflineError,
    NotDeliveredError,
    SetAnalogCommand,
    SetCommand,
    UnknownOutcomeError,
)

SERIAL = "A4CF12B03E7D"
COMMON_FIELDS = {"id": uuid4(), "expires_at": datetime(2027, 1, 8, 14, 32, 10, tzinfo=UTC)}
SET_COMMAND = SetCommand(**COMMON_FIELDS, index=2, on=True)
WIFI_COMMAND = AccessPointConfigCommand(**COMMON_FIELDS, ssid=" Café ", password="wifi-password")


@pytest.fixture
def gateway(http_stub):
    return HttpRelayServerGateway(http_stub.url, "api-key")


def test_claim_sends_the_pairing_code_with_the_api_key(gateway, http_stub):
    http_stub.enqueue_response(200, {"firmware": "1.4.2", "connType": "ap"})

    gateway.claim_device(SERIAL, "012345")

    expected_body = {"serial": SERIAL, "pairingCode": "012345"}
    assert http_stub.wait_for_request() == ("POST", "/v1/claims", "Bearer api-key", expected_body)


def test_claim_returns_the_firmware_and_the_connection_type(gateway, http_stub):
    http_stub.enqueue_response(200, {"firmware": "1.4.2", "connType": "modem"})

    assert gateway.claim_device(SERIAL, "012345") == ClaimedDevice("1.4.2", "modem")


def test_claim_answered_with_404_is_an_invalid_pairing(gateway, http_stub):
    http_stub.enqueue_response(404)

    with pytest.raises(InvalidPairingError):
        gateway.claim_device(SERIAL, "012345")


def test_claim_with_a_malformed_response_has_an_unknown_outcome(gateway, http_stub):
    http_stub.enqueue_response(200, {"connType": "cable"})

    with pytest.raises(UnknownOutcomeError):
        gateway.claim_device(SERIAL, "012345")


def test_release_deletes_the_claim(gateway, http_stub):
    gateway.release_device(SERIAL)

    assert http_stub.wait_for_request() == ("DELETE", f"/v1/claims/{SERIAL}", "Bearer api-key", None)


@pytest.mark.parametrize(
    ("command", "expected_fields"),
    [
        (SET_COMMAND, {"type": "set", "index": 2, "on": True}),
        (SetAnalogCommand(**COMMON_FIELDS, index=1, raw_value=410), {"type": "setAnalog", "index": 1, "rawValue": 410}),
        (IrSendCommand(**COMMON_FIELDS, payload="AP8C/Q=="), {"type": "irSend", "payload": "AP8C/Q=="}),
        (IrLearnCommand(**COMMON_FIELDS, window_sec=20), {"type": "irLearn", "windowSec": 20}),
        (WIFI_COMMAND, {"type": "config", "connType": "ap", "ssid": " Café ", "password": "wifi-password"}),
        (ModemConfigCommand(**COMMON_FIELDS), {"type": "config", "connType": "modem"}),
    ],
)
def test_command_is_posted_in_the_wire_format(gateway, http_stub, command, expected_fields):
    gateway.send_command(SERIAL, command)

    request = http_stub.wait_for_request()
    assert request.path == f"/v1/devices/{SERIAL}/commands"
    assert request.body == {"id": str(command.id), "expiresAt": "2027-01-08T14:32:10+00:00", **expected_fields}


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [(409, ModuleOfflineError), (401, NotDeliveredError), (500, UnknownOutcomeError), (504, UnknownOutcomeError)],
)
def test_error_status_tells_whether_the_command_may_have_run(gateway, http_stub, status, expected_error):
    http_stub.enqueue_response(status)

    with pytest.raises(expected_error):
        gateway.send_command(SERIAL, SET_COMMAND)


def test_command_is_not_delivered_when_the_connection_is_refused(closed_port):
    gateway = HttpRelayServerGateway(f"http://127.0.0.1:{closed_port}", "api-key")

    with pytest.raises(NotDeliveredError):
        gateway.send_command(SERIAL, SET_COMMAND)


def test_command_without_a_response_has_an_unknown_outcome(unresponsive_port):
    gateway = HttpRelayServerGateway(f"http://127.0.0.1:{unresponsive_port}", "api-key", timeout_seconds=0.1)

    with pytest.raises(UnknownOutcomeError):
        gateway.send_command(SERIAL, SET_COMMAND)


def test_repr_omits_the_wifi_password():
    assert "wifi-password" not in repr(WIFI_COMMAND)
