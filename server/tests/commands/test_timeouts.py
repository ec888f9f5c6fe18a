import pytest

from tests.support.commands import get_outcome, list_sent_commands, post_relay_command


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(9.999, "pending"), (10, "timeout")])
def test_unacknowledged_command_times_out_after_10_seconds(
    owner, online_device, scheduler, elapsed_seconds, expected_status, view
):
    post_relay_command(owner, online_device)

    scheduler.advance_clock(seconds=elapsed_seconds)

    [entry] = view.list_history("command")
    assert entry["command"]["status"] == expected_status


def test_finished_command_does_not_time_out(owner, online_device, command, webhook, scheduler):
    webhook.post_ack(online_device, command["id"])

    scheduler.advance_clock(seconds=10)

    assert get_outcome(owner, command) == ("done", None)


def test_command_fetched_at_its_deadline_is_timed_out_without_the_scheduler(owner, command, clock):
    clock.advance(seconds=10)

    assert get_outcome(owner, command) == ("timeout", None)


def test_overdue_command_does_not_block_its_channel(owner, online_device, gateways, clock):
    post_relay_command(owner, online_device, value=1)
    clock.advance(seconds=10)

    post_relay_command(owner, online_device, value=0)

    assert [command.on for command in list_sent_commands(gateways)] == [True, False]
