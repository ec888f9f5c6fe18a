import json
import time
from contextlib import contextmanager
from queue import Queue

import socketio
import websocket

EVENT_TIMEOUT_SECONDS = 15
SOCKET_PATH = "/socket.io/?EIO=4&transport=websocket"


@contextmanager
def open_websocket(server_url, **options):
    url = server_url.replace("http", "ws") + SOCKET_PATH
    connection = websocket.create_connection(url, timeout=EVENT_TIMEOUT_SECONDS, **options)
    try:
        yield connection
    finally:
        connection.shutdown()


class _ClientPacket(socketio.packet.Packet):
    # `create_app` sets the server's JSON module on the base class, and that module refuses to encode invalid text.
    json = json


class LiveClient:
    """A Socket.IO client that queues its events, `connect_error` and `disconnect` included."""

    def __init__(self, **websocket_options):
        self.events = Queue()
        self.socket = socketio.Client(
            reconnection=False, serializer=_ClientPacket, handle_sigint=False, websocket_extra_options=websocket_options
        )
        self.socket.on("*", lambda name, payload: self.events.put((name, payload)))
        self.socket.on("connect_error", lambda error: self.events.put(("connect_error", error)))
        self.socket.on("disconnect", lambda reason: self.events.put(("disconnect", {"reason": reason})))

    def connect(self, url, auth):
        self.socket.connect(url, auth=auth, transports=["websocket"], wait=False)
        self.websocket = self.socket.eio.ws

    def close(self):
        self.socket.disconnect()
        # websocket-client leaves its socket open when the server closes first.
        self.websocket.shutdown()

    def collect_events_until(self, name, **expected_fields):
        """Return the `(name, payload)` pairs up to and including the first match, or raise `queue.Empty`."""
        deadline = time.monotonic() + EVENT_TIMEOUT_SECONDS
        events = []
        while True:
            event_name, payload = self.events.get(timeout=max(0, deadline - time.monotonic()))
            events.append((event_name, payload))
            if event_name == name and expected_fields.items() <= payload.items():
                return events

    def wait_for_event(self, name, **expected_fields):
        return self.collect_events_until(name, **expected_fields)[-1][1]
