"""Handles the malformed input for which the WebSocket and Socket.IO libraries raise an exception."""

from collections.abc import Iterable
from contextlib import suppress
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from socketio import packet  # type: ignore[import-untyped]
from wsproto.utilities import RemoteProtocolError

from farpanel.api.errors import create_error_response
from farpanel.services.errors import ErrorCode

_ACCEPTED_TYPE_PREFIXES = (str(packet.CONNECT), str(packet.DISCONNECT))
_DECODING_ERRORS = (ValueError, RecursionError)


class RestrictedPacket(packet.Packet):  # type: ignore[misc]
    """Decodes every packet but a valid CONNECT or DISCONNECT as an ACK of no callback, which Socket.IO ignores.

    Socket.IO would otherwise log a traceback for each malformed packet, also from a client with no token.
    """

    def __init__(self, packet_type: int = packet.ACK, *args: object, **kwargs: object) -> None:
        # An empty packet is never decoded, and so keeps the default type.
        super().__init__(packet_type, *args, **kwargs)

    def decode(self, encoded_packet: object) -> None:
        if isinstance(encoded_packet, str) and encoded_packet.startswith(_ACCEPTED_TYPE_PREFIXES):
            with suppress(*_DECODING_ERRORS):
                super().decode(encoded_packet)
                return
        self.packet_type = packet.ACK


def handle_websocket_errors(app: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if "upgrade" not in map(str.strip, environ.get("HTTP_CONNECTION", "").lower().split(",")):
            # Engine.IO refuses a handshake that lacks both headers, but fails on one that has only this one.
            environ.pop("HTTP_UPGRADE", None)
            return app(environ, start_response)
        try:
            return app(environ, start_response)
        except RemoteProtocolError as error:
            response = create_error_response(ErrorCode.BAD_REQUEST, f"WebSocket handshake is invalid: {error}")
            return response(environ, start_response)
        except _DECODING_ERRORS:
            # A frame was not an Engine.IO packet. StopIteration makes gunicorn close the socket with no HTTP response.
            raise StopIteration from None

    return handle_request
