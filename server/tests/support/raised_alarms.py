from tests.support.factory import get_channel_id


def raise_alarm(owner, webhook, device, **rule_fields):
    """Add a rule for a temperature above 8 °C, report 9.2 °C, and return the alarm as the API lists it."""
    rule = {"channelId": get_channel_id(device, "temp"), "condition": "above", "threshold": 8} | rule_fields
    owner.post(f"/devices/{device.id}/alarm-rules", rule)
    report_temperature(webhook, device, 9.2)
    return owner.get("/alarms", deviceId=device.id).json["items"][0]


def report_temperature(webhook, device, temperature):
    webhook.clock.advance(milliseconds=1)
    webhook.post_report(device, temp=temperature)
