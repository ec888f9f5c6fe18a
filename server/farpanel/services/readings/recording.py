"""Adds reports to their five-minute readings. This runs for every batch, so PostgreSQL does all per-report work."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.orm import Session

from farpanel.domain.channels import FixedChannel, ReportValues, get_value_index
from farpanel.domain.enums import ChannelKind
from farpanel.domain.readings import READING_INTERVAL, RECORDED_CHANNELS
from farpanel.domain.scaling import MAX_RAW_VALUE
from farpanel.models.reading import get_column_prefix
from farpanel.services.readings.sql import ALL_COLUMNS_SQL, format_for_each_channel

AcceptedReport = tuple[UUID, datetime, ReportValues]
"""The device id, the time of measurement and the raw values."""


def _format_value_column(channel: FixedChannel) -> str:
    prefix = get_column_prefix(channel.kind, channel.channel_index)
    value = f"CAST(report -> 2 ->> {get_value_index(channel.kind, channel.channel_index)} AS float8)"
    if channel.kind is ChannelKind.ADC:
        # The order of operations is that of `scale_raw_value`, so that a reading equals the live value exactly.
        value = f"{prefix}.scale_min + {value} * ({prefix}.scale_max - {prefix}.scale_min) / {MAX_RAW_VALUE}"
    return f"{value} AS {prefix}"


def _format_adc_join(channel_index: int) -> str:
    # LIMIT keeps the lookup on the index. Without it, the planner can choose to hash every device's channels.
    return f"""
        CROSS JOIN LATERAL (
            SELECT unit, scale_min, scale_max FROM channels
            WHERE device_id = CAST(report ->> 0 AS uuid) AND kind = '{ChannelKind.ADC}' AND index = {channel_index}
            LIMIT 1
        ) AS {get_column_prefix(ChannelKind.ADC, channel_index)}
    """


_AGGREGATES_TEMPLATE = "count({prefix}), min({prefix}), max({prefix}), coalesce(sum({prefix}), 0)"
_MERGE_TEMPLATE = """
    {prefix}_count = readings.{prefix}_count + excluded.{prefix}_count,
    {prefix}_minimum = least(readings.{prefix}_minimum, excluded.{prefix}_minimum),
    {prefix}_maximum = greatest(readings.{prefix}_maximum, excluded.{prefix}_maximum),
    {prefix}_sum = readings.{prefix}_sum + excluded.{prefix}_sum
"""
# MATERIALIZED extracts each value once, instead of once per aggregate.
_UPSERT_STATEMENT = text(f"""
    WITH reports AS MATERIALIZED (
        SELECT
            CAST(report ->> 0 AS uuid) AS device_id,
            date_bin('{READING_INTERVAL}', CAST(report ->> 1 AS timestamptz), 'epoch') AS started_at,
            adc0.unit AS adc0_unit,
            adc1.unit AS adc1_unit,
            {", ".join(map(_format_value_column, RECORDED_CHANNELS))}
        FROM jsonb_array_elements(CAST(:reports AS jsonb)) AS report
        {_format_adc_join(0)}
        {_format_adc_join(1)}
    )
    INSERT INTO readings ({ALL_COLUMNS_SQL})
    SELECT device_id, started_at, adc0_unit, adc1_unit, {format_for_each_channel(_AGGREGATES_TEMPLATE)}
    FROM reports
    GROUP BY device_id, started_at, adc0_unit, adc1_unit
    ON CONFLICT ON CONSTRAINT pk_readings DO UPDATE SET {format_for_each_channel(_MERGE_TEMPLATE)}
""")


def record_readings(session: Session, reports: Sequence[AcceptedReport]) -> None:
    """Write `reports` in the caller's transaction, with one statement.

    The caller holds the devices' locks, and passes only reports that are newer than their device's earlier ones:
    the hourly rollup treats every hour before a device's newest reading as final.
    """
    if reports:
        session.execute(_UPSERT_STATEMENT, {"reports": to_json(reports).decode()})
