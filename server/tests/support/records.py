"""Arranges readings, History entries and alarms at chosen times."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import func, select, update

from farpanel.domain.channels import FIXED_CHANNELS
from farpanel.models import Alarm, Channel, Command, Device, HistoryEntry
from farpanel.models.reading import get_column_prefix
from farpanel.services.readings.recording import record_readings
from tests.support.clock import START_TIME
from tests.support.factory import get_channel_id


def offset_time(**duration):
    """Return the clock's start time plus the keyword arguments of `timedelta`."""
    return START_TIME + timedelta(**duration)


def save_reports(factory, device, reports):
    """Record (time, values) pairs as one batch. Values are keyed by column prefix, and the rest are unreadable."""
    prefixes = [get_column_prefix(channel.kind, channel.channel_index) for channel in FIXED_CHANNELS]
    with factory.open_context() as context:
        record_readings(
            context.session, [(device.id, time, list(map(values.get, prefixes))) for time, values in reports]
        )
        context.session.commit()


def save_report(factory, device, measured_at=START_TIME, **values):
    save_reports(factory, device, [(measured_at, values)])


def update_channel(factory, device, kind, **fields):
    with factory.open_context() as context:
        context.session.execute(update(Channel).filter_by(id=get_channel_id(device, kind)).values(fields))
        context.session.commit()


def corrupt_report_values(factory, device):
    """Make every read of a channel value of `device` raise an exception."""
    with factory.open_context() as context:
        context.session.execute(update(Device).filter_by(id=device.id).values(report_values=[]))
        context.session.commit()


def count_rows(factory, model):
    with factory.open_context() as context:
        return context.session.scalar(select(func.count()).select_from(model))


def build_entry(device, entry_type="deviceOffline", created_at=START_TIME, **fields):
    return HistoryEntry(device_id=device.id, type=entry_type, created_at=created_at, **fields)


def build_command_rows(device, client, kind="relay", **fields):
    """Return a command and its History entry."""
    references = {"user_id": client.user.id, "channel_id": get_channel_id(device, kind) if kind else None}
    defaults = {
        "type": "set",
        "value": 1,
        "status": "done",
        "created_at": START_TIME,
        "expires_at": offset_time(seconds=10),
    }
    command = Command(id=uuid4(), device_id=device.id, **references, **(defaults | fields))
    return command, build_entry(device, "command", command_id=command.id, **references)


def build_alarm(device, **fields):
    defaults = {
        "kind": "rule",
        "channel_id": get_channel_id(device, "temp"),
        "condition": "above",
        "threshold": -18,
        "peak_value": -12.5,
        "unit": "°C",
        "started_at": START_TIME,
    }
    return Alarm(device_id=device.id, hold_sec=0, repeat_min=0, **(defaults | fields))
