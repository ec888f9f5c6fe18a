"""Bounds the memory that one WebSocket connection can use."""

from collections.abc import Iterable
from socket import socket
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

# A client sends its token and then 7 bytes per ping, so it reaches this limit, and reconnects, after about 10 days.
MAX_INPUT_BYTES_PER_CONNECTION = 256 * 1024
_SOCKET_KEY = "gunicorn.socket"


class _LimitedSocket:
    """Engine.IO checks a message's size only once all of it is in memory, so this counts the bytes as they arrive."""

    def __init__(self, client_socket: socket) -> None:
        self._socket = client_socket
        self._received_byte_count = 0

    def recv(self, max_byte_count: int) -> bytes:
        data = self._socket.recv(max_byte_count)
        self._received_byte_count += len(data)
        if self._received_byte_count > MAX_INPUT_BYTES_PER_CONNECTION:
            raise ConnectionAbortedError(f"WebSocket client sent more than {MAX_INPUT_BYTES_PER_CONNECTION} bytes")
        return data

    def sendall(self, data: bytes) -> None:
        try:
            self._socket.sendall(data)
        except OSError as error:
            # This is the only error that simple-websocket expects when it sends a close frame to a closed socket.
            raise BrokenPipeError from error

    def __getattr__(self, name: str) -> object:
        return getattr(self._socket, name)


def limit_websocket_input(app: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        # Compression would let a small message expand a thousandfold, and needs large buffers for each connection.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        if "HTTP_UPGRADE" in environ and _SOCKET_KEY in environ:
            environ[_SOCKET_KEY] = _LimitedSocket(environ[_SOCKET_KEY])
        return app(environ, start_response)

    return handle_request
