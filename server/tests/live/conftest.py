"""Clients connect to a gunicorn process. The tests write through the in-process application, on the same database."""

import socket

import httpx
import pytest

from farpanel.domain.clock import get_utc_now
from tests.support.live_client import LiveClient
from tests.support.server_processes import run_server_process
from tests.support.settings import create_test_settings

STARTUP_TIMEOUT_SECONDS = 60


@pytest.fixture(scope="session")
def server_url(database_url):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = ["--config=python:farpanel.gunicorn_config", f"--bind=fd://{listener.fileno()}", "--workers=1"]
        with run_server_process(
            create_test_settings(database_url), ["gunicorn", *options], pass_fds=[listener.fileno()]
        ):
            httpx.get(f"{url}/api/v1/health", timeout=STARTUP_TIMEOUT_SECONDS)
            yield url


@pytest.fixture
def clock(clock):
    """The gunicorn process checks token expiry against the real time."""
    clock.now = get_utc_now()
    return clock


@pytest.fixture
def connect_client(server_url):
    clients = []

    def connect(auth, **websocket_options):
        client = LiveClient(**websocket_options)
        clients.append(client)
        client.connect(server_url, auth)
        return client

    yield connect
    for client in clients:
        client.close()


@pytest.fixture
def subscribe_user(connect_client):
    def subscribe(api_client, **websocket_options):
        client = connect_client({"token": api_client.token}, **websocket_options)
        client.wait_for_event("heartbeat")
        return client

    return subscribe
