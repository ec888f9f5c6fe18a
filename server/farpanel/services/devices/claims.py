import logging
from datetime import timedelta

from sqlalchemy import select

from farpanel.domain.enums import ConnectionType
from farpanel.domain.history import HistoryEntryType
from farpanel.gateways.relay_server import ClaimedDevice, InvalidPairingError, RelayServerError
from farpanel.models import AuthToken, Device, User
from farpanel.services.accounts.user_locks import lock_account
from farpanel.services.context import ServiceContext
from farpanel.services.devices.claim_releases import cancel_claim_release
from farpanel.services.devices.creation import add_device
from farpanel.services.devices.serial_locks import lock_serial
from farpanel.services.errors import ErrorCode, FieldErrorCode, InvalidFieldError, ServiceError
from farpanel.services.history.recording import record_history_entry
from farpanel.services.live_events import LiveTopic, publish_live_event
from farpanel.services.rate_limits import RateLimit, limit_failures

logger = logging.getLogger(__name__)

PAIRING_FAILURES_PER_ACCOUNT = RateLimit("pairing-failures-per-account", 5, timedelta(hours=1))
PAIRING_FAILURES_PER_SERIAL = RateLimit("pairing-failures-per-serial", 30, timedelta(hours=1))


def claim_device(
    context: ServiceContext, auth_token: AuthToken, serial: str, pairing_code: str, name: str | None
) -> Device:
    user = lock_account(context.session, auth_token)
    with (
        limit_failures(context, PAIRING_FAILURES_PER_ACCOUNT, user.id, InvalidFieldError),
        limit_failures(context, PAIRING_FAILURES_PER_SERIAL, serial, InvalidFieldError),
    ):
        device = add_claimed_device(context, serial, pairing_code, name or f"Device {serial[-4:]}", user)
    record_history_entry(context, device.id, HistoryEntryType.DEVICE_ADDED, user_id=user.id)
    publish_live_event(context.session, LiveTopic.ACCESS, user.id)
    context.session.commit()
    return device


def add_claimed_device(
    context: ServiceContext, serial: str, pairing_code: str, name: str, owner: User | None
) -> Device:
    """Claim the module at the relay server, and add its device to the caller's transaction."""
    lock_serial(context.session, serial)
    # The relay server checks the code first, so that only its holder learns that the module is claimed.
    module = _claim_module(context, serial, pairing_code)
    if context.session.scalar(select(Device.id).filter_by(serial=serial)) is not None:
        raise ServiceError(ErrorCode.ALREADY_CLAIMED, f"serial {serial} is already claimed")
    cancel_claim_release(context.session, serial)
    conn_type = ConnectionType(module.conn_type)
    return add_device(context, serial=serial, name=name, firmware=module.firmware, conn_type=conn_type, owner=owner)


def _claim_module(context: ServiceContext, serial: str, pairing_code: str) -> ClaimedDevice:
    try:
        return context.gateways.relay_server.claim_device(serial, pairing_code)
    except InvalidPairingError:
        message = "serial is unknown or pairingCode is incorrect"
        raise InvalidFieldError("pairingCode", FieldErrorCode.INCORRECT, message) from None
    except RelayServerError as error:
        logger.warning("Claim failed for serial=%s: %s", serial, error)
        raise ServiceError(ErrorCode.RELAY_SERVER_UNAVAILABLE, "relay server did not confirm the claim") from None
