import pytest


@pytest.fixture
def collect_device_ids(webhook, shared_device):
    """Return the device ids of a client's events up to now. A report of the test device marks the end."""

    def collect_client_device_ids(client):
        webhook.post_report(shared_device)
        events = client.collect_events_until("invalidate", resource="history", deviceId=str(shared_device.id))
        return {payload.get("deviceId") for _, payload in events}

    return collect_client_device_ids


def test_non_member_gets_no_event(subscribe_user, owner, non_member, device, webhook, collect_device_ids):
    owner_client, client = subscribe_user(owner), subscribe_user(non_member)

    webhook.post_report(device)

    owner_client.wait_for_event("deviceState")
    assert str(device.id) not in collect_device_ids(client)


def test_removed_member_is_told_to_refetch_everything(subscribe_user, owner, operator, device):
    client = subscribe_user(operator)

    owner.delete(f"/devices/{device.id}/members/{operator.user.id}")

    assert client.wait_for_event("invalidate", resource="all")["deviceId"] is None


def test_removed_member_gets_no_further_event(subscribe_user, owner, operator, device, webhook, collect_device_ids):
    client = subscribe_user(operator)

    owner.delete(f"/devices/{device.id}/members/{operator.user.id}")
    webhook.post_report(device)

    assert str(device.id) not in collect_device_ids(client)


def test_event_named_connect_does_not_change_the_user(
    subscribe_user, operator, guest, device, webhook, collect_device_ids
):
    client = subscribe_user(guest)

    client.socket.emit("connect", (None, {"token": operator.token}))
    webhook.post_report(device)

    assert str(device.id) not in collect_device_ids(client)


def test_claimed_device_reaches_the_open_connection(subscribe_user, owner, gateways):
    client = subscribe_user(owner)
    gateways.relay_server.add_module("A4CF12C00001", "123456")
    device_id = owner.post("/devices", {"serial": "A4CF12C00001", "pairingCode": "123456"}).json["id"]
    client.wait_for_event("invalidate", resource="all")

    owner.patch(f"/devices/{device_id}", {"name": "Greenhouse"})

    assert client.wait_for_event("invalidate", resource="device")["deviceId"] == device_id


def test_sign_out_disconnects(subscribe_user, owner):
    client = subscribe_user(owner)

    owner.post("/auth/sign-out")

    assert client.wait_for_event("disconnect") == {"reason": "server disconnect"}


def test_revoked_token_is_refused(connect_client, owner):
    owner.post("/auth/sign-out")

    assert connect_client({"token": owner.token}).wait_for_event("connect_error") == {"message": "unauthorized"}
