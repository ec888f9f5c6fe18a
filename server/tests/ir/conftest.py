import pytest

from tests.support.channels import IR_PAYLOADS
from tests.support.commands import list_sent_commands

RUNNING_CURRENT_AMPERES = 0.5
SLOT_BY_PAYLOAD = {payload: slot for slot, payload in IR_PAYLOADS.items()}


class FakeAppliance:
    """An IR appliance on the first CT, with the module that reports its current and acknowledges transmissions."""

    def __init__(self, device, webhook, gateways, scheduler, clock):
        self.device = device
        self.webhook = webhook
        self.gateways = gateways
        self.scheduler = scheduler
        self.clock = clock
        self.is_on = False
        self.is_receiver_blocked = False
        self.acked_count = 0

    def list_transmitted_slots(self):
        return [SLOT_BY_PAYLOAD[command.payload] for command in list_sent_commands(self.gateways)]

    def set_power(self, is_on):
        self.is_on = is_on
        self.clock.advance(milliseconds=1)
        self.webhook.post_report(self.device, ct=[RUNNING_CURRENT_AMPERES if is_on else 0, 0])

    def process_transmissions(self):
        for command in list_sent_commands(self.gateways)[self.acked_count :]:
            if not self.is_receiver_blocked:
                self.set_power({"on": True, "off": False, "toggle": not self.is_on}[SLOT_BY_PAYLOAD[command.payload]])
            self.webhook.post_ack(self.device, str(command.id))
            self.acked_count += 1

    def simulate_time(self, seconds):
        for _ in range(seconds):
            self.process_transmissions()
            self.scheduler.advance_clock(seconds=1)


@pytest.fixture
def appliance(online_device, webhook, gateways, scheduler, clock):
    return FakeAppliance(online_device, webhook, gateways, scheduler, clock)
