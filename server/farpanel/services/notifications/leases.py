"""The delivery state of notifications. A lease reserves a batch for one job, and ends by itself if that job is lost."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select, update

from farpanel.domain.enums import NotificationMedium
from farpanel.models import Notification
from farpanel.services.context import ServiceContext
from farpanel.services.notifications.drop_rules import IS_OBSOLETE

logger = logging.getLogger(__name__)

QUEUED_LEASE_DURATION = timedelta(seconds=10)
# Longer than the gateway timeouts of one batch.
SENDING_LEASE_DURATION = timedelta(seconds=30)
# Bounds the growth of the broker's queue while no worker takes jobs.
MAX_LEASES_PER_MEDIUM = 32
MAX_RETRY_DELAY_SECONDS = 60
RETRY_PERIOD = timedelta(hours=24)
RETENTION_PERIOD = timedelta(days=7)


def lease_due_notifications(context: ServiceContext, medium: NotificationMedium, batch_size: int) -> list[UUID]:
    """Return the id of one new lease for each batch of due notifications."""
    session, now = context.session, context.get_now()
    active_lease_count = (
        select(func.count(Notification.lease_id.distinct()))
        .where(Notification.medium == medium, Notification.next_attempt_at > now, Notification.lease_id.is_not(None))
        .correlate(None)
        .scalar_subquery()
    )
    due_ids = session.scalars(
        select(Notification.id)
        .where(Notification.medium == medium, Notification.next_attempt_at <= now)
        # A first attempt never waits behind retries.
        .order_by(Notification.attempt_count > 0, Notification.next_attempt_at)
        .limit(func.greatest(MAX_LEASES_PER_MEDIUM - active_lease_count, 0) * batch_size)
        .with_for_update(skip_locked=True)
    ).all()
    batches = {uuid4(): due_ids[offset : offset + batch_size] for offset in range(0, len(due_ids), batch_size)}
    for lease_id, notification_ids in batches.items():
        session.execute(
            update(Notification)
            .where(Notification.id.in_(notification_ids))
            .values(lease_id=lease_id, next_attempt_at=now + QUEUED_LEASE_DURATION)
        )
    session.commit()
    return list(batches)


def start_attempt(context: ServiceContext, lease_id: UUID) -> Sequence[Notification]:
    """Drop the lease's obsolete notifications, and return the others, oldest first.

    They move to a new lease, so that a second job with the same `lease_id` gets none.
    """
    session = context.session
    session.execute(delete(Notification).where(Notification.lease_id == lease_id, IS_OBSOLETE))
    notifications = session.scalars(
        update(Notification)
        .filter_by(lease_id=lease_id)
        .values(
            lease_id=uuid4(),
            next_attempt_at=context.get_now() + SENDING_LEASE_DURATION,
            attempt_count=Notification.attempt_count + 1,
        )
        .returning(Notification)
    ).all()
    session.commit()
    return sorted(notifications, key=lambda notification: notification.created_at)


def mark_sent(context: ServiceContext, notifications: Sequence[Notification]) -> None:
    context.session.execute(
        update(Notification)
        .where(Notification.id.in_([notification.id for notification in notifications]))
        .values(sent_at=context.get_now(), next_attempt_at=None, lease_id=None)
    )


def mark_failed(context: ServiceContext, notification: Notification, error: str | None) -> None:
    next_attempt_at = _get_next_attempt_time(notification, context.get_now())
    logger.log(
        logging.WARNING if next_attempt_at else logging.ERROR,
        "Delivery failed for notification_id=%s medium=%s attempt_count=%d next_attempt_at=%s: %s",
        notification.id,
        notification.medium,
        notification.attempt_count,
        next_attempt_at,
        error,
    )
    context.session.execute(
        update(Notification)
        .filter_by(id=notification.id, lease_id=notification.lease_id)
        .values(next_attempt_at=next_attempt_at, lease_id=None)
    )


def purge_old_notifications(context: ServiceContext) -> None:
    is_old = Notification.created_at < context.get_now() - RETENTION_PERIOD
    context.session.execute(delete(Notification).where(is_old, Notification.next_attempt_at.is_(None)))
    context.session.commit()


def _get_next_attempt_time(notification: Notification, now: datetime) -> datetime | None:
    if now - notification.created_at >= RETRY_PERIOD:
        return None
    return now + timedelta(seconds=min(2**notification.attempt_count, MAX_RETRY_DELAY_SECONDS))
