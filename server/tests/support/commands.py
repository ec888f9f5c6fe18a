from uuid import uuid4

from tests.support.factory import get_channel_id


def post_command(client, device, command_type, **fields):
    return client.post(f"/devices/{device.id}/commands", {"id": str(uuid4()), "type": command_type} | fields)


def post_relay_command(client, device, index=0, **fields):
    defaults = {"channelId": get_channel_id(device, "relay", index), "value": 1}
    return post_command(client, device, "set", **(defaults | fields))


def post_analog_command(client, device, percent, index=0):
    return post_command(client, device, "setAnalog", channelId=get_channel_id(device, "dac", index), value=percent)


def get_outcome(client, command):
    """Return the current status of `command`, with its error or skip reason."""
    body = client.get(f"/commands/{command['id']}").json
    return body["status"], body["error"] or body["skipReason"]


def list_sent_commands(gateways):
    return [sent.command for sent in gateways.relay_server.sent_commands]


def press_ir_button(client, entry, button):
    body = {"id": str(uuid4()), "type": "irSend", "channelId": entry["id"], "value": {"off": 0, "on": 1}[button]}
    return client.post(f"/devices/{entry['deviceId']}/commands", body).json
