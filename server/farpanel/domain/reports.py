"""Which events of a device count, and what they say about its connection."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple

from farpanel.domain.channels import ReportValues

CONTACT_TIMEOUT = timedelta(seconds=90)
# An accepted report from the far future would make every later report look like a duplicate.
MAX_CLOCK_SKEW = timedelta(seconds=30)


class Report(NamedTuple):
    measured_at: datetime
    values: ReportValues


class Disconnect(NamedTuple):
    measured_at: datetime


DeviceEvent = Report | Disconnect


def select_new_events(events: Iterable[DeviceEvent], last_seen: datetime | None) -> list[DeviceEvent]:
    """Return the events that are newer than every report before them."""
    new_events = []
    for event in events:
        if last_seen is None or event.measured_at > last_seen:
            new_events.append(event)
            if isinstance(event, Report):
                last_seen = event.measured_at
    return new_events


def is_contact_current(last_seen: datetime, now: datetime) -> bool:
    return now - last_seen < CONTACT_TIMEOUT
