from uuid import uuid4

import pytest

from tests.support.channels import IR_PAYLOADS, get_channel, prepare_ir_entry
from tests.support.commands import get_outcome, list_sent_commands, post_command
from tests.support.responses import get_error


@pytest.fixture
def command(operator, online_device, view):
    entry = prepare_ir_entry(view)
    return post_command(operator, online_device, "irLearn", channelId=entry["id"]).json


def test_learn_opens_a_20_second_window(command, gateways):
    [sent_command] = list_sent_commands(gateways)

    assert (str(sent_command.id), sent_command.window_sec) == (command["id"], 20)


def test_captured_code_is_returned_and_not_yet_saved(operator, online_device, command, webhook, view):
    webhook.post_ack(online_device, command["id"], payload=IR_PAYLOADS["on"])

    body = operator.get(f"/commands/{command['id']}").json

    assert (body["status"], body["payload"]) == ("done", IR_PAYLOADS["on"])
    assert get_channel(view, command["channelId"])["irCodes"] == []


@pytest.mark.parametrize("ack_status", ["failed", "done"])
def test_learn_fails_if_its_ack_has_no_code(operator, online_device, command, webhook, ack_status):
    webhook.post_ack(online_device, command["id"], ack_status)

    assert get_outcome(operator, command) == ("failed", "irCodeNotCaptured")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(24.999, "pending"), (25, "timeout")])
def test_learn_times_out_after_25_seconds(operator, command, scheduler, elapsed_seconds, expected_status):
    scheduler.advance_clock(seconds=elapsed_seconds)

    assert get_outcome(operator, command) == (expected_status, None)


@pytest.mark.usefixtures("command")
def test_second_learn_on_the_device_is_refused_while_one_is_pending(owner, online_device, view):
    other_entry = prepare_ir_entry(view)

    response = post_command(owner, online_device, "irLearn", channelId=other_entry["id"])

    assert get_error(response) == (409, "commandInProgress")


def test_learn_is_refused_on_the_test_device(owner, shared_device):
    assert post_command(owner, shared_device, "irLearn", channelId=str(uuid4())).status_code == 403
