"""Context managers that run a server in a background thread. Port 0 selects a free port."""

import asyncio
import socket
import threading
from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from wsgiref.types import WSGIApplication

from aiosmtpd.smtp import SMTP
from werkzeug.serving import WSGIRequestHandler, make_server

LOOPBACK_HOST = "127.0.0.1"
SHUTDOWN_POLL_INTERVAL_SECONDS = 0.05


class _SilentRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Omit the access log, which polling clients would flood."""


@contextmanager
def run_thread(run: Callable[[], object], request_stop: Callable[[], object]) -> Iterator[None]:
    thread = threading.Thread(target=run, daemon=True)
    thread.start()
    try:
        yield
    finally:
        request_stop()
        thread.join()


@contextmanager
def run_http_server(app: WSGIApplication, host: str = LOOPBACK_HOST, port: int = 0) -> Iterator[str]:
    """Yield the server's loopback URL."""
    server = make_server(host, port, app, threaded=True, request_handler=_SilentRequestHandler)
    with run_thread(lambda: server.serve_forever(SHUTDOWN_POLL_INTERVAL_SECONDS), server.shutdown):
        yield f"http://{LOOPBACK_HOST}:{server.port}"


@contextmanager
def run_smtp_server(handler: object, port: int = 0) -> Iterator[int]:
    """Yield the server's port. `handler` has aiosmtpd's hooks."""
    with socket.create_server((LOOPBACK_HOST, port)) as listener, asyncio.Runner() as runner:
        loop = runner.get_loop()
        server = runner.run(loop.create_server(lambda: SMTP(handler, hostname="localhost", loop=loop), sock=listener))
        with closing(server), run_thread(loop.run_forever, lambda: loop.call_soon_threadsafe(loop.stop)):
            yield listener.getsockname()[1]
