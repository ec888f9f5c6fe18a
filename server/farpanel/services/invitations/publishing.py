from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from farpanel.models import Invitation, User
from farpanel.services.live_events import LiveTopic, publish_live_event


def publish_invitation_changes(session: Session, condition: ColumnElement[bool]) -> None:
    """Make the owners and the verified recipients of the matching invitations refetch them."""
    statement = (
        select(Invitation.device_id, User.id)
        .outerjoin(User, (User.email == Invitation.email) & User.email_verified)
        .where(condition)
    )
    for device_id, recipient_id in session.execute(statement):
        publish_live_event(session, LiveTopic.MEMBERS, device_id)
        if recipient_id is not None:
            publish_live_event(session, LiveTopic.INVITATIONS, recipient_id)


def delete_invitations(session: Session, condition: ColumnElement[bool]) -> None:
    publish_invitation_changes(session, condition)
    session.execute(delete(Invitation).where(condition))
