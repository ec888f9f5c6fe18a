"""A valid request for every route, with the status that each kind of caller gets."""

from typing import NamedTuple

from tests.support.accounts import PASSWORD
from tests.support.route_scenario import EXPORT, IR_CODE, PAIRING_CODE, RULE, SET_COMMAND, TIME_RANGE

ANALOG_COMMAND = {"id": "{unused_id}", "channelId": "{dac_channel_id}", "type": "setAnalog", "value": 50}
CONFIG_COMMAND = {"id": "{unused_id}", "type": "config", "connType": "ap", "ssid": "Plant", "password": "wifi-password"}

OK = "2xx"
CALLERS = ("anonymous", "guest", "non-member", "operator", "owner")
EVERYONE = (OK, OK, OK, OK, OK)
ANY_TOKEN = (401, OK, OK, OK, OK)
ACCOUNTS = (401, 403, OK, OK, OK)
MEMBERS = (401, 404, 404, OK, OK)
MEMBER_ACCOUNTS = (401, 403, 404, OK, OK)
OWNER = (401, 404, 404, 403, OK)


class Row(NamedTuple):
    route: str
    # One per caller.
    expected_statuses: tuple
    fields: dict | None = None


ROWS = [
    Row("GET /health", EVERYONE),
    Row("POST /relay-server/events", (401, 401, 401, 401, 401), {"events": []}),
    Row("POST /auth/guest", EVERYONE),
    Row("POST /auth/sign-up", EVERYONE, {"email": "{unused_id}@example.com", "password": PASSWORD, "displayName": "N"}),
    Row("POST /auth/sign-in", EVERYONE, {"email": "{email}", "password": PASSWORD}),
    Row("POST /auth/request-code", EVERYONE, {"email": "{email}"}),
    Row("POST /auth/verify-code", EVERYONE, {"email": "{email}", "code": "{code}"}),
    Row("POST /auth/sign-out", ANY_TOKEN),
    Row("GET /me", ANY_TOKEN),
    Row("PATCH /me", ACCOUNTS, {"displayName": "Night shift"}),
    Row("DELETE /me", (401, 403, OK, OK, 409), {"password": PASSWORD}),
    Row("PUT /me/password", ACCOUNTS, {"password": PASSWORD, "newPassword": "replacement-password"}),
    Row("POST /me/email-confirmation", ACCOUNTS, {"code": "{code}"}),
    Row("GET /me/owned-devices", ACCOUNTS),
    Row("POST /me/push-tokens", ACCOUNTS, {"token": "first-phone", "platform": "ios"}),
    Row("DELETE /me/push-tokens", ACCOUNTS, {"token": "{push_token}"}),
    Row("POST /me/test-notification", ACCOUNTS, {"token": "{push_token}"}),
    Row("GET /me/favorites", ACCOUNTS),
    Row("GET /me/favorites/sparklines", ACCOUNTS),
    Row("PUT /me/favorites/{relay_channel_id}", MEMBER_ACCOUNTS),
    Row("DELETE /me/favorites/{relay_channel_id}", MEMBER_ACCOUNTS),
    Row("GET /devices", ANY_TOKEN),
    Row("POST /devices", ACCOUNTS, {"serial": "{unclaimed_serial}", "pairingCode": PAIRING_CODE}),
    Row("GET /devices/{device_id}", MEMBERS),
    Row("PATCH /devices/{device_id}", OWNER, {"name": "Freezer"}),
    Row("DELETE /devices/{device_id}", OWNER),
    Row("GET /devices/{device_id}/members", OWNER),
    Row("PATCH /devices/{device_id}/members/{member_id}", OWNER, {"role": "owner", "password": PASSWORD}),
    Row("DELETE /devices/{device_id}/members/{member_id}", OWNER),
    Row("GET /devices/{device_id}/invitations", OWNER),
    Row("POST /devices/{device_id}/invitations", OWNER, {"email": "invited@example.com"}),
    Row("GET /invitations", ACCOUNTS),
    # None of the callers is the recipient.
    Row("POST /invitations/{invitation_id}/accept", (401, 403, 404, 404, 404)),
    Row("DELETE /invitations/{invitation_id}", (401, 403, 404, 403, OK)),
    Row("POST /devices/{device_id}/commands", MEMBERS, SET_COMMAND),
    Row("POST /devices/{device_id}/commands", MEMBERS, ANALOG_COMMAND),
    Row("POST /devices/{device_id}/commands", OWNER, CONFIG_COMMAND),
    Row("GET /commands/{command_id}", MEMBERS),
    Row("POST /devices/{device_id}/channels", MEMBERS, {"name": "Fan"}),
    Row("PATCH /channels/{relay_channel_id}", MEMBERS, {"name": "Heater"}),
    Row("PATCH /channels/{adc_channel_id}", MEMBERS, {"unit": "bar", "scaleMin": 0, "scaleMax": 16}),
    Row("PATCH /channels/{ir_channel_id}", MEMBERS, {"linkedCtIndex": 0, "ctThreshold": 0.5}),
    Row("DELETE /channels/{ir_channel_id}", MEMBERS),
    Row("PUT /channels/{ir_channel_id}/ir-codes/{slot}", MEMBERS, IR_CODE),
    Row("DELETE /channels/{ir_channel_id}/ir-codes/{slot}", MEMBERS),
    Row("GET /devices/{device_id}/alarm-rules", MEMBERS),
    Row("POST /devices/{device_id}/alarm-rules", OWNER, RULE),
    Row("PATCH /alarm-rules/{rule_id}", OWNER, {"enabled": False}),
    Row("DELETE /alarm-rules/{rule_id}", OWNER),
    Row("PUT /alarm-rules/{rule_id}/shelving", OWNER, {"durationMin": 30}),
    Row("DELETE /alarm-rules/{rule_id}/shelving", OWNER),
    Row("GET /alarms", ANY_TOKEN),
    Row("GET /alarms", MEMBERS, {"deviceId": "{device_id}"}),
    Row("POST /alarms/{alarm_id}/acknowledge", MEMBERS),
    Row("PUT /alarms/{acknowledged_alarm_id}/note", MEMBERS, {"note": "Closed the door"}),
    Row("GET /devices/{device_id}/history", MEMBERS),
    Row("GET /channels/{temp_channel_id}/readings", MEMBERS, TIME_RANGE),
    Row("GET /sparklines", ANY_TOKEN),
    Row("GET /devices/{device_id}/sparklines", MEMBERS),
    Row("POST /devices/{device_id}/exports", MEMBER_ACCOUNTS, EXPORT),
    Row("GET /exports/{export_id}", MEMBERS),
]

