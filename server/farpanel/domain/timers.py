"""Intervals that a value must last: a rule's hold, the sensor fault delay and the IR on-delay."""

from datetime import datetime, timedelta
from typing import NamedTuple


class EventTime(NamedTuple):
    """The two times are far apart for a backlog that is delivered after an outage."""

    measured_at: datetime
    received_at: datetime


class Timer(NamedTuple):
    """Expires with the first report measured at or after `ends_at`, or in the scheduler at `due_at`."""

    ends_at: datetime
    due_at: datetime


def start_timer(event_time: EventTime, duration: timedelta) -> Timer:
    return Timer(event_time.measured_at + duration, event_time.received_at + duration)


def restore_timer(ends_at: datetime | None, due_at: datetime | None) -> Timer | None:
    return Timer(ends_at, due_at) if ends_at and due_at else None
