from datetime import datetime

import pytest
import websocket

from farpanel.api.live.input_limit import MAX_INPUT_BYTES_PER_CONNECTION
from tests.support.live_client import open_websocket


def test_heartbeat_repeats_every_5_seconds(subscribe_user, guest):
    client = subscribe_user(guest)

    first_time, second_time = (
        datetime.fromisoformat(client.wait_for_event("heartbeat")["serverTime"]) for _ in range(2)
    )

    assert (second_time - first_time).total_seconds() == pytest.approx(5, abs=3)


@pytest.mark.parametrize(
    "auth", [None, "text", {}, {"token": 1}, {"token": ""}, {"token": "a.b.c"}, {"token": "\ud800"}]
)
def test_invalid_credentials_are_refused(connect_client, auth):
    assert connect_client(auth).wait_for_event("connect_error") == {"message": "unauthorized"}


def test_token_with_a_wrong_signature_is_refused(connect_client, owner, guest):
    forged_token = f"{owner.token.rpartition('.')[0]}.{guest.token.rpartition('.')[2]}"

    assert connect_client({"token": forged_token}).wait_for_event("connect_error") == {"message": "unauthorized"}


def test_phone_behind_a_tls_proxy_is_accepted(connect_client, owner):
    client = connect_client({"token": owner.token}, origin="https://farpanel.example.com:443")

    assert "serverTime" in client.wait_for_event("heartbeat")


def test_client_event_is_ignored(subscribe_user, owner, device, webhook):
    client = subscribe_user(owner)

    client.socket.emit("deviceState", {"deviceId": "invalid"})
    webhook.post_report(device)

    assert client.wait_for_event("deviceState")["deviceId"] == str(device.id)


def test_message_over_4096_bytes_closes_the_connection(subscribe_user, guest):
    client = subscribe_user(guest)

    client.socket.emit("message", "x" * 4097)

    assert client.wait_for_event("disconnect") == {"reason": "transport error"}


def test_endless_message_closes_the_connection(server_url):
    def send_fragments(connection):
        for opcode in [websocket.ABNF.OPCODE_TEXT] + [websocket.ABNF.OPCODE_CONT] * 100:
            connection.send_frame(websocket.ABNF.create_frame("x" * MAX_INPUT_BYTES_PER_CONNECTION, opcode, fin=0))

    with open_websocket(server_url) as connection, pytest.raises(ConnectionError):
        send_fragments(connection)


def test_compression_is_declined(server_url):
    with open_websocket(server_url, header={"Sec-WebSocket-Extensions": "permessage-deflate"}) as connection:
        assert "sec-websocket-extensions" not in connection.getheaders()
