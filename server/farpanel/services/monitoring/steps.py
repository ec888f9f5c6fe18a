"""Scheduler steps for the timers that expire without a report."""

from collections.abc import Callable, Sequence
from uuid import UUID

from sqlalchemy import Select, exists, select

from farpanel.domain.alarms import OFFLINE_ALARM_DELAY
from farpanel.domain.enums import AlarmKind
from farpanel.domain.reports import CONTACT_TIMEOUT
from farpanel.models import Alarm, AlarmRule, Channel, Device
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import update_due_devices
from farpanel.services.monitoring.device_monitor import DeviceMonitor
from farpanel.services.monitoring.persistence import monitor_devices


def turn_on_due_ir_entries(context: ServiceContext) -> None:
    statement = select(Channel.device_id).where(Channel.ir_on_due_at <= context.get_now(), Channel.deleted_at.is_(None))
    _update_due_monitors(context, statement, DeviceMonitor.turn_on_due_ir_entries)


def raise_due_rule_alarms(context: ServiceContext) -> None:
    statement = select(AlarmRule.device_id).where(AlarmRule.hold_due_at <= context.get_now())
    _update_due_monitors(context, statement, DeviceMonitor.raise_due_alarms)


def raise_due_sensor_faults(context: ServiceContext) -> None:
    statement = select(Channel.device_id).where(Channel.fault_due_at <= context.get_now())
    _update_due_monitors(context, statement, DeviceMonitor.raise_due_alarms)


def mark_timed_out_devices_offline(context: ServiceContext) -> None:
    # This scans the table, because an index on `last_seen` would prevent the heap-only updates of ingest.
    statement = select(Device.id).where(Device.online, Device.last_seen <= context.get_now() - CONTACT_TIMEOUT)
    _update_due_monitors(context, statement, lambda monitor: monitor.connection.check_contact_timeout())


def raise_due_offline_alarms(context: ServiceContext) -> None:
    has_offline_alarm = exists().where(
        Alarm.device_id == Device.id, Alarm.kind == AlarmKind.DEVICE_OFFLINE, Alarm.cleared_at.is_(None)
    )
    statement = select(Device.id).where(
        ~Device.online, Device.last_seen <= context.get_now() - OFFLINE_ALARM_DELAY, ~has_offline_alarm
    )
    _update_due_monitors(context, statement, lambda monitor: monitor.connection.raise_due_offline_alarm())


def _update_due_monitors(
    context: ServiceContext, device_id_statement: Select[UUID], update_monitor: Callable[[DeviceMonitor], None]
) -> None:
    def update_devices(devices: Sequence[Device]) -> None:
        with monitor_devices(context, devices) as monitors:
            for monitor in monitors:
                update_monitor(monitor)

    update_due_devices(context, device_id_statement, update_devices)
