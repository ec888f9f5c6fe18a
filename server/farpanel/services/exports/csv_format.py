"""CSV that a spreadsheet opens correctly."""

import csv
import io
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from farpanel.domain.readings import TimeRange
from farpanel.models import Device

CONTENT_TYPE = "text/csv; charset=utf-8"
LINE_TERMINATOR = csv.excel.lineterminator
# Spreadsheets in East Asian locales also start a formula at the full-width forms.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "＝", "＋", "－", "＠")
LARGE_VALUE_MAGNITUDE = 1000

CsvRow = Sequence[str | float | None]


@dataclass(frozen=True)
class TableSource:
    session: Session
    device: Device
    time_range: TimeRange
    time_zone: ZoneInfo


class LineBatch(NamedTuple):
    lines: list[str]
    # The table is complete up to this time.
    end_time: datetime


class CsvTable(NamedTuple):
    """Each batch comes from its own queries, so the consumer can commit between batches."""

    header: CsvRow
    batches: Iterator[LineBatch]


def format_line(row: CsvRow) -> str:
    buffer = io.StringIO()
    # Quoted text stays in one cell when a spreadsheet also splits at semicolons or tabs.
    csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC).writerow(_escape_formulas(row))
    return buffer.getvalue()


def format_local_time(
    time: datetime | None, time_zone: ZoneInfo, precision: Literal["minutes", "seconds"] = "seconds"
) -> str | None:
    """Include the UTC offset, which distinguishes the repeated hour when clocks go back."""
    return time.astimezone(time_zone).isoformat(" ", precision) if time else None


def convert_to_minutes(seconds: float | None) -> float | None:
    return None if seconds is None else round(seconds / 60, 2)


def round_measurement(value: float | None) -> float | None:
    """Cut a scaled ADC value from 17 digits to 6, which resolve its 4,096 steps. A large value keeps 2 decimals."""
    if value is None:
        return None
    return float(f"{value:.6g}") if abs(value) < LARGE_VALUE_MAGNITUDE else round(value, 2)


def _escape_formulas(row: CsvRow) -> CsvRow:
    return [f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell for cell in row]
