import pytest

from tests.support.raised_alarms import raise_alarm, report_temperature
from tests.support.records import corrupt_report_values


@pytest.fixture
def advance_clock(clock, webhook, device, scheduler):
    """Move the clock while the device keeps reporting, so that no offline alarm interferes."""

    def advance_with_report(temperature=9.2, **duration):
        scheduler.run_due_work()
        clock.advance(**duration)
        report_temperature(webhook, device, temperature)
        scheduler.run_due_work()

    return advance_with_report


def list_repeat_bodies(gateways):
    return [message.body for message in gateways.push.sent_messages if "Still in alarm" in message.body]


@pytest.mark.usefixtures("alarm")
def test_no_repeat_is_sent_before_the_interval(advance_clock, gateways):
    advance_clock(seconds=599)

    assert list_repeat_bodies(gateways) == []


@pytest.mark.usefixtures("alarm")
def test_push_repeats_at_each_interval_with_the_current_value(advance_clock, gateways):
    advance_clock(minutes=10, temperature=11)
    advance_clock(minutes=10, temperature=12.5)

    assert list_repeat_bodies(gateways) == [
        "Temperature is 11 °C. The upper limit is 8 °C. Still in alarm after 10 min.",
        "Temperature is 12.5 °C. The upper limit is 8 °C. Still in alarm after 20 min.",
    ]


@pytest.mark.usefixtures("alarm")
def test_email_is_not_repeated(advance_clock, gateways):
    advance_clock(minutes=10)

    recipients = [mail.recipient for mail in gateways.mail.sent_mails]
    assert sorted(recipients) == ["operator@example.com", "owner@example.com"]


def test_interval_of_zero_never_repeats(owner, device, factory, webhook, advance_clock, gateways):
    factory.add_push_token(owner)
    raise_alarm(owner, webhook, device, repeatMin=0)

    advance_clock(days=2)

    assert list_repeat_bodies(gateways) == []


def test_acknowledgement_by_one_member_stops_repeats_for_all(owner, alarm, advance_clock, gateways):
    owner.post(f"/alarms/{alarm['id']}/acknowledge")

    advance_clock(minutes=10)

    assert list_repeat_bodies(gateways) == []


@pytest.mark.usefixtures("alarm")
def test_cleared_alarm_does_not_repeat(advance_clock, gateways):
    advance_clock(minutes=10, temperature=4)

    assert list_repeat_bodies(gateways) == []


def test_waiting_repeat_is_dropped_once_the_alarm_is_acknowledged(owner, alarm, advance_clock, gateways):
    gateways.push.is_failing = True
    advance_clock(minutes=10)
    gateways.push.is_failing = False

    owner.post(f"/alarms/{alarm['id']}/acknowledge")
    advance_clock(minutes=1)

    assert list_repeat_bodies(gateways) == []


@pytest.mark.usefixtures("alarm")
def test_waiting_repeat_is_dropped_once_the_alarm_is_cleared(advance_clock, gateways):
    gateways.push.is_failing = True
    advance_clock(minutes=10)
    gateways.push.is_failing = False

    advance_clock(minutes=1, temperature=4)

    assert list_repeat_bodies(gateways) == []


@pytest.mark.usefixtures("alarm")
def test_only_the_newest_repeat_is_sent_after_a_gateway_outage(advance_clock, gateways):
    gateways.push.is_failing = True
    advance_clock(minutes=10)
    advance_clock(minutes=10)
    gateways.push.is_failing = False

    advance_clock(minutes=1)

    [body] = list_repeat_bodies(gateways)
    assert body.endswith("after 20 min.")


@pytest.mark.usefixtures("alarm")
def test_repeat_says_that_the_value_of_an_offline_device_is_old(scheduler, gateways):
    scheduler.advance_clock(minutes=10)

    assert list_repeat_bodies(gateways) == [
        "Temperature was 9.2 °C. The upper limit is 8 °C. The device is now offline. Still in alarm after 10 min."
    ]


@pytest.mark.usefixtures("alarm")
def test_corrupt_device_row_does_not_block_the_repeat_of_another(owner, factory, webhook, advance_clock, gateways):
    corrupt_device = factory.create_device(owner)
    raise_alarm(owner, webhook, corrupt_device, repeatMin=10)
    corrupt_report_values(factory, corrupt_device)

    advance_clock(minutes=10)

    assert len(list_repeat_bodies(gateways)) == 1
