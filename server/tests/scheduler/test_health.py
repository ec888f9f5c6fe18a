import pytest

from farpanel.gateways.mail import MailError
from farpanel.services.health import record_scheduler_heartbeat
from tests.support.raised_alarms import raise_alarm
from tests.support.responses import get_error


def test_health_fails_before_a_scheduler_has_run(anonymous):
    response = anonymous.get("/health")

    assert get_error(response) == (503, "serviceUnavailable")


def test_health_succeeds_while_a_scheduler_runs(anonymous, scheduler):
    scheduler.run_due_work()
    scheduler.advance_clock(minutes=1)

    response = anonymous.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_health_fails_after_15_seconds_without_a_heartbeat(anonymous, scheduler, clock):
    scheduler.run_due_work()

    clock.advance(seconds=16)

    assert anonymous.get("/health").status_code == 503


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(60, 200), (61, 503)])
def test_health_fails_when_no_worker_takes_a_notification_for_over_60_seconds(
    owner, webhook, device, factory, clock, delay_seconds, expected_status
):
    raise_alarm(owner, webhook, device)

    clock.advance(seconds=delay_seconds)
    with factory.open_context() as context:
        record_scheduler_heartbeat(context)

    assert owner.get("/health").status_code == expected_status


def test_health_succeeds_while_a_notification_is_retried(owner, webhook, device, gateways, scheduler):
    gateways.mail.error = MailError("mailbox is full")
    raise_alarm(owner, webhook, device)

    scheduler.advance_clock(minutes=2)

    assert owner.get("/health").status_code == 200
