"""Start-up, monitoring and shutdown of the server's processes."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import suppress

import httpx

from dev.server.errors import DevServerError

STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1

PYTHON_ARGUMENTS_BY_PROCESS = {
    # gevent must patch the standard library before any other import.
    "API": ["-m", "gevent.monkey", "--module", "dev.server.processes.api"],
    "scheduler": ["-m", "dev.server.processes.scheduler"],
    "worker": ["-m", "dev.server.processes.worker"],
}


def check_port_is_free(host: str, port: int, variable_name: str) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        reason = os.strerror(error.errno or 0)
        raise DevServerError(f"Cannot listen on port {port} ({reason}). Free it, or set {variable_name}.") from None


class Supervisor:
    """Each method that waits raises `DevServerError` as soon as a process exits."""

    def __init__(self, health_url: str) -> None:
        self._health_url = health_url
        self._processes: dict[str, subprocess.Popen[bytes]] = {}

    def start_process(self, name: str) -> None:
        arguments = [sys.executable, *PYTHON_ARGUMENTS_BY_PROCESS[name]]
        self._processes[name] = subprocess.Popen(arguments, stdin=subprocess.DEVNULL)

    def wait_until_api_responds(self) -> None:
        self._wait_for_health_response(lambda response: True)

    def wait_until_healthy(self) -> None:
        self._wait_for_health_response(lambda response: response.is_success)

    def monitor_processes(self) -> None:
        while True:
            self._check_processes_are_running()
            time.sleep(POLL_INTERVAL_SECONDS)

    def close(self) -> None:
        # PostgreSQL holds all state, so no process needs a graceful shutdown.
        for process in reversed(self._processes.values()):
            process.kill()
            process.wait()

    def _wait_for_health_response(self, is_expected: Callable[[httpx.Response], bool]) -> None:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        with httpx.Client() as client:
            while time.monotonic() < deadline:
                self._check_processes_are_running()
                with suppress(httpx.TransportError):
                    if is_expected(client.get(self._health_url)):
                        return
                time.sleep(POLL_INTERVAL_SECONDS)
        raise DevServerError(f"GET {self._health_url} did not succeed within {STARTUP_TIMEOUT_SECONDS} s")

    def _check_processes_are_running(self) -> None:
        for name, process in self._processes.items():
            if process.poll() is not None:
                raise DevServerError(f"The {name} process exited with status {process.returncode}")
