from tests.support.api_client import ApiClient
from tests.support.settings import WEBHOOK_SECRET

DEFAULT_REPORT_VALUES = {
    "relay": [False, False, False],
    "dac": [0, 0],
    "voltIn": [False, False],
    "adc": [0, 0],
    "ct": [0, 0],
    "temp": 4.0,
    "hum": 50.0,
}


def build_report(device, measured_at, **values):
    report = {"type": "report", "serial": device.serial, "measuredAt": measured_at.isoformat()}
    return report | DEFAULT_REPORT_VALUES | values


class WebhookClient:
    """Posts events as the relay server does."""

    def __init__(self, app, clock):
        self.client = ApiClient(app, WEBHOOK_SECRET)
        self.clock = clock

    def post_events(self, *events):
        return self.client.post("/relay-server/events", {"events": events})

    def post_report(self, device, measured_at=None, **values):
        """A second report at the same clock time is ignored as a duplicate: advance the clock between reports."""
        return self.post_events(build_report(device, measured_at or self.clock.now, **values))

    def post_report_after(self, device, delay_seconds, **values):
        self.clock.advance(seconds=delay_seconds)
        return self.post_report(device, **values)

    def post_ack(self, device, command_id, status="done", **fields):
        return self.post_events(
            {"type": "ack", "serial": device.serial, "commandId": command_id, "status": status} | fields
        )

    def post_disconnect(self, device):
        return self.post_events(
            {"type": "disconnect", "serial": device.serial, "measuredAt": self.clock.now.isoformat()}
        )
