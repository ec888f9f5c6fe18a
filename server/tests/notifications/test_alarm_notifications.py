import pytest

from tests.support.factory import get_channel_id
from tests.support.raised_alarms import raise_alarm, report_temperature


def test_push_names_the_device_channel_value_and_limit(alarm, scheduler, gateways):
    scheduler.run_due_work()

    [message] = gateways.push.sent_messages
    assert message.title == "Cold room: Temperature too high"
    assert message.body == "Temperature is 9.2 °C. The upper limit is 8 °C."
    assert message.data == {"type": "alarm", "deviceId": alarm["deviceId"], "alarmId": alarm["id"]}


def test_push_uses_the_channel_name_and_state_text_of_the_user(owner, device, factory, webhook, scheduler, gateways):
    factory.add_push_token(owner)
    channel_id = get_channel_id(device, "voltIn")
    owner.patch(f"/channels/{channel_id}", {"name": "Door", "onText": "Open"})
    owner.post(f"/devices/{device.id}/alarm-rules", {"channelId": channel_id, "condition": "on"})

    webhook.post_report(device, voltIn=[True, False])
    scheduler.run_due_work()

    assert [message.body for message in gateways.push.sent_messages] == ["Door is Open."]


def test_each_phone_of_each_member_gets_one_push(
    owner, operator, non_member, device, factory, webhook, scheduler, gateways
):
    for client, token in [(owner, "phone"), (owner, "tablet"), (operator, "work-phone"), (non_member, "other")]:
        factory.add_push_token(client, token)
    raise_alarm(owner, webhook, device)

    scheduler.run_due_work()
    scheduler.advance_clock(seconds=60)

    assert sorted(message.token for message in gateways.push.sent_messages) == ["phone", "tablet", "work-phone"]


@pytest.mark.usefixtures("alarm")
def test_each_verified_member_gets_an_email(scheduler, gateways):
    scheduler.run_due_work()

    assert sorted(mail.recipient for mail in gateways.mail.sent_mails) == ["operator@example.com", "owner@example.com"]
    assert "Temperature is 9.2 °C. The upper limit is 8 °C." in gateways.mail.sent_mails[0].body


@pytest.mark.parametrize("disabled_field", ["email_verified", "alarm_emails_enabled"])
def test_unverified_or_opted_out_member_gets_only_the_push(factory, webhook, scheduler, gateways, disabled_field):
    member = factory.create_account(**{disabled_field: False})
    factory.add_push_token(member)
    raise_alarm(member, webhook, factory.create_device(member))

    scheduler.run_due_work()

    assert (len(gateways.push.sent_messages), gateways.mail.sent_mails) == (1, [])


def test_first_notification_is_sent_even_if_the_alarm_has_ended(owner, alarm, device, webhook, scheduler, gateways):
    report_temperature(webhook, device, 4)
    owner.post(f"/alarms/{alarm['id']}/acknowledge")

    scheduler.run_due_work()

    assert len(gateways.push.sent_messages) == 1


def test_alarm_of_the_test_device_notifies_nobody(owner, shared_device, factory, webhook, scheduler, gateways):
    factory.add_push_token(owner)
    webhook.post_report(shared_device)

    scheduler.advance_clock(minutes=6)

    assert len(owner.get("/alarms", deviceId=shared_device.id).json["items"]) == 1
    assert (gateways.push.sent_messages, gateways.mail.sent_mails) == ([], [])
