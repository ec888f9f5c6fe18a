"""Clients connect to a gunicorn process. The tests write through the in-process application, on the same database."""

from contextlib import closing

import pytest

from dev.cluster.entry_points import create_api_command, create_environment
from dev.server.child_process import ChildProcess
from dev.server.ports import find_free_ports
from dev.server.supervisor import Supervisor
from farpanel.domain.clock import get_utc_now
from tests.support.live_client import LiveClient
from tests.support.settings import create_test_settings


@pytest.fixture(scope="session")
def server_log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("live") / "api.log"


@pytest.fixture(scope="session")
def server_url(database_url, server_log_path):
    [port] = find_free_ports(1)
    url = f"http://127.0.0.1:{port}"
    environment = create_environment(create_test_settings(database_url, log_level="DEBUG"))
    command = [*create_api_command(port, worker_count=1), "--access-logfile=-"]
    with server_log_path.open("ab") as log_file, closing(Supervisor(f"{url}/api/v1/health")) as supervisor:
        supervisor.start_process(ChildProcess("API", command, environment, log_file))
        supervisor.wait_until_api_responds()
        yield url


@pytest.fixture
def read_server_log(server_url, server_log_path):
    """Return a function that reads what the server has logged since the test began."""
    start_offset = server_log_path.stat().st_size
    return lambda: server_log_path.read_bytes()[start_offset:].decode()


@pytest.fixture
def clock(clock):
    """The gunicorn process checks token expiry against the real time."""
    clock.now = get_utc_now()
    return clock


@pytest.fixture
def connect_client(server_url):
    clients = []

    def create_connected_client(auth, **websocket_options):
        client = LiveClient(**websocket_options)
        clients.append(client)
        client.connect(server_url, auth)
        return client

    yield create_connected_client
    for client in clients:
        client.close()


@pytest.fixture
def subscribe_user(connect_client):
    def create_subscribed_client(api_client, **websocket_options):
        client = connect_client({"token": api_client.token}, **websocket_options)
        client.wait_for_event("heartbeat")
        return client

    return create_subscribed_client
