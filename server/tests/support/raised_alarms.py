from tests.support.device_view import DeviceView


def raise_alarm(owner, webhook, device, **rule_fields):
    """Add a rule for a temperature above 8 °C, report 9.2 °C, and return the alarm as the API lists it."""
    DeviceView(owner, device).create_rule(**rule_fields)
    report_temperature(webhook, device, 9.2)
    return owner.get("/alarms", deviceId=device.id).json["items"][0]


def report_temperature(webhook, device, temperature):
    webhook.clock.advance(milliseconds=1)
    webhook.post_report(device, temp=temperature)
