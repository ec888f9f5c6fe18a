from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farpanel.domain.history import HistoryEntryType
from farpanel.models import Device, Invitation, Membership, User
from farpanel.services.context import ServiceContext
from farpanel.services.errors import FieldErrorCode, InvalidFieldError
from farpanel.services.history.recording import record_history_entry
from farpanel.services.invitations.listing import InvitationDetails, load_pending_invitations
from farpanel.services.invitations.publishing import publish_invitation_changes
from farpanel.services.notifications.outbox import enqueue_email
from farpanel.services.permissions import Permission, get_permitted_device
from farpanel.services.rate_limits import RateLimit, consume_attempt

INVITATION_LIFETIME = timedelta(days=7)
INVITATIONS_PER_ACCOUNT = RateLimit("invitations-per-account", 20, timedelta(days=1))


def create_invitation(context: ServiceContext, user: User, device_id: UUID, email: str) -> InvitationDetails:
    """Inviting an address again renews its invitation and sends the e-mail again."""
    device = get_permitted_device(context.session, user, device_id, Permission.MANAGE, lock=True)
    _require_non_member(context.session, device, email)
    consume_attempt(context, INVITATIONS_PER_ACCOUNT, user.id)
    invitation_id = _upsert_invitation(context, user, device, email)
    _enqueue_invitation_email(context, user, device, email)
    # The entry names no recipient: a name would reveal an account, and an address would outlive one.
    record_history_entry(context, device.id, HistoryEntryType.MEMBER_INVITED, user_id=user.id)
    publish_invitation_changes(context.session, Invitation.id == invitation_id)
    [invitation] = load_pending_invitations(context, Invitation.id == invitation_id)
    context.session.commit()
    return invitation


def _require_non_member(session: Session, device: Device, email: str) -> None:
    statement = select(User.id).join(Membership).where(Membership.device_id == device.id, User.email == email)
    if session.scalar(statement) is not None:
        raise InvalidFieldError("email", FieldErrorCode.DUPLICATE, f"email belongs to a member of device {device.id}")


def _upsert_invitation(context: ServiceContext, user: User, device: Device, email: str) -> UUID:
    values = {"invited_by": user.id, "expires_at": context.get_now() + INVITATION_LIFETIME}
    return context.session.scalars(
        insert(Invitation)
        .values(device_id=device.id, email=email, **values)
        .on_conflict_do_update(index_elements=[Invitation.device_id, Invitation.email], set_=values)
        .returning(Invitation.id)
    ).one()


def _enqueue_invitation_email(context: ServiceContext, user: User, device: Device, email: str) -> None:
    body = (
        f"{user.display_name} invited you to “{device.name}” on Farpanel. "
        "As an operator you can watch it, switch its outputs and get its alarms.\n\n"
        f"1. Open the Farpanel app and sign in or sign up as {email}.\n"
        "2. Confirm your e-mail address if the app asks you to.\n"
        "3. Accept the invitation in your device list.\n\n"
        f"The invitation expires in {INVITATION_LIFETIME.days} days. "
        "If you don’t know the sender, you can ignore this e-mail."
    )
    enqueue_email(context, email, f"You’re invited to “{device.name}” on Farpanel", body)
