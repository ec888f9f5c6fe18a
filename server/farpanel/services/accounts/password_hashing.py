import unicodedata
from collections.abc import Callable
from threading import BoundedSemaphore
from typing import TypeVar

import gevent
from werkzeug.security import check_password_hash, generate_password_hash

# One scrypt computation takes 32 MiB, and gevent's thread pool also serves DNS lookups.
MAX_CONCURRENT_HASHES = 2

Result = TypeVar("Result")
_hash_semaphore = BoundedSemaphore(MAX_CONCURRENT_HASHES)


def hash_password(password: str) -> str:
    return _run_in_native_thread(lambda: generate_password_hash(_normalize_password(password), "scrypt"))


def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Takes as long as a comparison, so that the response time does not reveal whether an account exists.
        hash_password(password)
        return False
    return _run_in_native_thread(lambda: check_password_hash(password_hash, _normalize_password(password)))


def _normalize_password(password: str) -> str:
    # Keyboards differ in how they encode an accented letter.
    return unicodedata.normalize("NFC", password)


def _run_in_native_thread(compute: Callable[[], Result]) -> Result:
    # scrypt releases the GIL, so the event loop serves other requests meanwhile.
    with _hash_semaphore:
        return gevent.get_hub().threadpool.apply(compute)
