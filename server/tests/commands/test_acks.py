from datetime import datetime
from uuid import uuid4

from tests.support.commands import get_outcome, post_relay_command


def test_ack_finishes_the_command(owner, online_device, command, webhook, clock):
    clock.advance(seconds=9.999)

    webhook.post_ack(online_device, command["id"])

    body = owner.get(f"/commands/{command['id']}").json
    assert (body["status"], datetime.fromisoformat(body["doneAt"])) == ("done", clock.now)


def test_failed_ack_fails_the_command(owner, online_device, command, webhook):
    webhook.post_ack(online_device, command["id"], "failed", error="Module fault")

    assert get_outcome(owner, command) == ("failed", "deviceError")


def test_second_ack_is_ignored(owner, online_device, command, webhook):
    webhook.post_ack(online_device, command["id"])

    response = webhook.post_ack(online_device, command["id"], "failed", error="Module fault")

    assert response.json["ignoredCount"] == 1
    assert get_outcome(owner, command) == ("done", None)


def test_duplicate_ack_in_one_batch_is_ignored(online_device, command, webhook):
    ack = {"type": "ack", "serial": online_device.serial, "commandId": command["id"], "status": "done"}

    response = webhook.post_events(ack, ack)

    assert (response.json["acceptedCount"], response.json["ignoredCount"]) == (1, 1)


def test_ack_from_another_device_is_ignored(owner, shared_device, command, webhook):
    response = webhook.post_ack(shared_device, command["id"])

    assert response.json["ignoredCount"] == 1
    assert get_outcome(owner, command) == ("pending", None)


def test_ack_of_an_unknown_command_is_ignored(online_device, webhook):
    assert webhook.post_ack(online_device, str(uuid4())).json["ignoredCount"] == 1


def test_ack_of_an_unsent_command_is_ignored(owner, online_device, webhook):
    post_relay_command(owner, online_device)
    waiting_command = post_relay_command(owner, online_device).json

    webhook.post_ack(online_device, waiting_command["id"])

    assert get_outcome(owner, waiting_command) == ("pending", None)


def test_late_ack_leaves_the_timeout_and_is_recorded_once(online_device, command, webhook, scheduler, view):
    scheduler.advance_clock(seconds=11)

    webhook.post_ack(online_device, command["id"])
    webhook.post_ack(online_device, command["id"])

    [entry] = view.list_history("lateAck")
    assert (entry["command"]["id"], entry["command"]["status"]) == (command["id"], "timeout")


def test_ack_at_the_deadline_is_late_even_before_the_scheduler_runs(
    owner, online_device, command, webhook, clock, view
):
    clock.advance(seconds=10)

    webhook.post_ack(online_device, command["id"])

    assert get_outcome(owner, command) == ("timeout", None)
    assert len(view.list_history("lateAck")) == 1


def test_late_failed_ack_keeps_its_error(owner, online_device, command, webhook, scheduler):
    scheduler.advance_clock(seconds=11)

    webhook.post_ack(online_device, command["id"], "failed", error="Module fault")

    assert get_outcome(owner, command) == ("timeout", "deviceError")
