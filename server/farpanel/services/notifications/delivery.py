"""The jobs that send notifications. No transaction is open while a gateway is called."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from farpanel.domain.enums import NotificationMedium, PushPlatform
from farpanel.gateways.mail import MailError
from farpanel.gateways.push import MAX_MESSAGES_PER_REQUEST, PushMessage, PushStatus
from farpanel.models import Notification, PushToken, User
from farpanel.services.accounts.push_tokens import delete_push_tokens
from farpanel.services.context import ServiceContext
from farpanel.services.notifications.leases import lease_due_notifications, mark_failed, mark_sent, start_attempt


def lease_due_pushes(context: ServiceContext) -> list[UUID]:
    return lease_due_notifications(context, NotificationMedium.PUSH, batch_size=MAX_MESSAGES_PER_REQUEST)


def lease_due_emails(context: ServiceContext) -> list[UUID]:
    # Each e-mail can take the whole SMTP timeout, so a larger batch could outlast its lease.
    return lease_due_notifications(context, NotificationMedium.EMAIL, batch_size=1)


def send_pushes(context: ServiceContext, lease_id: UUID) -> None:
    notifications = start_attempt(context, lease_id)
    results = context.gateways.push.send_messages([_create_push_message(item) for item in notifications])
    delivered, undeliverable = [], []
    for notification, result in zip(notifications, results, strict=True):
        if result.status is PushStatus.DELIVERED:
            delivered.append(notification)
        elif result.status is PushStatus.INVALID_TOKEN:
            undeliverable.append(notification)
        else:
            mark_failed(context, notification, result.error)
    mark_sent(context, delivered)
    context.session.commit()
    if undeliverable:
        _delete_invalid_tokens(context, undeliverable)


def send_emails(context: ServiceContext, lease_id: UUID) -> None:
    for notification in start_attempt(context, lease_id):
        try:
            context.gateways.mail.send_mail(notification.recipient, notification.title, notification.body)
        except MailError as error:
            mark_failed(context, notification, str(error))
        else:
            mark_sent(context, [notification])
        context.session.commit()


def _create_push_message(notification: Notification) -> PushMessage:
    return PushMessage(
        id=str(notification.id),
        token=notification.recipient,
        platform="ios" if notification.platform is PushPlatform.IOS else "android",
        title=notification.title,
        body=notification.body,
        data=notification.data,
    )


def _delete_invalid_tokens(context: ServiceContext, notifications: Sequence[Notification]) -> None:
    session = context.session
    is_invalid = PushToken.token.in_([item.recipient for item in notifications])
    for user in session.scalars(select(User).where(User.id.in_(select(PushToken.user_id).where(is_invalid)))):
        delete_push_tokens(session, user, is_invalid)
    session.execute(delete(Notification).where(Notification.id.in_([item.id for item in notifications])))
    session.commit()
