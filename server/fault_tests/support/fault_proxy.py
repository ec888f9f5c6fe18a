"""A TCP proxy between the server and one gateway."""

import select
import socket
from contextlib import ExitStack, contextmanager, suppress
from enum import StrEnum
from socketserver import ThreadingTCPServer

from dev.simulator.servers import LOOPBACK_HOST, SHUTDOWN_POLL_INTERVAL_SECONDS, run_thread

BUFFER_SIZE_BYTES = 65536
HTTP_ERROR_RESPONSE = b"HTTP/1.1 503 Service Unavailable\r\nContent-Length: 0\r\nConnection: close\r\n\r\n"
SMTP_ERROR_RESPONSE = b"421 Service not available\r\n"


class FaultMode(StrEnum):
    REFUSE = "refuses"
    HANG = "hangs"
    RETURN_ERROR = "returns_errors"
    # The gateway processes the request.
    DROP_RESPONSE = "drops_responses"


class _ProxyServer(ThreadingTCPServer):
    allow_reuse_address = True
    daemon_threads = True
    request_queue_size = 128


class FaultProxy:
    """A fault applies to new connections. Each gateway's server closes its connection after one request."""

    def __init__(self, error_response):
        self.port = 0
        self.target_port = None
        self.faulted_connection_count = 0
        self._error_response = error_response
        self._mode = None
        self._listener_stack = ExitStack()
        self._start_listening()

    @property
    def url(self):
        return f"http://{LOOPBACK_HOST}:{self.port}"

    @contextmanager
    def inject_fault(self, mode):
        self.faulted_connection_count = 0
        self._mode = mode
        if mode is FaultMode.REFUSE:
            self.close()
        try:
            yield
        finally:
            self._mode = None
            if mode is FaultMode.REFUSE:
                self._start_listening()

    def close(self):
        self._listener_stack.close()

    def _start_listening(self):
        server = self._listener_stack.enter_context(_ProxyServer((LOOPBACK_HOST, self.port), self._handle_connection))
        self.port = server.server_address[1]
        self._listener_stack.enter_context(
            run_thread(lambda: server.serve_forever(SHUTDOWN_POLL_INTERVAL_SECONDS), server.shutdown)
        )

    def _handle_connection(self, client, _address, _server):
        mode = self._mode
        self.faulted_connection_count += mode is not None
        with suppress(ConnectionError):
            if mode in (None, FaultMode.DROP_RESPONSE):
                self._forward_data(client, forwards_response=mode is None)
            elif mode is FaultMode.RETURN_ERROR:
                client.sendall(self._error_response)
            while mode is not None and client.recv(BUFFER_SIZE_BYTES):
                pass

    def _forward_data(self, client, forwards_response):
        with socket.create_connection((LOOPBACK_HOST, self.target_port)) as target:
            while True:
                source = select.select([client, target], [], [])[0][0]
                data = source.recv(BUFFER_SIZE_BYTES)
                if not data:
                    return
                if source is client:
                    target.sendall(data)
                elif forwards_response:
                    client.sendall(data)
