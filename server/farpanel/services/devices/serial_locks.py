"""Advisory locks on the serials of modules, which may have no row to lock."""

from collections.abc import Collection

from sqlalchemy import text
from sqlalchemy.orm import Session

_LOCK_KEYS = "unnest(CAST(:serials AS text[])) AS serial, hashtextextended('serial:' || serial, 0) AS lock_key"
_LOCK_STATEMENT = text(f"SELECT pg_advisory_xact_lock(lock_key) FROM {_LOCK_KEYS}")
# Each lock is released at once, so that a large batch cannot fill PostgreSQL's lock table.
_WAIT_STATEMENT = text(
    f"SELECT pg_advisory_lock_shared(lock_key), pg_advisory_unlock_shared(lock_key) FROM {_LOCK_KEYS}"
)


def lock_serial(session: Session, serial: str) -> None:
    """Serialize the claims and releases of one module until the transaction ends."""
    session.execute(_LOCK_STATEMENT, {"serials": [serial]})


def wait_for_serial_locks(session: Session, serials: Collection[str]) -> None:
    """Wait until each running claim or release of `serials` has ended."""
    session.execute(_WAIT_STATEMENT, {"serials": list(serials)})
