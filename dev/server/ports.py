import os
import socket
from contextlib import ExitStack

from dev.server.errors import DevServerError
from dev.simulator.servers import LOOPBACK_HOST


def check_port_is_free(host: str, port: int, variable_name: str) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        reason = os.strerror(error.errno or 0)
        raise DevServerError(f"Cannot listen on port {port} ({reason}). Free it, or set {variable_name}.") from None


def find_free_ports(count: int) -> list[int]:
    with ExitStack() as stack:
        return [stack.enter_context(socket.create_server((LOOPBACK_HOST, 0))).getsockname()[1] for _ in range(count)]
