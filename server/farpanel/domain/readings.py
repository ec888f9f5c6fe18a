"""The channels that have readings, and the intervals in which readings are stored."""

from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from farpanel.domain.channels import FIXED_CHANNELS
from farpanel.domain.enums import ChannelKind

READING_INTERVAL = timedelta(minutes=5)
ROLLUP_INTERVAL = timedelta(hours=1)
# Three years can contain a leap day.
RETENTION_PERIOD = timedelta(days=3 * 365 + 1)
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
AVERAGE_DECIMAL_COUNT = 6

RECORDED_KINDS = (ChannelKind.TEMP, ChannelKind.HUM, ChannelKind.CT, ChannelKind.ADC)
RECORDED_CHANNELS = tuple(channel for kind in RECORDED_KINDS for channel in FIXED_CHANNELS if channel.kind is kind)


class TimeRange(NamedTuple):
    """Includes `start_time` and excludes `end_time`."""

    start_time: datetime
    end_time: datetime


def floor_time(time: datetime, interval: timedelta) -> datetime:
    """Return the start, in UTC, of the interval that contains `time`."""
    return UNIX_EPOCH + (time - UNIX_EPOCH) // interval * interval


def ceil_time(time: datetime, interval: timedelta) -> datetime:
    return UNIX_EPOCH - (UNIX_EPOCH - time) // interval * interval


def align_to_readings(time_range: TimeRange) -> TimeRange:
    """Extend `time_range` to the reading that contains its start, because the range's extreme value can be in it."""
    return TimeRange(floor_time(time_range.start_time, READING_INTERVAL), time_range.end_time)


def compute_average(value_sum: float, value_count: int, minimum: float, maximum: float) -> float:
    """Return the mean without the rounding error of `value_sum`, so that the mean of equal values is that value."""
    return min(max(round(value_sum / value_count, AVERAGE_DECIMAL_COUNT), minimum), maximum)


def split_time_range(time_range: TimeRange, interval: timedelta) -> Iterator[TimeRange]:
    """Yield consecutive ranges of length `interval`. The last one can be shorter."""
    start_time = time_range.start_time
    while start_time < time_range.end_time:
        yield TimeRange(start_time, min(start_time + interval, time_range.end_time))
        start_time += interval


def partition_by_resolution(
    time_range: TimeRange, interval: timedelta, rollup_end_time: datetime
) -> tuple[list[TimeRange], list[TimeRange]]:
    """Return the parts of `time_range` to read from hourly rows, and the parts to read from five-minute rows.

    An hourly row is usable if it ends by `rollup_end_time` and lies within one `interval` of the range.
    """
    hourly_ranges: list[TimeRange] = []
    five_minute_ranges: list[TimeRange] = []
    covered_until = time_range.start_time
    for start_time, end_time in split_time_range(time_range, interval):
        hourly_start_time = ceil_time(start_time, ROLLUP_INTERVAL)
        hourly_end_time = min(floor_time(end_time, ROLLUP_INTERVAL), rollup_end_time)
        if hourly_start_time >= hourly_end_time:
            continue
        if covered_until < hourly_start_time:
            five_minute_ranges.append(TimeRange(covered_until, hourly_start_time))
        elif hourly_ranges:
            # Adjacent ranges are merged into one index scan.
            hourly_start_time = hourly_ranges.pop().start_time
        hourly_ranges.append(TimeRange(hourly_start_time, hourly_end_time))
        covered_until = hourly_end_time
    return hourly_ranges, [*five_minute_ranges, TimeRange(covered_until, time_range.end_time)]
