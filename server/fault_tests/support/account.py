"""A user and their modules, created through the API as the app does."""

import re
from datetime import UTC, datetime
from uuid import uuid4

from dev.simulator.schemas import ModuleDefinition, ModuleUpdate

PAIRING_CODE = "123456"
NORMAL_TEMPERATURE = 4
TEMPERATURE_THRESHOLD = 8
ALARM_TEMPERATURE = 9


class Account:
    """A verified account with one phone."""

    def __init__(self, harness):
        self.harness = harness
        self.email = f"{uuid4().hex}@example.com"
        self.push_token = uuid4().hex
        self.token = None
        self.call_api("POST", "/auth/request-code", {"email": self.email})
        code = re.search(r"\b\d{6}\b", self.list_emails()[0].body)[0]
        session = self.call_api("POST", "/auth/verify-code", {"email": self.email, "code": code}).json()
        self.token, self.user_id = session["token"], session["user"]["id"]
        self.call_api("POST", "/me/push-tokens", {"token": self.push_token, "platform": "android"})

    def call_api(self, method, path, body=None):
        url = self.harness.cluster.api_url + path
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self.harness.http_client.request(method, url, json=body, headers=headers).raise_for_status()

    def list_emails(self):
        return [email for email in self.harness.cluster.simulator.message_store.emails if email.to == self.email]

    def get_pushed_alarm_ids(self):
        pushes = self.harness.cluster.simulator.message_store.pushes
        return {push.data["alarmId"] for push in pushes if push.token == self.push_token}


class ClaimedModule:
    """A simulated module whose device has one rule, for a temperature above `TEMPERATURE_THRESHOLD`."""

    def __init__(self, account, hold_seconds=0, **controls):
        self.account = account
        self.hold_seconds = hold_seconds
        self.serial = uuid4().hex[:12].upper()
        self._registry = account.harness.cluster.simulator.registry
        self.simulated = self._registry.add_module(ModuleDefinition(serial=self.serial, pairing_code=PAIRING_CODE))
        self.update_controls(report_overrides={"temp": NORMAL_TEMPERATURE}, **controls)
        claim = {"serial": self.serial, "pairingCode": PAIRING_CODE, "name": self.serial}
        device = account.call_api("POST", "/devices", claim).json()
        self.device_id = device["id"]
        self.path = f"/devices/{self.device_id}"
        self.channel_ids = {channel["kind"]: channel["id"] for channel in device["channels"] if channel["index"] == 0}
        rule = {"condition": "above", "threshold": TEMPERATURE_THRESHOLD, "holdSec": hold_seconds}
        account.call_api("POST", f"{self.path}/alarm-rules", {"channelId": self.channel_ids["temp"], **rule})

    def update_controls(self, **controls):
        """The module reports at once, unless its reporting is disabled."""
        with self._registry.lock:
            self.simulated.update_controls(ModuleUpdate(**controls), datetime.now(UTC))

    def report_temperature(self, temperature):
        self.update_controls(report_overrides={"temp": temperature})

    def send_final_report(self, temperature):
        with self._registry.lock:
            self.report_temperature(temperature)
            self.update_controls(reporting_enabled=False)

    def post_command(self, value):
        command = {"id": str(uuid4()), "type": "set", "channelId": self.channel_ids["relay"], "value": value}
        return self.account.call_api("POST", f"{self.path}/commands", command).json()

    def list_accepted_reports(self):
        """Return `(measured_at, report)` pairs, oldest first."""
        return sorted(self.account.harness.webhook.accepted_reports_by_serial[self.serial].copy().items())
