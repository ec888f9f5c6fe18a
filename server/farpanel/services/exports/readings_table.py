from collections.abc import Iterator
from datetime import timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row, text

from farpanel.domain.enums import ChannelKind
from farpanel.domain.readings import RECORDED_CHANNELS, align_to_readings, compute_average, split_time_range
from farpanel.models import Device
from farpanel.services.exports.csv_format import (
    CsvRow,
    CsvTable,
    RowBatch,
    TableSource,
    format_local_time,
    round_measurement,
)
from farpanel.services.readings.sql import STATISTIC_COLUMNS_SQL

# 2,016 rows.
BATCH_DURATION = timedelta(days=7)

_BATCH_QUERY = text(f"""
    SELECT started_at, adc0_unit, adc1_unit, {STATISTIC_COLUMNS_SQL} FROM readings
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


def _iterate_batches(source: TableSource) -> Iterator[RowBatch]:
    for time_range in split_time_range(align_to_readings(source.time_range), BATCH_DURATION):
        readings = source.session.execute(_BATCH_QUERY, {"device_id": source.device.id, **time_range._asdict()}).all()
        yield RowBatch([_format_reading(reading, source.time_zone) for reading in readings], time_range.end_time)


def _format_reading(reading: Row[*tuple[Any, ...]], time_zone: ZoneInfo) -> CsvRow:
    values = iter(reading)
    row: list[str | float | None] = [format_local_time(next(values), time_zone, "minutes")]
    adc_units = next(values), next(values)
    for channel, count, minimum, maximum, value_sum in zip(
        RECORDED_CHANNELS, values, values, values, values, strict=True
    ):
        statistics = minimum, compute_average(value_sum, count, minimum, maximum) if count else None, maximum
        if channel.kind is ChannelKind.ADC:
            row += *map(round_measurement, statistics), adc_units[channel.channel_index]
        else:
            row += statistics
    return row
