from collections.abc import Iterator
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import or_

from farpanel.models import Alarm, Channel
from farpanel.services.exports.alarm_wording import CLEAR_REASON_TEXTS, describe_condition
from farpanel.services.exports.csv_format import (
    CsvRow,
    CsvTable,
    LineBatch,
    TableSource,
    convert_to_minutes,
    format_line,
    format_local_time,
    round_measurement,
)
from farpanel.services.exports.record_batches import iterate_record_batches
from farpanel.services.history.listing import load_channels_by_id
from farpanel.services.user_names import load_user_names

HEADER = (
    "Started",
    "Ended",
    "Duration (min)",
    "Channel",
    "Condition",
    "Limit",
    "Peak value",
    "Unit",
    "Status",
    "Ended by",
    "Acknowledged by",
    "Acknowledged at",
    "Note",
)


def create_alarms_table(source: TableSource) -> CsvTable:
    return CsvTable(HEADER, _iterate_batches(source))


def _iterate_batches(source: TableSource) -> Iterator[LineBatch]:
    # An alarm that started before the range belongs to the range's record for as long as it stayed active.
    reaches_range = or_(Alarm.cleared_at.is_(None), Alarm.cleared_at >= source.time_range.start_time)
    for alarms in iterate_record_batches(source, Alarm, Alarm.started_at, reaches_range):
        channels = load_channels_by_id(source.session, (alarm.channel_id for alarm in alarms))
        user_ids = (user_id for alarm in alarms for user_id in (alarm.ack_by, alarm.cleared_by))
        user_names = load_user_names(source.session, user_ids)
        rows = [_format_alarm(alarm, channels.get(alarm.channel_id), user_names, source.time_zone) for alarm in alarms]
        yield LineBatch([format_line(row) for row in rows], max(alarms[-1].started_at, source.time_range.start_time))


def _format_alarm(
    alarm: Alarm, channel: Channel | None, user_names: dict[UUID | None, str], time_zone: ZoneInfo
) -> CsvRow:
    return (
        format_local_time(alarm.started_at, time_zone),
        format_local_time(alarm.cleared_at, time_zone),
        convert_to_minutes((alarm.cleared_at - alarm.started_at).total_seconds()) if alarm.cleared_at else None,
        channel.name if channel else None,
        describe_condition(alarm.kind, alarm.condition, channel),
        alarm.threshold,
        None if alarm.threshold is None else round_measurement(alarm.peak_value),
        alarm.unit,
        CLEAR_REASON_TEXTS.get(alarm.clear_reason, "Active"),
        user_names.get(alarm.cleared_by),
        user_names.get(alarm.ack_by),
        format_local_time(alarm.ack_at, time_zone),
        alarm.note,
    )
