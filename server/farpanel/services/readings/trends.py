from dataclasses import dataclass
from datetime import timedelta
from math import ceil
from uuid import UUID

from sqlalchemy.orm import Session

from farpanel.domain.readings import READING_INTERVAL, RECORDED_KINDS, TimeRange, align_to_readings
from farpanel.models import Channel, User
from farpanel.services.errors import FieldErrorCode, InvalidFieldError
from farpanel.services.permissions import Permission, get_permitted_resource
from farpanel.services.readings.statistics import IntervalStatistics, load_interval_statistics
from farpanel.services.time_ranges import validate_time_range

DEFAULT_INTERVAL_COUNT = 300
MAX_INTERVAL_COUNT = 10_000


@dataclass(frozen=True)
class Trend:
    interval_sec: int
    items: list[IntervalStatistics]
    summary: IntervalStatistics | None


def get_trend(session: Session, user: User, channel_id: UUID, time_range: TimeRange, interval_sec: int | None) -> Trend:
    _, channel = get_permitted_resource(session, user, Channel, channel_id, Permission.VIEW)
    if channel.kind not in RECORDED_KINDS:
        raise InvalidFieldError("id", FieldErrorCode.INVALID, f"a channel of kind {channel.kind} has no readings")
    validate_time_range(*time_range)
    aligned_range = align_to_readings(time_range)
    interval = _resolve_interval(aligned_range, interval_sec)
    items = load_interval_statistics(session, [channel], aligned_range, interval)[channel.id]
    return Trend(int(interval.total_seconds()), items, _summarize_items(items))


def _resolve_interval(time_range: TimeRange, interval_sec: int | None) -> timedelta:
    duration = time_range.end_time - time_range.start_time
    if interval_sec is None:
        return ceil(duration / (READING_INTERVAL * DEFAULT_INTERVAL_COUNT)) * READING_INTERVAL
    interval = timedelta(seconds=interval_sec)
    if duration > interval * MAX_INTERVAL_COUNT:
        message = f"intervalSec {interval_sec} divides the range into more than {MAX_INTERVAL_COUNT} intervals"
        raise InvalidFieldError("intervalSec", FieldErrorCode.OUT_OF_RANGE, message)
    return interval


def _summarize_items(items: list[IntervalStatistics]) -> IntervalStatistics | None:
    if not items:
        return None
    unit = items[-1].unit
    comparable_items = [item for item in items if item.unit == unit]
    return IntervalStatistics(
        started_at=comparable_items[0].started_at,
        unit=unit,
        minimum=min(item.minimum for item in comparable_items),
        maximum=max(item.maximum for item in comparable_items),
        value_sum=sum(item.value_sum for item in comparable_items),
        value_count=sum(item.value_count for item in comparable_items),
    )
