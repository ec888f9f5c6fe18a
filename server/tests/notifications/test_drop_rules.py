import pytest

from tests.support.accounts import register_push_token

pytestmark = pytest.mark.usefixtures("alarm")


def test_removed_member_gets_no_waiting_notification(owner, operator, device, factory, scheduler, gateways):
    factory.create_device(operator, "Greenhouse")
    owner.delete(f"/devices/{device.id}/members/{operator.user.id}")

    scheduler.run_due_work()

    assert [message for message in gateways.push.sent_messages if message.data["type"] == "alarm"] == []
    assert [mail.recipient for mail in gateways.mail.sent_mails if "high" in mail.subject] == ["owner@example.com"]


def test_phone_that_another_account_took_over_gets_no_waiting_push(non_member, scheduler, gateways):
    register_push_token(non_member, "operator-phone")

    scheduler.run_due_work()

    assert gateways.push.attempted_messages == []


def test_phone_that_signed_out_gets_no_waiting_push(operator, scheduler, gateways):
    register_push_token(operator, "operator-phone")
    operator.post("/auth/sign-out")

    scheduler.run_due_work()

    assert gateways.push.attempted_messages == []
