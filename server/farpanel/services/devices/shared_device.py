"""Administration of the test device, which has no owner and which no API client can change."""

from collections.abc import Mapping

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from farpanel.domain.enums import ChannelKind, IrSlot
from farpanel.models import AuthToken, Channel, Device, IrCode
from farpanel.services.alarm_rules.effects import evaluate_device
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import lock_devices, publish_device_settings
from farpanel.services.devices.claims import add_claimed_device
from farpanel.services.devices.deletion import delete_locked_device
from farpanel.services.errors import ErrorCode, ServiceError
from farpanel.services.live_events import LiveTopic, publish_live_event

SHARED_DEVICE_NAME = "Test device"


def register_shared_device(context: ServiceContext, serial: str, pairing_code: str) -> None:
    registered_serial = context.session.scalar(select(Device.serial).where(Device.is_shared))
    if registered_serial is not None:
        raise ServiceError(ErrorCode.ALREADY_CLAIMED, f"test device is already registered as {registered_serial}")
    add_claimed_device(context, serial, pairing_code, SHARED_DEVICE_NAME, owner=None)
    _publish_access_of_all_users(context.session)
    context.session.commit()


def remove_shared_device(context: ServiceContext) -> None:
    delete_locked_device(context, _lock_shared_device(context.session))
    _publish_access_of_all_users(context.session)
    context.session.commit()


def set_shared_ir_entry(
    context: ServiceContext, *, name: str, ct_index: int, ct_threshold: float, payloads: Mapping[IrSlot, str]
) -> None:
    """Create the test device's one IR entry, or replace its settings and all its codes."""
    if IrSlot.TOGGLE not in payloads and not (IrSlot.ON in payloads and IrSlot.OFF in payloads):
        raise ServiceError(ErrorCode.VALIDATION_FAILED, "IR entry needs a toggle payload, or an on and an off payload")
    session = context.session
    device = _lock_shared_device(session)
    channel = session.scalar(select(Channel).filter_by(device_id=device.id, kind=ChannelKind.IR, index=0))
    if channel is None:
        channel = Channel(device_id=device.id, kind=ChannelKind.IR, index=0)
        session.add(channel)
    channel.name = name
    channel.linked_ct_index = ct_index
    channel.ct_threshold = ct_threshold
    session.flush()
    session.execute(delete(IrCode).filter_by(channel_id=channel.id))
    session.add_all(
        IrCode(channel_id=channel.id, slot=slot, payload=payload, learned_at=context.get_now())
        for slot, payload in payloads.items()
    )
    evaluate_device(context, device)
    publish_device_settings(session, device)
    session.commit()


def _publish_access_of_all_users(session: Session) -> None:
    publish_live_event(session, LiveTopic.ACCESS, *session.scalars(select(AuthToken.user_id)))


def _lock_shared_device(session: Session) -> Device:
    devices = lock_devices(session, session.scalars(select(Device.id).where(Device.is_shared)).all())
    if not devices:
        raise ServiceError(ErrorCode.NOT_FOUND, "test device is not registered")
    return devices[0]
