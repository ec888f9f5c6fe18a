from uuid import UUID

from tests.support.commands import post_command, post_relay_command
from tests.support.published_events import capture_published_events


def test_new_command_is_published_with_the_device_state_and_history(owner, online_device, database_url):
    with capture_published_events(database_url) as events:
        command_id = UUID(post_relay_command(owner, online_device).json["id"])

    assert events == {"command": {command_id}, "deviceState": {online_device.id}, "history": {online_device.id}}


def test_acknowledged_command_is_published(online_device, command, webhook, database_url):
    with capture_published_events(database_url) as events:
        webhook.post_ack(online_device, command["id"])

    assert events == {"command": {UUID(command["id"])}, "history": {online_device.id}}


def test_timed_out_command_is_published(online_device, command, scheduler, database_url):
    with capture_published_events(database_url) as events:
        scheduler.advance_clock(seconds=10)

    assert events == {"command": {UUID(command["id"])}, "history": {online_device.id}}


def test_finished_config_makes_clients_refetch_the_device(owner, online_device, webhook, database_url):
    command = post_command(owner, online_device, "config", connType="modem").json

    with capture_published_events(database_url) as events:
        webhook.post_ack(online_device, command["id"])

    assert events["device"] == {online_device.id}
