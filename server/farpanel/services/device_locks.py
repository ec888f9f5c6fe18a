"""Every writer of a device's data locks the device row first, in id order, so that writers cannot deadlock."""

import logging
from collections.abc import Callable, Iterable, Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from farpanel.models import Device
from farpanel.services.context import ServiceContext
from farpanel.services.id_arrays import ANY_DEVICE_ID
from farpanel.services.live_events import LiveTopic, publish_live_event

logger = logging.getLogger(__name__)

# The rest waits for the next tick, so that a relay server outage never keeps many devices locked for long.
MAX_DEVICES_PER_STEP = 100

_LOCK_STATEMENT = (
    select(Device)
    .where(Device.id == ANY_DEVICE_ID)
    .order_by(Device.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def lock_devices(session: Session, device_ids: Iterable[UUID]) -> list[Device]:
    """Lock and reload the devices that still exist."""
    return list(session.scalars(_LOCK_STATEMENT, {"device_ids": list(device_ids)}))


def lock_device(session: Session, device_id: UUID) -> Device | None:
    return next(iter(lock_devices(session, [device_id])), None)


def publish_device_state(session: Session, device: Device) -> None:
    """Give a locked `device` a new revision, and send its state to live clients at the next commit."""
    device.revision += 1
    publish_live_event(session, LiveTopic.DEVICE_STATE, device.id)


def publish_device_settings(session: Session, device: Device) -> None:
    """Make live clients refetch a locked `device` whose name, channels or connection changed."""
    publish_device_state(session, device)
    publish_live_event(session, LiveTopic.DEVICE, device.id)


def update_each_device(
    context: ServiceContext, device_ids: Iterable[UUID], update_device: Callable[[ServiceContext, Device], None]
) -> None:
    """Call `update_device` under the lock, in one transaction per device, so that a failure affects no other."""
    for device_id in device_ids:
        try:
            device = lock_device(context.session, device_id)
            if device is not None:
                update_device(context, device)
            context.session.commit()
        except Exception:
            context.session.rollback()
            logger.exception("Update failed for device_id=%s", device_id)


def update_due_devices(
    context: ServiceContext, device_id_statement: Select[UUID], update_devices: Callable[[Sequence[Device]], None]
) -> None:
    """Lock a bounded batch of devices, update them and commit. `update_devices` rechecks what is due."""
    device_ids = context.session.scalars(device_id_statement.distinct().limit(MAX_DEVICES_PER_STEP)).all()
    if not device_ids:
        return
    try:
        update_devices(lock_devices(context.session, device_ids))
        context.session.commit()
    except Exception:
        context.session.rollback()
        logger.exception("Batch update failed for device_count=%d; retrying each device alone", len(device_ids))
        update_each_device(context, device_ids, lambda _context, device: update_devices([device]))
