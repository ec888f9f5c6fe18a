"""Applies a batch of relay server events in one transaction, with a constant number of statements."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import TypeGuard
from uuid import UUID

from farpanel.domain.reports import DeviceEvent, Report, select_new_events
from farpanel.domain.steady_state import is_report_steady
from farpanel.services.commands.acks import Ack, apply_acks
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import lock_devices
from farpanel.services.devices.serial_locks import wait_for_serial_locks
from farpanel.services.ingest.device_rows import DeviceRow, lock_device_rows, write_steady_reports
from farpanel.services.monitoring.persistence import monitor_devices
from farpanel.services.readings.recording import record_readings

_NewEvents = Sequence[tuple[DeviceRow, list[DeviceEvent]]]


@dataclass
class EventBatch:
    """Each list is in the order of delivery."""

    events_by_serial: defaultdict[str, list[DeviceEvent]] = field(default_factory=lambda: defaultdict(list))
    acks_by_serial: defaultdict[str, list[Ack]] = field(default_factory=lambda: defaultdict(list))


def ingest_batch(context: ServiceContext, batch: EventBatch) -> int:
    """Commit `batch`, and return the number of its events that were not ignored."""
    rows = _lock_claimed_devices(context, batch.events_by_serial.keys() | batch.acks_by_serial.keys())
    new_events = [
        (row, events)
        for row in rows
        if (events := select_new_events(batch.events_by_serial.get(row.serial, ()), row.last_seen))
    ]
    accepted_count = _apply_events(context, new_events)
    _record_readings(context, new_events)
    acks = [(row.id, ack) for row in rows for ack in batch.acks_by_serial.get(row.serial, ())]
    accepted_count += apply_acks(context, acks)
    context.session.commit()
    return accepted_count


def _lock_claimed_devices(context: ServiceContext, serials: set[str]) -> list[DeviceRow]:
    rows = lock_device_rows(context.session, serials)
    if len(rows) == len(serials):
        return rows
    # A module reports as soon as the relay server accepts its claim, which is before the claim commits its device.
    context.session.rollback()
    wait_for_serial_locks(context.session, serials - {row.serial for row in rows})
    return lock_device_rows(context.session, serials)


def _apply_events(context: ServiceContext, new_events: _NewEvents) -> int:
    steady_reports = []
    steady_report_count = 0
    events_to_evaluate = {}
    for row, events in new_events:
        if _are_steady_reports(events, row):
            steady_reports.append((row, events[-1]))
            steady_report_count += len(events)
        else:
            events_to_evaluate[row.id] = events
    write_steady_reports(context.session, steady_reports)
    return steady_report_count + _evaluate_events(context, events_to_evaluate)


def _are_steady_reports(events: list[DeviceEvent], row: DeviceRow) -> TypeGuard[list[Report]]:
    if not row.online or row.steady_ranges is None:
        return False
    for event in events:
        if not isinstance(event, Report) or not is_report_steady(event, row.steady_ranges, row.steady_until):
            return False
    return True


def _evaluate_events(context: ServiceContext, events_by_device_id: dict[UUID, list[DeviceEvent]]) -> int:
    if not events_by_device_id:
        return 0
    accepted_count = 0
    with monitor_devices(context, lock_devices(context.session, list(events_by_device_id))) as monitors:
        for monitor in monitors:
            for event in events_by_device_id[monitor.device.id]:
                accepted_count += monitor.apply_event(event)
    return accepted_count


def _record_readings(context: ServiceContext, new_events: _NewEvents) -> None:
    reports = [
        (row.id, event.measured_at, event.values)
        for row, events in new_events
        for event in events
        if isinstance(event, Report)
    ]
    record_readings(context.session, reports)
