from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import null, select, union_all
from sqlalchemy.orm import Session

from farpanel.domain.enums import NotificationMedium, PushPlatform
from farpanel.models import Membership, PushToken, User

_ADDRESSES = union_all(
    select(PushToken.token.label("address"), PushToken.platform, PushToken.user_id),
    select(User.email, null(), User.id).where(User.email_verified),
).subquery()

_MEMBER_ADDRESSES = (
    select(Membership.device_id, _ADDRESSES)
    .join(_ADDRESSES, _ADDRESSES.c.user_id == Membership.user_id)
    .join(User, User.id == Membership.user_id)
    .where(_ADDRESSES.c.platform.is_not(None) | User.alarm_emails_enabled)
)


class Recipient(NamedTuple):
    """`address` is a push token if `platform` is set, and an e-mail address otherwise."""

    address: str
    platform: PushPlatform | None = None
    user_id: UUID | None = None

    @property
    def medium(self) -> NotificationMedium:
        return NotificationMedium.EMAIL if self.platform is None else NotificationMedium.PUSH


def load_user_recipients(session: Session, user_ids: Iterable[UUID]) -> list[Recipient]:
    """Return the push tokens and the verified e-mail addresses of the users."""
    rows = session.execute(select(_ADDRESSES).where(_ADDRESSES.c.user_id.in_(user_ids)))
    return [Recipient(row.address, row.platform, row.user_id) for row in rows]


def load_alarm_recipients(session: Session, device_ids: Iterable[UUID]) -> dict[UUID, list[Recipient]]:
    """Return the recipients by device id. The test device has no members, and so no entry."""
    recipients: dict[UUID, list[Recipient]] = defaultdict(list)
    for row in session.execute(_MEMBER_ADDRESSES.where(Membership.device_id.in_(device_ids))):
        recipients[row.device_id].append(Recipient(row.address, row.platform, row.user_id))
    return dict(recipients)
