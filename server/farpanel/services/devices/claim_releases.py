"""The outbox that releases the claims of deleted devices at the relay server."""

import logging
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from farpanel.gateways.relay_server import RelayServerError
from farpanel.models import ClaimRelease
from farpanel.services.context import ServiceContext
from farpanel.services.devices.serial_locks import lock_serial

logger = logging.getLogger(__name__)

RETRY_DELAY_INCREMENT = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_RELEASES_PER_TICK = 20


def enqueue_claim_release(context: ServiceContext, serial: str) -> None:
    context.session.add(ClaimRelease(serial=serial, next_attempt_at=context.get_now()))


def cancel_claim_release(session: Session, serial: str) -> None:
    session.execute(delete(ClaimRelease).filter_by(serial=serial))


def lease_due_claim_releases(context: ServiceContext) -> list[str]:
    """Return the due serials and schedule their next attempt, which covers a failed call and a killed worker."""
    now = context.get_now()
    releases = context.session.scalars(
        select(ClaimRelease)
        .where(ClaimRelease.next_attempt_at <= now)
        .limit(MAX_RELEASES_PER_TICK)
        .with_for_update(skip_locked=True)
    ).all()
    for release in releases:
        release.attempt_count += 1
        release.next_attempt_at = now + min(RETRY_DELAY_INCREMENT * release.attempt_count, MAX_RETRY_DELAY)
    context.session.commit()
    return [release.serial for release in releases]


def run_claim_release(context: ServiceContext, serial: str) -> None:
    lock_serial(context.session, serial)
    # A new claim of the module deletes the row, also after the job was queued.
    release = context.session.get(ClaimRelease, serial, populate_existing=True)
    if release is not None:
        _release_module(context, release)
    context.session.commit()


def _release_module(context: ServiceContext, release: ClaimRelease) -> None:
    try:
        context.gateways.relay_server.release_device(release.serial)
    except RelayServerError as error:
        logger.warning("Release attempt %d failed for serial=%s: %s", release.attempt_count, release.serial, error)
    else:
        context.session.delete(release)
