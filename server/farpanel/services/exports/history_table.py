from collections.abc import Iterator
from zoneinfo import ZoneInfo

from farpanel.models import HistoryEntry
from farpanel.services.exports.alarm_wording import describe_condition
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
from farpanel.services.exports.history_wording import describe_action, describe_result
from farpanel.services.exports.record_batches import iterate_record_batches
from farpanel.services.history.listing import ResolvedHistoryEntry, resolve_history_entries

HEADER = (
    "Time",
    "User",
    "Channel",
    "Action",
    "Result",
    "Condition",
    "Limit",
    "Value",
    "Unit",
    "Duration (min)",
    "Note",
)


def create_history_table(source: TableSource) -> CsvTable:
    return CsvTable(HEADER, _iterate_batches(source))


def _iterate_batches(source: TableSource) -> Iterator[LineBatch]:
    reaches_range = HistoryEntry.created_at >= source.time_range.start_time
    for records in iterate_record_batches(source, HistoryEntry, HistoryEntry.created_at, reaches_range):
        entries = resolve_history_entries(source.session, source.device, records)
        lines = [format_line(_format_entry(entry, source.time_zone)) for entry in entries]
        yield LineBatch(lines, entries[-1].created_at)


def _format_entry(entry: ResolvedHistoryEntry, time_zone: ZoneInfo) -> CsvRow:
    details = entry.details
    return (
        format_local_time(entry.created_at, time_zone),
        entry.user_name,
        entry.channel.name if entry.channel else None,
        describe_action(entry, time_zone),
        describe_result(entry),
        describe_condition(details.alarm_kind, details.condition, entry.channel),
        details.threshold,
        None if details.threshold is None else round_measurement(details.value),
        details.unit,
        convert_to_minutes(details.duration_sec),
        details.note,
    )
