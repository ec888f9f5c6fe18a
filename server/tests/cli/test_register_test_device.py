import pytest

from tests.support.published_events import capture_published_events
from tests.support.responses import get_error

SERIAL = "A4CF12B03E7D"
PAIRING_CODE = "012345"


@pytest.fixture(autouse=True)
def add_unclaimed_module(gateways):
    gateways.relay_server.add_module(SERIAL, PAIRING_CODE)


def test_guest_sees_the_module_of_a_pasted_serial(run_command, guest):
    run_command("register-test-device", "a4:cf:12:b0:3e:7d", PAIRING_CODE)

    [device] = guest.get("/devices").json["items"]
    assert (device["name"], device["serial"], device["isShared"]) == ("Test device", SERIAL, True)


def test_registration_publishes_an_access_change_for_everyone(run_command, guest, owner, database_url):
    with capture_published_events(database_url) as events:
        run_command("register-test-device", SERIAL, PAIRING_CODE)

    assert events["access"] == {guest.user.id, owner.user.id}


def test_registered_module_cannot_be_claimed(run_command, owner):
    run_command("register-test-device", SERIAL, PAIRING_CODE)

    assert get_error(owner.post("/devices", {"serial": SERIAL, "pairingCode": PAIRING_CODE})) == (409, "alreadyClaimed")


@pytest.mark.parametrize(
    ("serial", "pairing_code", "expected_message"),
    [
        (SERIAL[:11], PAIRING_CODE, "Invalid value for 'SERIAL'"),
        (SERIAL, "12345", "Invalid value for 'PAIRING_CODE'"),
        (SERIAL, "999999", "serial is unknown or pairingCode is incorrect"),
    ],
)
def test_refusal_names_its_cause(run_command, serial, pairing_code, expected_message):
    result = run_command("register-test-device", serial, pairing_code)

    assert result.exit_code != 0
    assert expected_message in result.output


def test_second_test_device_is_refused(run_command, shared_device):
    result = run_command("register-test-device", SERIAL, PAIRING_CODE)

    assert result.output == f"Error: test device is already registered as {shared_device.serial}\n"
