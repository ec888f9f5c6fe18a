"""Start-up, monitoring and shutdown of the server's processes."""

import time
from collections.abc import Callable
from contextlib import suppress

import httpx

from dev.server.child_process import ChildProcess
from dev.server.errors import DevServerError

STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


class Supervisor:
    """Each method that waits raises `DevServerError` as soon as a process exits."""

    def __init__(self, health_url: str) -> None:
        self._health_url = health_url
        self._processes: dict[str, ChildProcess] = {}

    def start_process(self, process: ChildProcess) -> None:
        self._processes[process.name] = process
        process.start()

    def wait_until(self, condition: Callable[[], bool], description: str) -> None:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            self.check_processes_are_running()
            with suppress(httpx.TransportError):
                if condition():
                    return
            time.sleep(POLL_INTERVAL_SECONDS)
        raise DevServerError(f"{description} did not succeed within {STARTUP_TIMEOUT_SECONDS} s")

    def wait_until_api_responds(self) -> None:
        self._wait_for_health_response(lambda response: True)

    def wait_until_healthy(self) -> None:
        self._wait_for_health_response(lambda response: response.is_success)

    def monitor_processes(self) -> None:
        while True:
            self.check_processes_are_running()
            time.sleep(POLL_INTERVAL_SECONDS)

    def check_processes_are_running(self) -> None:
        for process in self._processes.values():
            process.check_is_running()

    def close(self) -> None:
        # PostgreSQL holds all state, so no process needs a graceful shutdown.
        for process in reversed(self._processes.values()):
            process.kill()

    def _wait_for_health_response(self, is_expected: Callable[[httpx.Response], bool]) -> None:
        with httpx.Client() as client:
            self.wait_until(lambda: is_expected(client.get(self._health_url)), f"GET {self._health_url}")
