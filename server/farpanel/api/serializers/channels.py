from farpanel.api.schemas.channels import ChannelResponse, ChannelSettingsResponse, ChannelStateResponse
from farpanel.domain.channels import BINARY_KINDS
from farpanel.domain.scaling import SCALED_KINDS
from farpanel.models import Channel
from farpanel.services.channel_values import ChannelRow, get_channel_value, get_linked_current, get_raw_value
from farpanel.services.devices.snapshots import DeviceSnapshot


def serialize_channel_state(snapshot: DeviceSnapshot, channel: Channel | ChannelRow) -> ChannelStateResponse:
    device = snapshot.device
    value = get_channel_value(device, channel)
    return ChannelStateResponse(
        channel_id=channel.id,
        value=value,
        on=bool(value) if value is not None and channel.kind in BINARY_KINDS else None,
        raw_value=get_raw_value(device, channel) if channel.kind in SCALED_KINDS else None,
        linked_current=get_linked_current(device, channel),
        in_alarm=any(source.channel_id == channel.id for source in snapshot.active_alarm_sources),
        updated_at=device.last_seen,
    )


def serialize_channel(snapshot: DeviceSnapshot, channel: Channel) -> ChannelResponse:
    settings = ChannelSettingsResponse.model_validate(channel)
    return ChannelResponse(**dict(settings), state=serialize_channel_state(snapshot, channel))
