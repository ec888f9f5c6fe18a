from farpanel.domain.channels import FIXED_CHANNELS
from farpanel.domain.enums import ConnectionType, Role
from farpanel.models import Channel, Device, Membership, User
from farpanel.services.context import ServiceContext


def add_device(
    context: ServiceContext, *, serial: str, name: str, firmware: str, conn_type: ConnectionType, owner: User | None
) -> Device:
    """Add a device and its fixed channels to the caller's transaction. Without `owner`, it is the test device."""
    now = context.get_now()
    device = Device(
        serial=serial,
        name=name,
        firmware=firmware,
        conn_type=conn_type,
        owner_id=owner.id if owner else None,
        is_shared=owner is None,
        created_at=now,
    )
    context.session.add(device)
    context.session.flush()
    context.session.add_all(
        Channel(device_id=device.id, kind=kind, index=index, name=channel_name, unit=unit)
        for kind, index, channel_name, unit in FIXED_CHANNELS
    )
    if owner is not None:
        context.session.add(Membership(device_id=device.id, user_id=owner.id, role=Role.OWNER, added_at=now))
    context.session.flush()
    return device
