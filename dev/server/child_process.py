import os
import signal
import subprocess
from collections.abc import Mapping, Sequence
from contextlib import ExitStack, suppress
from typing import IO

from dev.server.errors import DevServerError

STOP_TIMEOUT_SECONDS = 60
# Kills its own process group when its input ends, which happens even if this process gets SIGKILL.
WATCHDOG_COMMAND = ("sh", "-c", "read line; kill -s KILL 0")


class ChildProcess:
    """A restartable process whose descendants share its process group. None of them outlives this process."""

    _process: subprocess.Popen[bytes]
    _process_group_id: int

    def __init__(
        self, name: str, command: Sequence[str], environment: Mapping[str, str], output: IO[bytes] | None = None
    ) -> None:
        """Without `output`, the process writes to this process's streams."""
        self.name = name
        self._command = command
        self._environment = environment
        self._output = output
        self._exit_stack = ExitStack()

    @property
    def pid(self) -> int:
        return self._process.pid

    @property
    def is_running(self) -> bool:
        return self._process.poll() is None

    def start(self) -> None:
        watchdog = subprocess.Popen(WATCHDOG_COMMAND, stdin=subprocess.PIPE, process_group=0)
        self._exit_stack.enter_context(watchdog)
        self._process_group_id = watchdog.pid
        self._process = subprocess.Popen(
            self._command,
            env=self._environment,
            stdin=subprocess.DEVNULL,
            stdout=self._output,
            stderr=self._output,
            process_group=self._process_group_id,
        )
        self._exit_stack.enter_context(self._process)
        self._exit_stack.callback(self.signal_group, signal.SIGKILL)

    def kill(self) -> None:
        """Send SIGKILL to the process and its descendants. Does nothing if the process is not started."""
        self._exit_stack.close()

    def stop(self) -> int:
        """Send SIGTERM to the process, and return its exit status."""
        with self._exit_stack:
            self._process.terminate()
            return self._process.wait(STOP_TIMEOUT_SECONDS)

    def restart(self) -> None:
        self.kill()
        self.start()

    def signal_group(self, signal_number: signal.Signals) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self._process_group_id, signal_number)

    def check_is_running(self) -> None:
        if not self.is_running:
            raise DevServerError(f"The {self.name} process exited with status {self._process.returncode}")
