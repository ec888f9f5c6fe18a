import logging

import pytest

from farpanel.gateways.relay_server import ModemConfigCommand, NotDeliveredError, UnknownOutcomeError
from tests.support.commands import get_outcome, list_sent_commands, post_command, post_relay_command
from tests.support.database import dump_database
from tests.support.responses import get_error, get_field_errors

SSID = "Packing shed"
PASSWORD = "wifi-passphrase-7391"


def post_config(client, device, **fields):
    return post_command(client, device, "config", **({"connType": "ap", "ssid": SSID, "password": PASSWORD} | fields))


def get_connection(client, device):
    body = client.get(f"/devices/{device.id}").json
    return {"connType": body["connType"], "ssid": body["wifiConfig"]["ssid"], "pending": body["wifiConfig"]["pending"]}


def test_ssid_and_password_reach_the_relay_server_untrimmed(owner, online_device, gateways):
    post_config(owner, online_device, ssid=" Cafe\u0301 ", password=" pass word ")

    [command] = list_sent_commands(gateways)
    assert (command.ssid, command.password) == (" Cafe\u0301 ", " pass word ")


def test_stored_connection_is_unchanged_before_the_ack(owner, online_device):
    post_config(owner, online_device)

    assert get_connection(owner, online_device) == {"connType": "ap", "ssid": None, "pending": True}


@pytest.mark.parametrize(("ack_status", "expected_ssid"), [("done", SSID), ("failed", None)])
def test_stored_connection_changes_only_on_a_successful_ack(owner, online_device, webhook, ack_status, expected_ssid):
    command = post_config(owner, online_device).json

    webhook.post_ack(online_device, command["id"], ack_status)

    assert get_connection(owner, online_device) == {"connType": "ap", "ssid": expected_ssid, "pending": False}


def test_switching_to_the_modem_clears_the_ssid(owner, online_device, webhook, gateways):
    webhook.post_ack(online_device, post_config(owner, online_device).json["id"])
    command = post_command(owner, online_device, "config", connType="modem").json

    webhook.post_ack(online_device, command["id"])

    assert isinstance(list_sent_commands(gateways)[-1], ModemConfigCommand)
    assert get_connection(owner, online_device) == {"connType": "modem", "ssid": None, "pending": False}


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(59.999, "pending"), (60, "timeout")])
def test_config_times_out_after_60_seconds(owner, online_device, scheduler, elapsed_seconds, expected_status):
    command = post_config(owner, online_device).json

    scheduler.advance_clock(seconds=elapsed_seconds)

    assert get_outcome(owner, command) == (expected_status, None)
    assert get_connection(owner, online_device)["ssid"] is None


def test_late_ack_still_stores_the_connection_that_the_module_uses(owner, online_device, webhook, scheduler):
    command = post_config(owner, online_device).json
    scheduler.advance_clock(seconds=61)

    webhook.post_ack(online_device, command["id"])

    assert get_outcome(owner, command) == ("timeout", None)
    assert get_connection(owner, online_device)["ssid"] == SSID


def test_second_config_is_refused_while_one_is_pending(owner, online_device):
    post_config(owner, online_device)

    response = post_config(owner, online_device)

    assert get_error(response) == (409, "commandInProgress")


def test_config_does_not_wait_for_other_commands(owner, online_device, gateways):
    post_relay_command(owner, online_device)

    post_config(owner, online_device)

    assert len(list_sent_commands(gateways)) == 2


def test_operator_cannot_change_the_connection(operator, online_device):
    assert post_config(operator, online_device).status_code == 403


def test_connection_of_the_test_device_cannot_be_changed(owner, shared_device):
    assert post_config(owner, shared_device).status_code == 403


@pytest.mark.parametrize(
    "fields", [{"ssid": "s"}, {"ssid": "s" * 32}, {"password": ""}, {"password": "p" * 8}, {"password": "p" * 63}]
)
def test_value_at_its_limit_is_accepted(owner, online_device, fields):
    assert post_config(owner, online_device, **fields).status_code == 201


@pytest.mark.parametrize(
    ("fields", "field_name", "field_code"),
    [
        ({"ssid": None}, "ssid", "required"),
        ({"ssid": ""}, "ssid", "tooShort"),
        ({"ssid": "s" * 33}, "ssid", "tooLong"),
        ({"ssid": "a\x00b"}, "ssid", "invalid"),
        ({"password": "p"}, "password", "tooShort"),
        ({"password": "p" * 7}, "password", "tooShort"),
        ({"password": "p" * 64}, "password", "tooLong"),
        ({"connType": None}, "connType", "required"),
        ({"connType": "modem"}, "ssid", "invalid"),
        ({"value": 1}, "value", "invalid"),
    ],
)
def test_invalid_config_field_is_named(owner, online_device, fields, field_name, field_code):
    response = post_config(owner, online_device, **fields)

    assert get_field_errors(response) == {field_name: field_code}


@pytest.mark.parametrize("error", [None, NotDeliveredError("400"), UnknownOutcomeError("502")])
def test_password_is_in_no_table_log_or_response(owner, online_device, webhook, context_factory, caplog, error):
    caplog.set_level(logging.DEBUG)
    context_factory.gateways.relay_server.error = error

    response = post_config(owner, online_device)
    dump_before_ack = dump_database(context_factory.engine)
    webhook.post_ack(online_device, response.json["id"], "failed", error=f"Wrong key {PASSWORD}")

    assert SSID in dump_before_ack
    assert PASSWORD not in dump_before_ack + dump_database(context_factory.engine) + caplog.text + response.text


@pytest.mark.parametrize("password", [PASSWORD[:7], PASSWORD * 4])
def test_refused_password_is_in_no_log_or_response(owner, online_device, caplog, password):
    caplog.set_level(logging.DEBUG)

    response = post_config(owner, online_device, password=password)

    assert response.status_code == 422
    assert PASSWORD[:7] not in caplog.text + response.text
