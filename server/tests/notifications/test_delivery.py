import pytest
from sqlalchemy import select

from farpanel.gateways.mail import MailError
from farpanel.models import Notification
from farpanel.services.notifications.delivery import lease_due_pushes, send_pushes
from farpanel.services.notifications.leases import start_attempt

pytestmark = pytest.mark.usefixtures("alarm")


def count_attempts(gateways):
    """Count the attempts at the first push, whatever repeats and offline alarms follow it."""
    message_ids = [message.id for message in gateways.push.attempted_messages]
    return message_ids.count(message_ids[0])


def test_failed_push_is_retried_with_growing_delays(scheduler, gateways):
    gateways.push.is_failing = True
    attempt_counts = []

    for _ in range(8):
        scheduler.advance_clock(seconds=2)
        attempt_counts.append(count_attempts(gateways))

    assert attempt_counts == [1, 2, 2, 3, 3, 3, 3, 4]


@pytest.mark.parametrize(("outage_hours", "expected_attempt_count"), [(23, 3), (24, 2)])
def test_push_is_retried_for_24_hours(scheduler, gateways, outage_hours, expected_attempt_count):
    gateways.push.is_failing = True
    scheduler.run_due_work()
    scheduler.advance_clock(hours=outage_hours)

    scheduler.advance_clock(minutes=1)

    assert count_attempts(gateways) == expected_attempt_count


def test_failed_email_is_retried_without_repeating_the_push(scheduler, gateways):
    gateways.mail.error = MailError("connection refused")
    scheduler.run_due_work()
    gateways.mail.error = None

    scheduler.advance_clock(seconds=2)

    assert (len(gateways.mail.sent_mails), len(gateways.push.sent_messages)) == (2, 1)


def test_invalid_token_is_deleted(owner, device, scheduler, gateways):
    gateways.push.invalid_tokens.add("operator-phone")

    scheduler.run_due_work()

    members = owner.get(f"/devices/{device.id}/members").json["items"]
    assert [member["reachableByPush"] for member in members] == [False, False]


def test_failure_log_holds_no_push_token(scheduler, gateways, caplog):
    gateways.push.is_failing = True

    scheduler.run_due_work()

    assert "Delivery failed" in caplog.text
    assert "operator-phone" not in caplog.text


def test_push_whose_job_was_lost_is_sent_when_its_lease_ends(context_factory, scheduler, gateways):
    with context_factory.open_context() as context:
        lease_due_pushes(context)

    scheduler.advance_clock(seconds=9)
    count_during_lease = len(gateways.push.sent_messages)
    scheduler.advance_clock(seconds=1)

    assert (count_during_lease, len(gateways.push.sent_messages)) == (0, 1)


def test_push_whose_worker_died_during_the_attempt_is_sent_again(context_factory, scheduler, gateways):
    with context_factory.open_context() as context:
        start_attempt(context, *lease_due_pushes(context))

    scheduler.advance_clock(seconds=30)

    assert len(gateways.push.sent_messages) == 1


def test_job_that_arrives_twice_sends_once(context_factory, gateways):
    with context_factory.open_context() as context:
        [lease_id] = lease_due_pushes(context)
        send_pushes(context, lease_id)
        send_pushes(context, lease_id)

    assert len(gateways.push.sent_messages) == 1


def test_sent_notifications_are_purged_after_7_days(context_factory, scheduler, clock):
    scheduler.run_due_work()

    scheduler.advance_clock(days=7, seconds=1)

    with context_factory.open_context() as context:
        assert context.session.scalars(select(Notification).where(Notification.created_at < clock.now)).all() == []
