"""Fixed-window rate limits. The counters are rows, so a limit holds across processes."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import case, or_, update
from sqlalchemy.dialects.postgresql import insert

from farpanel.models import RateLimitCounter
from farpanel.services.context import ServiceContext
from farpanel.services.errors import RateLimitedError
from farpanel.services.keyed_hash import compute_keyed_hash


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


def consume_attempt(context: ServiceContext, limit: RateLimit, subject: str | UUID) -> None:
    """Count one attempt in the caller's transaction, which then holds the counter's lock, or raise a 429."""
    now = context.get_now()
    counter = RateLimitCounter
    starts_window = or_(counter.window_ends_at <= now, counter.attempt_count == 0)
    statement = (
        insert(counter)
        .values(key=_get_counter_key(context, limit, subject), attempt_count=1, window_ends_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[counter.key],
            set_={
                "attempt_count": case((starts_window, 1), else_=counter.attempt_count + 1),
                "window_ends_at": case((starts_window, now + limit.window), else_=counter.window_ends_at),
            },
        )
        .returning(counter.attempt_count, counter.window_ends_at)
    )
    attempt_count, window_ends_at = context.session.execute(statement).one()
    if attempt_count > limit.max_attempt_count:
        raise RateLimitedError(ceil((window_ends_at - now).total_seconds()))


def refund_attempt(context: ServiceContext, limit: RateLimit, subject: str | UUID) -> None:
    context.session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == _get_counter_key(context, limit, subject), RateLimitCounter.attempt_count > 0)
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


@contextmanager
def limit_failures(
    context: ServiceContext, limit: RateLimit, subject: str | UUID, failure_type: type[Exception]
) -> Iterator[None]:
    """Count the block as an attempt only if it raises `failure_type`, and commit the transaction in that case.

    The counter's lock serializes the blocks of one `subject`, so parallel requests get no extra attempts.
    """
    consume_attempt(context, limit, subject)
    try:
        yield
    except failure_type:
        context.session.commit()
        raise
    refund_attempt(context, limit, subject)


def limit_client_address(context: ServiceContext, limit_name: str, client_address: str) -> None:
    limit = RateLimit(limit_name, context.settings.max_sign_ups_per_ip_per_hour, timedelta(hours=1))
    consume_attempt(context, limit, client_address)


def _get_counter_key(context: ServiceContext, limit: RateLimit, subject: str | UUID) -> str:
    # Hashing keeps e-mail and IP addresses out of the table.
    return compute_keyed_hash(context.settings, limit.name, str(subject))
