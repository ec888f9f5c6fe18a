"""The running simulator, called through the server's real gateway clients."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import pytest

from dev.simulator.runner import run_simulator
from farpanel.gateways.mail import SmtpMailGateway
from farpanel.gateways.push import GorushPushGateway, PushMessage
from farpanel.gateways.relay_server import (
    HttpRelayServerGateway,
    InvalidPairingError,
    ModuleOfflineError,
    NotDeliveredError,
    SetCommand,
)
from tests.support.http_stub import run_http_stub

SERIAL = "A4CF12B03E7D"
PAIRING_CODE = "012345"


@pytest.fixture
def webhook():
    with run_http_stub() as stub:
        yield stub


@pytest.fixture
def simulator(webhook):
    with run_simulator(api_key="api-key", webhook_url=webhook.url, webhook_secret="webhook-secret") as simulator:
        yield simulator


@pytest.fixture
def control_client(simulator):
    with httpx.Client(base_url=simulator.url) as client:
        yield client


@pytest.fixture
def gateway(simulator, control_client):
    control_client.post("/control/devices", json={"serial": SERIAL, "pairingCode": PAIRING_CODE}).raise_for_status()
    return HttpRelayServerGateway(simulator.url, "api-key")


def create_relay_command():
    return SetCommand(id=uuid4(), expires_at=datetime.now(UTC) + timedelta(seconds=10), index=0, on=True)


def test_claimed_module_reports_with_the_webhook_secret(gateway, webhook):
    gateway.claim_device(SERIAL, PAIRING_CODE)

    request = webhook.wait_for_request()
    assert request.authorization == "Bearer webhook-secret"
    assert [(event["type"], event["serial"]) for event in request.body["events"]] == [("report", SERIAL)]


def test_events_are_sent_again_until_the_webhook_returns_200(gateway, webhook):
    webhook.enqueue_response(503)

    gateway.claim_device(SERIAL, PAIRING_CODE)

    assert webhook.wait_for_request().body["events"][0] == webhook.wait_for_request().body["events"][0]


def test_report_and_ack_of_a_command_share_one_request(gateway, webhook):
    gateway.claim_device(SERIAL, PAIRING_CODE)

    gateway.send_command(SERIAL, create_relay_command())

    batches = (" ".join(event["type"] for event in webhook.wait_for_request().body["events"]) for _ in range(8))
    assert any("report ack" in event_types for event_types in batches)


def test_wrong_pairing_code_is_refused(gateway):
    with pytest.raises(InvalidPairingError):
        gateway.claim_device(SERIAL, "999999")


def test_wrong_api_key_is_refused(simulator):
    with pytest.raises(NotDeliveredError, match="401"):
        HttpRelayServerGateway(simulator.url, "wrong-key").release_device(SERIAL)


def test_offline_module_refuses_commands(gateway, control_client):
    gateway.claim_device(SERIAL, PAIRING_CODE)
    control_client.patch(f"/control/devices/{SERIAL}", json={"online": False})

    with pytest.raises(ModuleOfflineError):
        gateway.send_command(SERIAL, create_relay_command())


def test_received_commands_are_listed(gateway, control_client):
    command = create_relay_command()
    gateway.claim_device(SERIAL, PAIRING_CODE)

    gateway.send_command(SERIAL, command)

    [item] = control_client.get(f"/control/devices/{SERIAL}/commands").json()["items"]
    assert (item["id"], item["type"], item["index"], item["on"]) == (str(command.id), "set", 0, True)


def test_unknown_control_field_is_refused_by_name(control_client):
    response = control_client.patch(f"/control/devices/{SERIAL}", json={"dropAck": True})

    assert response.status_code == 422
    assert "dropAck" in response.json()["message"]


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_push_is_captured_as_the_phone_would_display_it(simulator, control_client, platform):
    message = PushMessage("1", "phone", platform, "Cold room 2", "Door is Open", {"alarmId": "a1"})

    GorushPushGateway(simulator.url, "com.example.farpanel").send_messages([message])

    [item] = control_client.get("/control/pushes").json()["items"]
    assert (item["token"], item["title"], item["body"], item["data"]) == (
        "phone",
        message.title,
        message.body,
        message.data,
    )


def test_pushes_are_filtered_by_token_and_cursor(simulator, control_client):
    for token, title in [("phone", "Old"), ("tablet", "Other"), ("phone", "New")]:
        simulator.message_store.add_push(token, title, "Body", {})

    response = control_client.get(
        "/control/pushes", params={"token": "phone", "after": simulator.message_store.pushes[0].id}
    )

    assert [item["title"] for item in response.json()["items"]] == ["New"]


def test_emails_are_filtered_by_recipient(simulator, control_client):
    mail_gateway = SmtpMailGateway(host="127.0.0.1", port=simulator.smtp_port, sender="alarms@example.com")
    mail_gateway.send_mail("owner@example.com", "For the owner", "Body")
    mail_gateway.send_mail("operator@example.com", "For the operator", "Body")

    response = control_client.get("/control/emails", params={"to": "Owner@example.com"})

    assert [item["subject"] for item in response.json()["items"]] == ["For the owner"]


def test_control_page_escapes_captured_text(simulator, control_client):
    simulator.message_store.add_email("owner@example.com", "<b>Cold room</b>", "Body")

    assert "&lt;b&gt;Cold room&lt;/b&gt;" in control_client.get("/").text
