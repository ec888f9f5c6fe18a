from farpanel.api.schemas.devices import (
    DeviceResponse,
    DeviceSettingsResponse,
    DeviceStatusResponse,
    DeviceSummaryResponse,
    WifiConfigResponse,
)
from farpanel.api.serializers.channels import serialize_channel
from farpanel.domain.channels import get_value_index
from farpanel.domain.enums import ChannelKind, Role
from farpanel.services.devices.snapshots import DeviceDetails, DeviceSnapshot

_KIND_ORDER = list(ChannelKind)


def serialize_device_status(snapshot: DeviceSnapshot) -> DeviceStatusResponse:
    device = snapshot.device
    kinds_in_alarm = {source.channel_kind for source in snapshot.active_alarm_sources}
    return DeviceStatusResponse(
        revision=device.revision,
        online=device.online,
        last_seen=device.last_seen,
        last_operator_id=device.last_operator_id,
        last_operator_name=snapshot.last_operator_name,
        last_operated_at=device.last_operated_at,
        temperature=device.report_values[get_value_index(ChannelKind.TEMP, 0)],
        temperature_in_alarm=ChannelKind.TEMP in kinds_in_alarm,
        humidity=device.report_values[get_value_index(ChannelKind.HUM, 0)],
        humidity_in_alarm=ChannelKind.HUM in kinds_in_alarm,
        active_alarm_count=len(snapshot.active_alarm_sources),
    )


def serialize_device_summary(snapshot: DeviceSnapshot, role: Role | None) -> DeviceSummaryResponse:
    settings = DeviceSettingsResponse.model_validate(snapshot.device)
    return DeviceSummaryResponse(**dict(settings), **dict(serialize_device_status(snapshot)), role=role)


def serialize_device(details: DeviceDetails) -> DeviceResponse:
    device = details.snapshot.device
    channels = sorted(device.channels, key=lambda channel: _KIND_ORDER.index(channel.kind))
    return DeviceResponse(
        **dict(serialize_device_summary(details.snapshot, details.role)),
        wifi_config=WifiConfigResponse(
            ssid=device.ssid,
            pending=details.pending_config_command_id is not None,
            pending_command_id=details.pending_config_command_id,
            applied_at=device.connection_applied_at,
        ),
        channels=[serialize_channel(details.snapshot, channel) for channel in channels],
    )
