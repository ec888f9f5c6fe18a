import pytest
from sqlalchemy import event

from farpanel.gateways.relay_server import ModuleOfflineError, NotDeliveredError, UnknownOutcomeError
from tests.support.commands import get_outcome, list_sent_commands, post_relay_command


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        (ModuleOfflineError("409"), ("failed", "deviceOffline")),
        (NotDeliveredError("connection refused"), ("failed", "relayServerUnavailable")),
        (UnknownOutcomeError("502"), ("pending", None)),
    ],
)
def test_relay_server_error_decides_the_status(owner, online_device, gateways, error, expected_outcome):
    gateways.relay_server.error = error

    command = post_relay_command(owner, online_device).json

    assert (command["status"], command["error"]) == get_outcome(owner, command) == expected_outcome


@pytest.mark.parametrize("error", [NotDeliveredError("connection refused"), UnknownOutcomeError("502")])
def test_command_is_not_sent_again_after_an_error(owner, online_device, gateways, scheduler, error):
    gateways.relay_server.error = error
    post_relay_command(owner, online_device)
    gateways.relay_server.error = None

    scheduler.advance_clock(seconds=5)

    assert len(list_sent_commands(gateways)) == 1


def test_command_is_not_sent_again_after_a_crash_during_the_call(owner, online_device, gateways, scheduler):
    gateways.relay_server.error = RuntimeError("crash")
    with pytest.raises(RuntimeError, match="crash"):
        post_relay_command(owner, online_device)

    scheduler.advance_clock(seconds=5)

    assert len(list_sent_commands(gateways)) == 1
    assert get_outcome(owner, {"id": list_sent_commands(gateways)[0].id}) == ("pending", None)


def test_command_with_a_lost_reply_is_done_on_its_ack(owner, online_device, gateways, webhook):
    gateways.relay_server.error = UnknownOutcomeError("read timeout")
    command = post_relay_command(owner, online_device).json

    webhook.post_ack(online_device, command["id"])

    assert get_outcome(owner, command) == ("done", None)


def test_ack_can_arrive_before_the_relay_server_replies(owner, online_device, gateways, webhook):
    gateways.relay_server.send_command = lambda _serial, command: webhook.post_ack(online_device, str(command.id))

    command = post_relay_command(owner, online_device).json

    assert get_outcome(owner, command) == ("done", None)


def test_command_is_not_sent_if_its_commit_outlasts_the_deadline(owner, online_device, context_factory, clock):
    event.listen(context_factory.engine, "commit", lambda _connection: clock.advance(seconds=10))

    command = post_relay_command(owner, online_device).json

    assert list_sent_commands(context_factory.gateways) == []
    assert get_outcome(owner, command) == ("timeout", None)
