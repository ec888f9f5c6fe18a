import socket

import pytest

from dev.simulator.servers import LOOPBACK_HOST
from tests.support.http_stub import run_http_stub


@pytest.fixture
def http_stub():
    with run_http_stub() as stub:
        yield stub


@pytest.fixture
def closed_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def unresponsive_port():
    """A port that completes the TCP handshake and never sends data."""
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        yield listener.getsockname()[1]
