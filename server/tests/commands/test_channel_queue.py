from functools import partial
from uuid import UUID

import pytest

from farpanel.services.commands.waiting import lease_due_commands, send_waiting_command
from tests.support.commands import get_outcome, list_sent_commands, post_analog_command, post_relay_command
from tests.support.concurrency import run_concurrently


@pytest.fixture
def next_command(owner, online_device, command, webhook):
    """An unsent command that turns the first relay off, and whose predecessor has just finished."""
    waiting_command = post_relay_command(owner, online_device, value=0).json
    webhook.post_ack(online_device, command["id"])
    return waiting_command


def lease_commands(context_factory):
    with context_factory.open_context() as context:
        return lease_due_commands(context)


def run_send_job(context_factory, command):
    with context_factory.open_context() as context:
        send_waiting_command(context, UUID(command["id"]))


def list_sent_states(gateways):
    return [command.on for command in list_sent_commands(gateways)]


@pytest.mark.usefixtures("command")
def test_command_waits_while_its_predecessor_is_pending(owner, online_device, gateways, scheduler):
    waiting_command = post_relay_command(owner, online_device, value=0).json

    scheduler.advance_clock(seconds=9)

    assert get_outcome(owner, waiting_command) == ("pending", None)
    assert list_sent_states(gateways) == [True]


@pytest.mark.usefixtures("command")
def test_command_on_another_channel_does_not_wait(owner, online_device, gateways):
    post_relay_command(owner, online_device, index=1)

    assert [command.index for command in list_sent_commands(gateways)] == [0, 1]


def test_commands_are_sent_in_arrival_order_despite_clock_skew(
    owner, online_device, gateways, webhook, scheduler, clock
):
    command_ids = []
    for percent in (70, 10, 100, 0, 30):
        command_ids.append(post_analog_command(owner, online_device, percent).json["id"])
        clock.advance(milliseconds=-1)

    for command_id in command_ids:
        webhook.post_ack(online_device, command_id)
        scheduler.advance_clock(seconds=1)

    assert [command.raw_value for command in list_sent_commands(gateways)] == [2867, 410, 4095, 0, 1229]


@pytest.mark.usefixtures("next_command")
def test_new_command_does_not_overtake_a_waiting_one(owner, online_device, gateways, scheduler):
    post_relay_command(owner, online_device, value=1)

    scheduler.run_due_work()

    assert list_sent_states(gateways) == [True, False]


@pytest.mark.usefixtures("command")
def test_waiting_command_is_sent_when_its_predecessor_times_out(owner, online_device, gateways, scheduler):
    scheduler.advance_clock(seconds=5)
    post_relay_command(owner, online_device, value=0)

    scheduler.advance_clock(seconds=5)

    assert list_sent_states(gateways) == [True, False]


def test_command_that_expires_while_waiting_is_never_sent(owner, next_command, gateways, scheduler):
    scheduler.advance_clock(seconds=10)

    assert get_outcome(owner, next_command) == ("timeout", None)
    assert list_sent_states(gateways) == [True]


def test_job_that_starts_at_the_deadline_sends_nothing(next_command, context_factory, gateways, clock):
    clock.advance(seconds=10)

    run_send_job(context_factory, next_command)

    assert list_sent_states(gateways) == [True]


def test_concurrent_jobs_send_a_command_once(next_command, context_factory, gateways):
    run_concurrently(*[partial(run_send_job, context_factory, next_command)] * 4)

    assert list_sent_states(gateways) == [True, False]


def test_job_of_a_deleted_device_sends_nothing(owner, online_device, next_command, context_factory, gateways):
    owner.delete(f"/devices/{online_device.id}")

    run_send_job(context_factory, next_command)

    assert list_sent_states(gateways) == [True]


def test_leased_command_is_not_leased_again(next_command, context_factory):
    assert [lease_commands(context_factory), lease_commands(context_factory)] == [[UUID(next_command["id"])], []]


@pytest.mark.usefixtures("next_command")
def test_lost_job_is_replaced_when_its_lease_ends(context_factory, gateways, scheduler):
    lease_commands(context_factory)

    scheduler.advance_clock(seconds=2)

    assert list_sent_states(gateways) == [True, False]


def test_waiting_command_fails_if_the_device_went_offline(
    owner, online_device, next_command, webhook, scheduler, clock
):
    clock.advance(seconds=1)
    webhook.post_disconnect(online_device)

    scheduler.run_due_work()

    assert get_outcome(owner, next_command) == ("failed", "deviceOffline")


def test_sixth_pending_command_on_a_channel_is_refused(owner, online_device):
    responses = [post_relay_command(owner, online_device) for _ in range(6)]

    assert [response.status_code for response in responses] == [201] * 5 + [409]
    assert responses[-1].json["code"] == "commandQueueFull"


def test_queue_limit_holds_under_concurrent_requests(owner, online_device, gateways):
    responses = run_concurrently(*[partial(post_relay_command, owner, online_device)] * 8)

    assert sorted(response.status_code for response in responses) == [201] * 5 + [409] * 3
    assert len(list_sent_commands(gateways)) == 1
