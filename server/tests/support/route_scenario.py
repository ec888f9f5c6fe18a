import re
from datetime import timedelta
from functools import cached_property
from urllib.parse import urlencode
from uuid import uuid4

from tests.support.accounts import post_invitation, register_push_token, request_code
from tests.support.api_client import ApiClient
from tests.support.clock import START_TIME
from tests.support.factory import get_channel_id
from tests.support.openapi import get_operation

IR_CODE = {"payload": "AP8C/Q=="}
PAIRING_CODE = "123456"
RULE = {"channelId": "{temp_channel_id}", "condition": "above", "threshold": 8, "holdSec": 0}
SET_COMMAND = {"id": "{unused_id}", "channelId": "{relay_channel_id}", "type": "set", "value": 1}
TIME_RANGE = {"from": (START_TIME - timedelta(days=1)).isoformat(), "to": START_TIME.isoformat()}
EXPORT = TIME_RANGE | {"kind": "history", "timeZone": "UTC"}


class RouteScenario:
    """Sends one valid request as `caller`. Each `{name}` in its path and fields is the property of that name."""

    slot = "on"

    def __init__(self, caller, owner, device, factory, gateways):
        self.caller = caller
        self.owner = owner
        self.device = device
        self.factory = factory
        self.gateways = gateways
        self.device_id = device.id
        self.relay_channel_id = get_channel_id(device, "relay")
        self.dac_channel_id = get_channel_id(device, "dac")
        self.adc_channel_id = get_channel_id(device, "adc")
        self.temp_channel_id = get_channel_id(device, "temp")
        self.email = (caller.user and caller.user.email) or owner.user.email

    def send_request(self, route, fields=None, literal_fields=None):
        """`literal_fields` override `fields`, and have no placeholders."""
        method, path = self.fill_placeholders(route).split()
        values = self.fill_placeholders(fields or {}) | (literal_fields or {})
        if get_operation(route).has_body:
            return self.caller.request(method, path, values)
        return self.caller.send_request(method, path, query_string=urlencode(values, errors="surrogatepass"))

    def fill_placeholders(self, template):
        if isinstance(template, dict):
            return {name: self.fill_placeholders(value) for name, value in template.items()}
        if isinstance(template, str):
            return re.sub(r"{(\w+)}", lambda match: str(getattr(self, match[1])), template)
        return template

    def create_resource(self, collection, fields):
        return self.owner.post(f"/devices/{self.device_id}/{collection}", self.fill_placeholders(fields)).json["id"]

    @property
    def unused_id(self):
        return uuid4()

    @property
    def code(self):
        return request_code(ApiClient(self.caller.app), self.gateways, self.email)

    @cached_property
    def push_token(self):
        register_push_token(self.caller, "first-phone")
        return "first-phone"

    @property
    def unclaimed_serial(self):
        serial = uuid4().hex[:12].upper()
        self.gateways.relay_server.add_module(serial, PAIRING_CODE)
        return serial

    @cached_property
    def member_id(self):
        member = self.factory.create_account()
        self.factory.add_operator(self.device, member)
        return member.user.id

    @cached_property
    def invitation_id(self):
        return post_invitation(self.owner, self.device, "invited@example.com").json["id"]

    @cached_property
    def ir_channel_id(self):
        return self.create_resource("channels", {"name": "Fan"})

    @cached_property
    def command_id(self):
        return self.create_resource("commands", SET_COMMAND)

    @cached_property
    def export_id(self):
        return self.create_resource("exports", EXPORT)

    @cached_property
    def rule_id(self):
        return self.create_resource("alarm-rules", RULE)

    @cached_property
    def alarm_id(self):
        self.create_resource("alarm-rules", RULE | {"threshold": 0})
        [alarm] = self.owner.get("/alarms", deviceId=self.device_id).json["items"]
        return alarm["id"]

    @cached_property
    def acknowledged_alarm_id(self):
        return self.owner.post(f"/alarms/{self.alarm_id}/acknowledge").json["id"]
