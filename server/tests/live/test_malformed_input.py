"""Input that only a real server process can be given: WebSocket frames, handshakes and chunked bodies."""

import json
from contextlib import suppress

import httpx
import hypothesis
import pytest
import websocket
from hypothesis import strategies as st

from farpanel.api.application import MAX_REQUEST_BYTES
from tests.support.accounts import PASSWORD
from tests.support.live_client import EVENT_TIMEOUT_SECONDS, SOCKET_PATH, open_websocket
from tests.support.schema_values import JSON_VALUES
from tests.support.settings import WEBHOOK_SECRET

# An Engine.IO packet type, then for type 4 a Socket.IO packet type and a namespace.
PACKET_PREFIXES = st.sampled_from(["", "b", "0", "2", "3", "9", "4", "40", "40/x,", "41", "42", "43", "44", "451-"])
TEXT_FRAMES = st.builds(str.__add__, PACKET_PREFIXES, JSON_VALUES.map(json.dumps) | st.text())
UPGRADE_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
}


@pytest.fixture
def http_client(server_url):
    with httpx.Client(base_url=server_url, timeout=EVENT_TIMEOUT_SECONDS) as client:
        yield client


def send_frames(server_url, frames):
    """Return when the server has closed the connection, and so has handled every frame that it is going to."""
    with (
        open_websocket(server_url) as connection,
        suppress(ConnectionError, websocket.WebSocketConnectionClosedException),
    ):
        for frame in [*frames, "1"]:
            connection.send(
                frame, websocket.ABNF.OPCODE_TEXT if isinstance(frame, str) else websocket.ABNF.OPCODE_BINARY
            )
        while connection.recv():
            pass


@hypothesis.settings(max_examples=50, phases=[hypothesis.Phase.explicit, hypothesis.Phase.generate])
@hypothesis.given(frames=st.lists(TEXT_FRAMES | st.binary(), min_size=1, max_size=5), is_authenticated=st.booleans())
@hypothesis.example(frames=[""], is_authenticated=True)
@hypothesis.example(frames=["4" + "[" * 4000], is_authenticated=False)
@hypothesis.example(frames=["40" + "[" * 4000], is_authenticated=False)
@hypothesis.example(frames=['42["connect", 1, 2, 3]'], is_authenticated=True)
def test_arbitrary_frames_raise_no_exception(server_url, read_server_log, guest, frames, is_authenticated):
    connect_frames = ["40" + json.dumps({"token": guest.token})] if is_authenticated else []

    send_frames(server_url, connect_frames + frames)

    assert "Traceback" not in read_server_log()


def test_malformed_frame_does_not_affect_another_client(server_url, subscribe_user, owner, device, webhook):
    client = subscribe_user(owner)

    send_frames(server_url, ["40" + json.dumps({"token": owner.token}), "\x00"])
    webhook.post_report(device)

    assert client.wait_for_event("deviceState")["deviceId"] == str(device.id)


@pytest.mark.parametrize("header_name", UPGRADE_HEADERS)
def test_incomplete_handshake_is_refused(http_client, header_name):
    headers = {name: value for name, value in UPGRADE_HEADERS.items() if name != header_name}

    assert http_client.get(SOCKET_PATH, headers=headers).status_code == 400


def test_oversized_body_without_a_content_length_is_refused(http_client, owner):
    body = json.dumps({"email": owner.user.email, "password": PASSWORD}).ljust(MAX_REQUEST_BYTES + 1)

    response = http_client.post(
        "/api/v1/auth/sign-in", content=iter([body.encode()]), headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json().get("code")) == (413, "payloadTooLarge")


def test_access_log_and_debug_log_hold_no_secret(http_client, read_server_log, subscribe_user, owner):
    http_client.post("/api/v1/auth/sign-in", json={"email": owner.user.email, "password": PASSWORD})
    http_client.post("/api/v1/auth/sign-in", json={"password": [PASSWORD]})
    http_client.get("/api/v1/me", headers={"Authorization": f"Bearer {owner.token}"})
    http_client.post(
        "/api/v1/relay-server/events", json={"events": [{}]}, headers={"Authorization": f"Bearer {WEBHOOK_SECRET}"}
    )
    subscribe_user(owner)

    log = read_server_log()
    assert "POST /api/v1/auth/sign-in" in log
    assert [secret for secret in (PASSWORD, owner.token, WEBHOOK_SECRET) if secret in log] == []
