from dataclasses import dataclass

from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Channel, Device, User
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import publish_device_settings
from farpanel.services.devices.snapshots import DeviceSnapshot, load_device_snapshots
from farpanel.services.history.recording import record_history_entry


@dataclass(frozen=True)
class ChannelDetails:
    snapshot: DeviceSnapshot
    channel: Channel


def record_channel_change(
    context: ServiceContext,
    user: User,
    device: Device,
    channel: Channel,
    entry_type: HistoryEntryType,
    details: HistoryDetails | None = None,
) -> None:
    record_history_entry(context, device.id, entry_type, user_id=user.id, channel_id=channel.id, details=details)
    publish_device_settings(context.session, device)


def commit_channel(context: ServiceContext, channel: Channel) -> ChannelDetails:
    # The snapshot is read before the commit, while the lock still keeps the device from being deleted.
    [snapshot] = load_device_snapshots(context.session, [channel.device_id])
    context.session.commit()
    return ChannelDetails(snapshot, channel)
