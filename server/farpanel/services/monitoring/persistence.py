"""Loads monitors and writes their changes, with a number of statements that does not depend on the device count."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import flag_modified

from farpanel.domain.enums import ChannelKind
from farpanel.models import Alarm, AlarmRule, Channel, Device
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import publish_device_state
from farpanel.services.monitoring.alarm_recorder import AlarmRecorder
from farpanel.services.monitoring.channel_monitor import ChannelMonitor
from farpanel.services.monitoring.connection_monitor import ConnectionMonitor
from farpanel.services.monitoring.device_monitor import DeviceMonitor
from farpanel.services.notifications.outbox import enqueue_alarm_notifications

_STATE_COLUMNS_BY_MODEL: dict[type, tuple[str, ...]] = {
    Alarm: ("peak_value", "next_repeat_at", "cleared_at", "clear_reason", "cleared_by"),
    AlarmRule: ("hold_ends_at", "hold_due_at", "hold_peak_value"),
    Channel: ("ir_on", "ir_on_ends_at", "ir_on_due_at", "fault_ends_at", "fault_due_at"),
    Device: ("online", "last_seen", "report_values", "outage_started_at", "steady_ranges", "steady_until"),
}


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
    _flush_changed_rows(context.session)
    if recorder.raised_alarms:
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
    statement = (
        select(Channel, AlarmRule)
        .outerjoin(AlarmRule, and_(AlarmRule.channel_id == Channel.id, AlarmRule.enabled))
        .where(Channel.device_id.in_(device_ids), Channel.deleted_at.is_(None))
        .where(or_(Channel.kind == ChannelKind.IR, AlarmRule.id.is_not(None)))
        .execution_options(populate_existing=True)
    )
    rules_by_channel: dict[Channel, list[AlarmRule]] = {}
    for channel, rule in session.execute(statement):
        rules = rules_by_channel.setdefault(channel, [])
        if rule is not None:
            rules.append(rule)
    return rules_by_channel


def _flush_changed_rows(session: Session) -> None:
    # SQLAlchemy batches only those updates that set the same columns.
    for row in filter(session.is_modified, session.dirty):
        for column_name in _STATE_COLUMNS_BY_MODEL.get(type(row), ()):
            flag_modified(row, column_name)
    session.flush()
