"""A summary of a device's rules that lets ingest skip loading them for almost every report.

A report is steady if it starts, ends or changes no timer, alarm, peak value or IR state. That is the case when it is
measured before any timer or shelving ends, and each value that a rule or IR entry reads is in its steady range.
"""

from collections.abc import Sequence
from datetime import datetime

from farpanel.domain.reports import Report

SteadyRange = list[float]
"""An index into `ReportValues`, and the inclusive lower and upper bounds of that raw value."""


def is_report_steady(report: Report, steady_ranges: Sequence[SteadyRange], steady_until: datetime | None) -> bool:
    measured_at, values = report
    if steady_until is not None and measured_at >= steady_until:
        return False
    for value_index, lower, upper in steady_ranges:
        value = values[int(value_index)]
        if value is None or not lower <= value <= upper:
            return False
    return True
