"""Client of the module maker's relay server."""

from dataclasses import dataclass, field
from datetime import datetime
from http import HTTPStatus
from typing import Literal, Protocol
from uuid import UUID

import httpx
from pydantic import BaseModel, Field, ValidationError

REQUEST_TIMEOUT_SECONDS = 3.0

ConnTypeValue = Literal["ap", "modem"]


class RelayServerError(Exception):
    """Base class of every failure of a relay server call."""


class InvalidPairingError(RelayServerError):
    """The serial is unknown or the pairing code is wrong."""


class NotDeliveredError(RelayServerError):
    """The request certainly had no effect: it was refused, or no connection was made."""


class ModuleOfflineError(NotDeliveredError):
    """The relay server refused a command because the module is offline."""


class UnknownOutcomeError(RelayServerError):
    """The request may have had its effect: the response was lost, unreadable or a 5xx."""


@dataclass(frozen=True)
class ClaimedDevice:
    firmware: str
    conn_type: ConnTypeValue


@dataclass(frozen=True, kw_only=True)
class _BaseCommand:
    id: UUID
    expires_at: datetime


@dataclass(frozen=True, kw_only=True)
class SetCommand(_BaseCommand):
    index: int
    on: bool


@dataclass(frozen=True, kw_only=True)
class SetAnalogCommand(_BaseCommand):
    index: int
    raw_value: int


@dataclass(frozen=True, kw_only=True)
class IrSendCommand(_BaseCommand):
    payload: str


@dataclass(frozen=True, kw_only=True)
class IrLearnCommand(_BaseCommand):
    window_sec: int


@dataclass(frozen=True, kw_only=True)
class AccessPointConfigCommand(_BaseCommand):
    ssid: str
    password: str = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class ModemConfigCommand(_BaseCommand):
    pass


ModuleCommand = (
    SetCommand | SetAnalogCommand | IrSendCommand | IrLearnCommand | AccessPointConfigCommand | ModemConfigCommand
)


class RelayServerGateway(Protocol):
    """Every method can raise `NotDeliveredError` or `UnknownOutcomeError`, and none retries."""

    def claim_device(self, serial: str, pairing_code: str) -> ClaimedDevice:
        """Claim the module, or raise `InvalidPairingError`. Idempotent."""

    def release_device(self, serial: str) -> None:
        """Release the claim on the module. Idempotent."""

    def send_command(self, serial: str, command: ModuleCommand) -> None:
        """Return once `command` is accepted. Its ack arrives through the webhook."""


class _ClaimResponse(BaseModel):
    firmware: str
    conn_type: ConnTypeValue = Field(alias="connType")


class HttpRelayServerGateway:
    def __init__(self, base_url: str, api_key: str, timeout_seconds: float = REQUEST_TIMEOUT_SECONDS) -> None:
        self._client = httpx.Client(
            base_url=base_url,
            headers={"Authorization": f"Bearer {api_key}"},
            timeout=timeout_seconds,
        )

    def claim_device(self, serial: str, pairing_code: str) -> ClaimedDevice:
        body = {"serial": serial, "pairingCode": pairing_code}
        response = self._send_request("POST", "/v1/claims", body)
        if response.status_code == HTTPStatus.NOT_FOUND:
            raise InvalidPairingError(f"Unknown serial {serial} or wrong pairing code")
        _check_status(response)
        try:
            claim = _ClaimResponse.model_validate_json(response.content)
        except ValidationError as error:
            raise UnknownOutcomeError("POST /v1/claims returned a malformed body") from error
        return ClaimedDevice(firmware=claim.firmware, conn_type=claim.conn_type)

    def release_device(self, serial: str) -> None:
        _check_status(self._send_request("DELETE", f"/v1/claims/{serial}"))

    def send_command(self, serial: str, command: ModuleCommand) -> None:
        body = {
            "id": str(command.id),
            "expiresAt": command.expires_at.isoformat(),
            **_serialize_command_fields(command),
        }
        response = self._send_request("POST", f"/v1/devices/{serial}/commands", body)
        if response.status_code == HTTPStatus.CONFLICT:
            raise ModuleOfflineError(f"Module {serial} is offline")
        _check_status(response)

    def _send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        try:
            return self._client.request(method, path, json=body)
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
            raise NotDeliveredError(f"{method} {path} could not connect: {error!r}") from error
        except httpx.RequestError as error:
            raise UnknownOutcomeError(f"{method} {path} got no response: {error!r}") from error


def _check_status(response: httpx.Response) -> None:
    if response.is_success:
        return
    # The response body stays out of the message, because it can echo a Wi-Fi password.
    message = f"{response.request.method} {response.url.path} returned {response.status_code}"
    if response.is_server_error:
        raise UnknownOutcomeError(message)
    raise NotDeliveredError(message)


def _serialize_command_fields(command: ModuleCommand) -> dict[str, object]:
    match command:
        case SetCommand():
            return {"type": "set", "index": command.index, "on": command.on}
        case SetAnalogCommand():
            return {"type": "setAnalog", "index": command.index, "rawValue": command.raw_value}
        case IrSendCommand():
            return {"type": "irSend", "payload": command.payload}
        case IrLearnCommand():
            return {"type": "irLearn", "windowSec": command.window_sec}
        case AccessPointConfigCommand(ssid=ssid, password=password):
            return {"type": "config", "connType": "ap", "ssid": ssid, "password": password}
        case ModemConfigCommand():
            return {"type": "config", "connType": "modem"}
