from datetime import datetime
from uuid import UUID

from farpanel.api.schemas.base import ListSchema, RequestSchema, ResponseSchema
from farpanel.api.schemas.channels import ChannelResponse
from farpanel.api.schemas.fields import Name, Serial, SixDigitCode
from farpanel.domain.enums import ConnectionType, Role


class DeviceStatusResponse(ResponseSchema):
    """The fields of a device that live events update."""

    revision: int
    """Increases with every change. Of two responses or events, the one with the higher revision is newer."""
    online: bool
    last_seen: datetime | None
    """Null if the device has never reported."""
    last_operator_id: UUID | None
    last_operator_name: str | None
    last_operated_at: datetime | None
    temperature: float | None
    temperature_in_alarm: bool
    humidity: float | None
    humidity_in_alarm: bool
    active_alarm_count: int


class DeviceSettingsResponse(ResponseSchema):
    id: UUID
    serial: str
    name: str
    owner_id: UUID | None
    is_shared: bool
    conn_type: ConnectionType
    firmware: str


class DeviceSummaryResponse(DeviceStatusResponse, DeviceSettingsResponse):
    role: Role | None
    """The caller's role. Null on the test device."""


class DeviceListResponse(ListSchema[DeviceSummaryResponse]):
    pass


class WifiConfigResponse(ResponseSchema):
    ssid: str | None
    pending: bool
    pending_command_id: UUID | None
    applied_at: datetime | None


class DeviceResponse(DeviceSummaryResponse):
    wifi_config: WifiConfigResponse
    channels: list[ChannelResponse]


class ClaimDeviceRequest(RequestSchema):
    serial: Serial
    pairing_code: SixDigitCode
    name: Name | None = None


class UpdateDeviceRequest(RequestSchema):
    name: Name
