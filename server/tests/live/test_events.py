from farpanel.api.live.forwarder import MAX_DEVICE_STATES_PER_PASS
from tests.support.commands import post_relay_command
from tests.support.raised_alarms import raise_alarm
from tests.support.relay_events import build_report


def test_report_sends_the_state_that_the_api_returns(subscribe_user, operator, device, webhook):
    client = subscribe_user(operator)

    webhook.post_report(device, temp=9.2, relay=[True, False, False])

    event = client.wait_for_event("deviceState", deviceId=str(device.id))
    expected = operator.get(f"/devices/{device.id}").json
    assert event["status"]["temperature"] == 9.2
    assert event["status"].items() <= expected.items()
    assert {state["channelId"]: state for state in event["channelStates"]} == {
        channel["id"]: channel["state"] for channel in expected["channels"]
    }


def test_batch_larger_than_one_pass_sends_the_state_of_every_device(subscribe_user, owner, factory, webhook, clock):
    devices = [factory.create_device(owner) for _ in range(MAX_DEVICE_STATES_PER_PASS + 1)]
    client = subscribe_user(owner)

    webhook.post_events(*(build_report(device, clock.now) for device in devices))

    device_ids = {client.wait_for_event("deviceState")["deviceId"] for _ in devices}
    assert device_ids == {str(device.id) for device in devices}


def test_guest_gets_the_state_of_the_test_device(subscribe_user, guest, shared_device, webhook):
    client = subscribe_user(guest)

    webhook.post_report(shared_device)

    assert client.wait_for_event("deviceState")["deviceId"] == str(shared_device.id)


def test_other_member_sees_a_command_become_pending_and_then_done(subscribe_user, owner, operator, device, webhook):
    webhook.post_report(device)
    client = subscribe_user(operator)

    command = post_relay_command(owner, device).json
    client.wait_for_event("command", status="pending")
    webhook.post_ack(device, command["id"])

    assert client.wait_for_event("command", status="done") == owner.get(f"/commands/{command['id']}").json


def test_acknowledgement_invalidates_the_alarms_of_the_device(subscribe_user, owner, operator, device, webhook):
    alarm = raise_alarm(owner, webhook, device)
    client = subscribe_user(operator)

    owner.post(f"/alarms/{alarm['id']}/acknowledge")

    assert client.wait_for_event("invalidate", resource="alarms")["deviceId"] == str(device.id)


def test_profile_change_invalidates_the_account(subscribe_user, owner):
    client = subscribe_user(owner)

    owner.patch("/me", {"displayName": "Day shift"})

    assert client.wait_for_event("invalidate", resource="account")["deviceId"] is None
