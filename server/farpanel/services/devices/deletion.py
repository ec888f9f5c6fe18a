from uuid import UUID

from sqlalchemy import delete, select

from farpanel.models import Device, Invitation, Membership, User
from farpanel.services.context import ServiceContext
from farpanel.services.devices.claim_releases import enqueue_claim_release
from farpanel.services.invitations.publishing import publish_invitation_changes
from farpanel.services.live_events import LiveTopic, publish_live_event
from farpanel.services.notifications.outbox import enqueue_notice
from farpanel.services.permissions import Permission, get_permitted_device


def delete_device(context: ServiceContext, user: User, device_id: UUID) -> None:
    device = get_permitted_device(context.session, user, device_id, Permission.MANAGE, lock=True)
    delete_locked_device(context, device)
    context.session.commit()


def delete_locked_device(context: ServiceContext, device: Device) -> None:
    """Delete `device` with all its records in the caller's transaction, and notify its operators."""
    session = context.session
    member_ids = session.scalars(select(Membership.user_id).filter_by(device_id=device.id)).all()
    enqueue_notice(
        context,
        [member_id for member_id in member_ids if member_id != device.owner_id],
        f"{device.name} was deleted",
        f"The owner deleted “{device.name}”. You no longer get its alarms. Its outputs stay as they were.",
    )
    enqueue_claim_release(context, device.serial)
    publish_invitation_changes(session, Invitation.device_id == device.id)
    publish_live_event(session, LiveTopic.ACCESS, *member_ids)
    session.execute(delete(Device).filter_by(id=device.id))
