import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx

from dev.server.database import create_temporary_database
from dev.server.ports import find_free_ports
from dev.server.summary import READY_LINE
from dev.simulator.servers import LOOPBACK_HOST

REPOSITORY_ROOT = Path(__file__).parents[3]


@contextmanager
def run_dev_server(api_port, simulator_port, options=("--temporary-database",), **variables):
    ports = {"API_PORT": str(api_port), "SIMULATOR_PORT": str(simulator_port)}
    with subprocess.Popen(
        [sys.executable, "-m", "dev.server", *options],
        cwd=REPOSITORY_ROOT,
        env={**os.environ, "PYTHONPATH": "server", **ports, **variables},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def test_sigterm_stops_every_process():
    api_port, simulator_port = find_free_ports(2)
    with run_dev_server(api_port, simulator_port) as process:
        assert any(READY_LINE in line for line in process.stdout)
        httpx.get(f"http://{LOOPBACK_HOST}:{api_port}/api/v1/health").raise_for_status()

        process.send_signal(signal.SIGTERM)

        # The output ends only after every child process has closed its copy of the pipe.
        process.communicate(timeout=60)
        assert process.returncode == 0


def test_sigkill_stops_every_process():
    # A killed server cannot drop a temporary database, so the test provides one.
    with (
        create_temporary_database() as database_url,
        run_dev_server(
            *find_free_ports(2), options=(), DATABASE_URL=database_url, LISTEN_HOST=LOOPBACK_HOST
        ) as process,
    ):
        assert any(READY_LINE in line for line in process.stdout)

        process.kill()

        process.communicate(timeout=60)
        assert process.returncode == -signal.SIGKILL


def test_port_in_use_is_reported_in_one_line():
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        run_dev_server(listener.getsockname()[1], *find_free_ports(1)) as process,
    ):
        [line] = process.stdout

    assert "set API_PORT" in line


def test_unreachable_database_is_reported_in_one_line_without_its_password():
    api_port, simulator_port, database_port = find_free_ports(3)
    database_url = f"postgresql://farpanel:database-password@{LOOPBACK_HOST}:{database_port}/farpanel"

    with run_dev_server(api_port, simulator_port, DATABASE_URL=database_url) as process:
        [line] = process.stdout

    assert "set DATABASE_URL" in line
    assert "database-password" not in line
