"""Loads monitors and writes their changes, with a number of statements that does not depend on the device count."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session

from farpanel.domain.enums import ChannelKind
from farpanel.models import AlarmRule, Channel, Device
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import publish_device_state
from farpanel.services.id_arrays import ANY_DEVICE_ID
from farpanel.services.monitoring.alarm_recorder import AlarmRecorder
from farpanel.services.monitoring.channel_monitor import ChannelMonitor
from farpanel.services.monitoring.connection_monitor import ConnectionMonitor
from farpanel.services.monitoring.device_monitor import DeviceMonitor
from farpanel.services.monitoring.state_updates import flush_monitor_changes
from farpanel.services.notifications.outbox import enqueue_alarm_notifications

_MONITORED_CHANNELS = (
    select(Channel, AlarmRule)
    .outerjoin(
        AlarmRule, and_(AlarmRule.channel_id == Channel.id, AlarmRule.device_id == ANY_DEVICE_ID, AlarmRule.enabled)
    )
    .where(Channel.device_id == ANY_DEVICE_ID, Channel.deleted_at.is_(None))
    .where(or_(Channel.kind == ChannelKind.IR, AlarmRule.id.is_not(None)))
    .execution_options(populate_existing=True)
)


@contextmanager
def monitor_devices(context: ServiceContext, devices: Sequence[Device]) -> Iterator[list[DeviceMonitor]]:
    """Yield a monitor for each locked device, then write their changes to the caller's transaction.

    Every change to a rule, a scale or a CT link must be followed by this, because it derives the steady state.
    """
    recorder = AlarmRecorder(context, [device.id for device in devices])
    monitors = _load_monitors(context, recorder, devices)
    yield monitors
    for monitor in monitors:
        monitor.store_steady_state()
        publish_device_state(context.session, monitor.device)
    flush_monitor_changes(context.session)
    enqueue_alarm_notifications(context, recorder.raised_alarms)


def _load_monitors(context: ServiceContext, recorder: AlarmRecorder, devices: Sequence[Device]) -> list[DeviceMonitor]:
    devices_by_id = {device.id: device for device in devices}
    channel_monitors = defaultdict(list)
    for channel, rules in _load_monitored_channels(context.session, list(devices_by_id)).items():
        device = devices_by_id[channel.device_id]
        channel_monitors[device].append(ChannelMonitor(recorder, device, channel, rules))
    now = context.get_now()
    return [
        DeviceMonitor(device, ConnectionMonitor(context, recorder, device), channel_monitors[device], now)
        for device in devices
    ]


def _load_monitored_channels(session: Session, device_ids: list[UUID]) -> dict[Channel, list[AlarmRule]]:
    """Return the IR entries and the channels that have enabled rules, each with those rules."""
    rules_by_channel: dict[Channel, list[AlarmRule]] = {}
    for channel, rule in session.execute(_MONITORED_CHANNELS, {"device_ids": device_ids}):
        rules = rules_by_channel.setdefault(channel, [])
        if rule is not None:
            rules.append(rule)
    return rules_by_channel
