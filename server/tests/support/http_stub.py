"""A loopback HTTP server that records requests and plays scripted responses."""

import json
import queue
from collections import deque
from contextlib import contextmanager
from typing import NamedTuple

from werkzeug import Request, Response

from dev.simulator.servers import run_http_server

REQUEST_TIMEOUT_SECONDS = 5


class RecordedRequest(NamedTuple):
    method: str
    path: str
    authorization: str | None
    body: object


class HttpStub:
    def __init__(self):
        self.url = None
        self._requests = queue.SimpleQueue()
        self._responses = deque()

    def enqueue_response(self, status, body=None):
        """Script the next response. A request with no scripted response gets 200."""
        self._responses.append((status, body))

    def wait_for_request(self):
        return self._requests.get(timeout=REQUEST_TIMEOUT_SECONDS)

    def handle_request(self, request):
        status, body = self._responses.popleft() if self._responses else (200, None)
        authorization = request.headers.get("Authorization")
        self._requests.put(RecordedRequest(request.method, request.path, authorization, request.get_json(silent=True)))
        return Response(json.dumps(body), status, mimetype="application/json")


@contextmanager
def run_http_stub():
    stub = HttpStub()
    with run_http_server(Request.application(stub.handle_request)) as stub.url:
        yield stub
