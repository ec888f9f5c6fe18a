"""Aggregates readings into intervals, from hourly rows where they fit and from five-minute rows elsewhere."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cache
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import TextClause, func, select, text
from sqlalchemy.orm import Session

from farpanel.domain.enums import ChannelKind
from farpanel.domain.readings import ROLLUP_INTERVAL, UNIX_EPOCH, TimeRange, compute_average, partition_by_resolution
from farpanel.models import Channel, Device, HourlyReading
from farpanel.models.reading import get_column_prefix
from farpanel.services.readings.sql import disable_jit


class IntervalStatistics(NamedTuple):
    started_at: datetime
    unit: str
    minimum: float
    maximum: float
    value_sum: float
    value_count: int

    @property
    def average(self) -> float:
        return compute_average(self.value_sum, self.value_count, self.minimum, self.maximum)


def load_interval_statistics(
    session: Session, channels: Sequence[Channel], time_range: TimeRange, interval: timedelta
) -> dict[UUID, list[IntervalStatistics]]:
    """Return each channel's non-empty intervals, oldest first, with one query per column group of the wide row.

    `time_range` starts on a five-minute boundary, and `interval` is a multiple of five minutes.
    """
    disable_jit(session)
    ranges = _load_source_ranges(session, {channel.device_id for channel in channels}, time_range, interval)
    channel_groups: dict[tuple[ChannelKind, int], list[Channel]] = defaultdict(list)
    for channel in channels:
        channel_groups[channel.kind, channel.index].append(channel)

    statistics: dict[UUID, list[IntervalStatistics]] = {channel.id: [] for channel in channels}
    for (kind, channel_index), group in channel_groups.items():
        parameters = {
            "sources": to_json(
                [(channel.device_id, channel.unit, *ranges[channel.device_id]) for channel in group]
            ).decode(),
            "start_time": time_range.start_time,
            "interval": interval,
        }
        items_by_source_index = [statistics[channel.id] for channel in group]
        for source_index, *values in session.execute(_build_statement(kind, channel_index), parameters).all():
            items_by_source_index[source_index].append(IntervalStatistics(*values))
    return statistics


def _load_source_ranges(
    session: Session, device_ids: set[UUID], time_range: TimeRange, interval: timedelta
) -> dict[UUID, tuple[list[TimeRange], list[TimeRange]]]:
    """Return the hourly ranges and the five-minute ranges of each device."""
    if interval < ROLLUP_INTERVAL:
        return {device_id: ([], [time_range]) for device_id in device_ids}
    newest_hour = select(func.max(HourlyReading.started_at)).where(HourlyReading.device_id == Device.id)
    statement = select(Device.id, newest_hour.scalar_subquery()).where(Device.id.in_(device_ids))
    rollup_end_times = dict.fromkeys(device_ids, UNIX_EPOCH) | {
        device_id: started_at + ROLLUP_INTERVAL for device_id, started_at in session.execute(statement) if started_at
    }
    ranges = {time: partition_by_resolution(time_range, interval, time) for time in set(rollup_end_times.values())}
    return {device_id: ranges[time] for device_id, time in rollup_end_times.items()}


@cache
def _build_statement(kind: ChannelKind, channel_index: int) -> TextClause:
    prefix = get_column_prefix(kind, channel_index)
    unit = f"{prefix}_unit" if kind is ChannelKind.ADC else "current_unit"
    return text(f"""
        WITH sources AS MATERIALIZED (
            SELECT
                ordinality - 1 AS source_index,
                CAST(value ->> 0 AS uuid) AS device_id,
                value ->> 1 AS current_unit,
                value -> 2 AS hourly_ranges,
                value -> 3 AS five_minute_ranges
            FROM jsonb_array_elements(CAST(:sources AS jsonb)) WITH ORDINALITY
        )
        SELECT
            source_index, date_bin(:interval, started_at, :start_time) AS interval_start_time, {unit},
            min({prefix}_minimum), max({prefix}_maximum), sum({prefix}_sum), sum({prefix}_count)
        FROM sources CROSS JOIN LATERAL (
            {_format_range_scan("hourly_readings", "hourly_ranges", prefix)}
            UNION ALL
            {_format_range_scan("readings", "five_minute_ranges", prefix)}
        ) AS reading
        GROUP BY source_index, current_unit, interval_start_time, {unit}
        ORDER BY source_index, max(started_at), {unit} = current_unit
    """)


def _format_range_scan(table_name: str, ranges_column: str, prefix: str) -> str:
    # OFFSET 0 keeps one index scan per range. Without it, the planner can read all of the device's rows and join them.
    return f"""
        SELECT reading.* FROM jsonb_array_elements({ranges_column}) AS time_range CROSS JOIN LATERAL (
            SELECT started_at, adc0_unit, adc1_unit, {prefix}_minimum, {prefix}_maximum, {prefix}_sum, {prefix}_count
            FROM {table_name}
            WHERE device_id = sources.device_id
                AND started_at >= CAST(time_range ->> 0 AS timestamptz)
                AND started_at < CAST(time_range ->> 1 AS timestamptz)
                AND {prefix}_count > 0
            OFFSET 0
        ) AS reading
    """
