import pytest

from farpanel.domain.enums import PushPlatform
from farpanel.models import PushToken
from farpanel.services.notifications.delivery import lease_due_emails
from farpanel.services.notifications.outbox import enqueue_email, enqueue_notice, enqueue_pushes
from tests.support.accounts import register_push_token

DELETED_TOKEN = PushToken(token="old-phone", platform=PushPlatform.IOS)


@pytest.fixture
def context(context_factory):
    with context_factory.open_context() as context:
        yield context


def test_notice_goes_by_push_and_email(context, owner, factory, scheduler, gateways):
    factory.add_push_token(owner)
    enqueue_notice(context, [owner.user.id], "Title", "Body")
    context.session.commit()

    scheduler.run_due_work()

    assert [(message.title, message.data) for message in gateways.push.sent_messages] == [("Title", {"type": "notice"})]
    assert [(mail.recipient, mail.subject) for mail in gateways.mail.sent_mails] == [("owner@example.com", "Title")]


def test_notification_of_a_rolled_back_transaction_is_not_sent(context, scheduler, gateways):
    enqueue_email(context, "invitee@example.com", "Subject", "Body")
    context.session.rollback()

    scheduler.run_due_work()

    assert gateways.mail.sent_mails == []


def test_last_push_reaches_a_deleted_token(context, scheduler, gateways):
    enqueue_pushes(context, [DELETED_TOKEN], "Alarms have stopped", "Body", "notice")
    context.session.commit()

    scheduler.run_due_work()

    assert [(message.token, message.platform) for message in gateways.push.sent_messages] == [("old-phone", "ios")]


def test_last_push_is_dropped_once_the_phone_has_signed_in_again(context, owner, clock, scheduler, gateways):
    enqueue_pushes(context, [DELETED_TOKEN], "Alarms have stopped", "Body", "notice")
    context.session.commit()
    clock.advance(seconds=1)
    register_push_token(owner, "old-phone", "ios")

    scheduler.run_due_work()

    assert gateways.push.sent_messages == []


def test_only_the_failed_push_of_a_batch_is_retried(context, scheduler, gateways):
    push_tokens = [PushToken(token=f"phone-{index}", platform=PushPlatform.IOS) for index in range(150)]
    enqueue_pushes(context, push_tokens, "Title", "Body", "notice")
    context.session.commit()
    gateways.push.failing_tokens.add("phone-7")

    scheduler.run_due_work()
    scheduler.advance_clock(seconds=2)

    assert [message.token for message in gateways.push.attempted_messages[150:]] == ["phone-7"]


def test_at_most_32_jobs_wait_for_a_worker(context):
    for index in range(40):
        enqueue_email(context, f"invitee{index}@example.com", "Subject", "Body")

    assert [len(lease_due_emails(context)), len(lease_due_emails(context))] == [32, 0]
