from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from farpanel.models import AuthToken, Device, Invitation, Membership, User
from farpanel.services.accounts.user_locks import lock_account
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import lock_devices, publish_device_state
from farpanel.services.invitations.publishing import publish_invitation_changes
from farpanel.services.live_events import LiveTopic, publish_live_event


def update_account(
    context: ServiceContext, auth_token: AuthToken, *, display_name: str | None, alarm_emails_enabled: bool | None
) -> User:
    """An argument that is None leaves its field unchanged."""
    user = lock_account(context.session, auth_token)
    if display_name is not None and display_name != user.display_name:
        user.display_name = display_name
        publish_user_name_change(context.session, user)
    if alarm_emails_enabled is not None:
        user.alarm_emails_enabled = alarm_emails_enabled
    publish_live_event(context.session, LiveTopic.ACCOUNT, user.id)
    context.session.commit()
    return user


def publish_user_name_change(session: Session, user: User) -> None:
    for device in lock_devices_of_user(session, user):
        publish_device_state(session, device)
        for topic in (LiveTopic.ALARMS, LiveTopic.HISTORY, LiveTopic.MEMBERS):
            publish_live_event(session, topic, device.id)
    publish_invitation_changes(session, Invitation.invited_by == user.id)


def lock_devices_of_user(session: Session, user: User) -> list[Device]:
    """Lock the devices that show `user` by name, as a member or as the last operator."""
    is_member = Device.id.in_(select(Membership.device_id).filter_by(user_id=user.id))
    statement = select(Device.id).where(~Device.is_shared, or_(is_member, Device.last_operator_id == user.id))
    return lock_devices(session, session.scalars(statement).all())
