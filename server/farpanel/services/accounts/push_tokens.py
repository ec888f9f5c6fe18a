from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farpanel.domain.enums import PushPlatform
from farpanel.models import AuthToken, Membership, PushToken, User
from farpanel.services.accounts.user_locks import lock_account
from farpanel.services.context import ServiceContext
from farpanel.services.errors import ErrorCode, ServiceError
from farpanel.services.live_events import LiveTopic, publish_live_event
from farpanel.services.notifications.outbox import enqueue_pushes
from farpanel.services.permissions import require_account
from farpanel.services.rate_limits import RateLimit, consume_attempt

MAX_PUSH_TOKENS_PER_ACCOUNT = 50
TEST_NOTIFICATIONS_PER_ACCOUNT = RateLimit("test-notifications-per-account", 30, timedelta(hours=1))


def register_push_token(
    context: ServiceContext, auth_token: AuthToken, token: str, platform: PushPlatform, *, notifications_allowed: bool
) -> None:
    """Assign `token` to the caller, also if another account registered it before."""
    session = context.session
    user = lock_account(session, auth_token)
    previous_user_ids = session.scalars(select(PushToken.user_id).filter_by(token=token)).all()
    values = {
        "platform": platform,
        "notifications_allowed": notifications_allowed,
        "user_id": user.id,
        "auth_token_id": auth_token.id,
        "registered_at": context.get_now(),
    }
    statement = insert(PushToken).values(token=token, **values)
    session.execute(statement.on_conflict_do_update(index_elements=[PushToken.token], set_=values))
    _revoke_excess_push_tokens(context, user)
    _publish_member_lists(session, user.id, *previous_user_ids)
    session.commit()


def unregister_push_token(context: ServiceContext, user: User, token: str) -> None:
    require_account(user)
    delete_push_tokens(context.session, user, PushToken.token == token)
    context.session.commit()


def send_test_notification(context: ServiceContext, user: User, token: str) -> None:
    """Send through the outbox, so that the push proves the path that alarms take."""
    require_account(user)
    push_token = context.session.scalar(select(PushToken).filter_by(token=token, user_id=user.id))
    if push_token is None:
        raise ServiceError(ErrorCode.NOT_FOUND, "token is not a push token of this account")
    consume_attempt(context, TEST_NOTIFICATIONS_PER_ACCOUNT, user.id)
    enqueue_pushes(context, [push_token], "Test notification", "Alarms will reach this phone.", "test")
    context.session.commit()


def delete_push_tokens(session: Session, user: User, condition: ColumnElement[bool]) -> Sequence[PushToken]:
    statement = delete(PushToken).where(PushToken.user_id == user.id, condition).returning(PushToken)
    push_tokens = session.scalars(statement).all()
    if push_tokens:
        _publish_member_lists(session, user.id)
    return push_tokens


def revoke_push_tokens(context: ServiceContext, user: User, condition: ColumnElement[bool]) -> None:
    """Delete the push tokens of other phones, and tell each phone that its alarms have stopped."""
    push_tokens = delete_push_tokens(context.session, user, condition)
    body = "This phone no longer gets alarms. Open Farpanel and sign in to get them again."
    enqueue_pushes(context, push_tokens, "Alarms have stopped", body, "notice")


def _revoke_excess_push_tokens(context: ServiceContext, user: User) -> None:
    # Refusing the newest token instead would let the tokens of discarded phones block the phone in use.
    oldest_tokens = (
        select(PushToken.token)
        .filter_by(user_id=user.id)
        .order_by(PushToken.registered_at.desc())
        .offset(MAX_PUSH_TOKENS_PER_ACCOUNT)
    )
    revoke_push_tokens(context, user, PushToken.token.in_(oldest_tokens))


def _publish_member_lists(session: Session, *user_ids: UUID) -> None:
    """A member list marks each member who is not reachable by push."""
    device_ids = session.scalars(select(Membership.device_id).where(Membership.user_id.in_(user_ids)))
    publish_live_event(session, LiveTopic.MEMBERS, *device_ids)