# The test device has no members, so its statuses are those of a guest and of an account.
TEST_DEVICE_CALLERS = ("guest", "non-member")
ANYONE = (OK, OK)
NOBODY = (403, 403)

TEST_DEVICE_ROWS = [
    Row("GET /devices/{device_id}", ANYONE),
    Row("PATCH /devices/{device_id}", NOBODY, {"name": "Freezer"}),
    Row("DELETE /devices/{device_id}", NOBODY),
    Row("GET /devices/{device_id}/members", NOBODY),
    Row("GET /devices/{device_id}/invitations", NOBODY),
    Row("POST /devices/{device_id}/invitations", NOBODY, {"email": "invited@example.com"}),
    Row("POST /devices/{device_id}/commands", ANYONE, SET_COMMAND),
    Row("POST /devices/{device_id}/commands", NOBODY, CONFIG_COMMAND),
    Row("POST /devices/{device_id}/channels", NOBODY, {"name": "Fan"}),
    Row("PATCH /channels/{relay_channel_id}", NOBODY, {"name": "Heater"}),
    Row("PUT /me/favorites/{relay_channel_id}", (403, OK)),
    Row("GET /devices/{device_id}/alarm-rules", ANYONE),
    Row("POST /devices/{device_id}/alarm-rules", NOBODY, RULE),
    Row("GET /alarms", ANYONE, {"deviceId": "{device_id}"}),
    Row("GET /devices/{device_id}/history", ANYONE),
    Row("GET /channels/{temp_channel_id}/readings", ANYONE, TIME_RANGE),
    Row("GET /devices/{device_id}/sparklines", ANYONE),
    Row("POST /devices/{device_id}/exports", NOBODY, EXPORT),
]
