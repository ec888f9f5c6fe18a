from collections.abc import Iterator
from contextlib import contextmanager

import httpx
from moto.moto_server.werkzeug_app import create_backend_app

from dev.simulator.servers import run_http_server


@contextmanager
def run_object_store(bucket: str) -> Iterator[str]:
    """Yield the URL of an in-memory S3 server that has `bucket`."""
    with run_http_server(create_backend_app("s3")) as url:
        httpx.put(f"{url}/{bucket}", timeout=None).raise_for_status()
        yield url
