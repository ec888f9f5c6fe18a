"""PostgreSQL formats the numbers of this table, because a year has two million of them."""

from collections.abc import Iterator, Sequence
from datetime import timedelta
from functools import lru_cache

from sqlalchemy import text

from farpanel.domain.channels import FixedChannel
from farpanel.domain.enums import ChannelKind
from farpanel.domain.readings import RECORDED_CHANNELS, align_to_readings, split_time_range
from farpanel.models import Device
from farpanel.services.exports.csv_format import (
    LINE_TERMINATOR,
    CsvRow,
    CsvTable,
    LineBatch,
    TableSource,
    format_line,
    format_local_time,
)
from farpanel.services.readings.sql import format_for_each_channel

# 2,016 rows.
BATCH_DURATION = timedelta(days=7)

# Numbers get 15 - 6 significant digits, which hides the rounding errors of sums and scaling.
_PRECISION_STATEMENT = text("SET LOCAL extra_float_digits = -6")
_STATISTICS_TEMPLATE = "{prefix}_minimum, {prefix}_sum / nullif({prefix}_count, 0), {prefix}_maximum"


def _format_cells_sql(channels: Sequence[FixedChannel]) -> str:
    """Return SQL for the comma-separated statistics of `channels`, in which NULL is an empty cell."""
    statistics = format_for_each_channel(_STATISTICS_TEMPLATE, channels)
    return f"array_to_string(ARRAY[{statistics}], ',', '')"


*_SENSOR_CHANNELS, _ADC0_CHANNEL, _ADC1_CHANNEL = RECORDED_CHANNELS
_BATCH_QUERY = text(f"""
    SELECT
        started_at, {_format_cells_sql(_SENSOR_CHANNELS)},
        {_format_cells_sql([_ADC0_CHANNEL])}, adc0_unit,
        {_format_cells_sql([_ADC1_CHANNEL])}, adc1_unit
    FROM readings
    WHERE device_id = :device_id AND started_at >= :start_time AND started_at < :end_time
    ORDER BY started_at
""")


def create_readings_table(source: TableSource) -> CsvTable:
    return CsvTable(_build_header(source.device), _iterate_batches(source))


def _build_header(device: Device) -> CsvRow:
    channels = {(channel.kind, channel.index): channel for channel in device.channels}
    header = ["Time"]
    for recorded_channel in RECORDED_CHANNELS:
        channel = channels[recorded_channel.kind, recorded_channel.channel_index]
        titles = [f"{channel.name} {statistic}" for statistic in ("minimum", "average", "maximum")]
        if channel.kind is ChannelKind.ADC:
            # The unit of an ADC channel can differ from row to row.
            header += [*titles, f"{channel.name} unit"]
        else:
            header += [f"{title} ({channel.unit})" for title in titles]
    return header


def _iterate_batches(source: TableSource) -> Iterator[LineBatch]:
    for time_range in split_time_range(align_to_readings(source.time_range), BATCH_DURATION):
        source.session.execute(_PRECISION_STATEMENT)
        rows = source.session.execute(_BATCH_QUERY, {"device_id": source.device.id, **time_range._asdict()}).all()
        lines = [
            f'"{format_local_time(started_at, source.time_zone, "minutes")}",{sensor_cells},'
            f"{adc0_cells},{_format_unit(adc0_unit)},{adc1_cells},{_format_unit(adc1_unit)}{LINE_TERMINATOR}"
            for started_at, sensor_cells, adc0_cells, adc0_unit, adc1_cells, adc1_unit in rows
        ]
        yield LineBatch(lines, time_range.end_time)


@lru_cache
def _format_unit(unit: str) -> str:
    return format_line([unit]).removesuffix(LINE_TERMINATOR)
