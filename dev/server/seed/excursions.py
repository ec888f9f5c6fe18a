"""Piecewise linear curves that cross a rule's threshold at the times that its alarms record."""

from bisect import bisect_left
from typing import NamedTuple

from dev.server.seed.site_context import SiteContext
from farpanel.domain.channels import get_value_index
from farpanel.domain.scaling import MAX_RAW_VALUE, SCALED_KINDS
from farpanel.models import Channel

RAMP_SECONDS = 3600
ACTIVE_ALARM_REMAINING_SECONDS = 420


class Point(NamedTuple):
    timestamp: float
    raw_value: float


class Excursion(NamedTuple):
    value_index: int
    points: list[Point]


def get_trigger_value(threshold: float, peak_value: float) -> float:
    return round(threshold + (peak_value - threshold) / 4, 1)


def list_excursions(site: SiteContext) -> list[Excursion]:
    now = site.now.timestamp()
    excursions = []
    for rule in site.definition.rules:
        for alarm in rule.alarms:
            if rule.threshold is None or alarm.peak_value is None:
                continue
            start = now - alarm.age.total_seconds()
            end = start + alarm.duration.total_seconds() if alarm.duration else now + ACTIVE_ALARM_REMAINING_SECONDS
            values_by_timestamp = {
                start - rule.hold_sec: rule.threshold,
                start: get_trigger_value(rule.threshold, alarm.peak_value),
                (start + end) / 2: alarm.peak_value,
                end: rule.threshold,
            }
            points = [
                Point(timestamp, _convert_to_raw_value(value, site.channels[rule.channel]))
                for timestamp, value in values_by_timestamp.items()
            ]
            excursions.append(Excursion(get_value_index(*rule.channel), points))
    return excursions


def apply_excursion(excursion: Excursion, timestamps: list[float], reports: list[list[float]]) -> None:
    """Overwrite one value of `reports`, with a ramp from the simulated curve and another back to it."""
    value_index, points = excursion
    first_index = bisect_left(timestamps, points[0].timestamp - RAMP_SECONDS)
    end_index = bisect_left(timestamps, points[-1].timestamp + RAMP_SECONDS)
    points = [
        Point(timestamps[first_index], reports[first_index][value_index]),
        *points,
        Point(points[-1].timestamp + RAMP_SECONDS, reports[end_index - 1][value_index]),
    ]
    for index in range(first_index + 1, end_index):
        reports[index][value_index] = round(_interpolate_value(points, timestamps[index]), 1)


def _interpolate_value(points: list[Point], timestamp: float) -> float:
    index = bisect_left(points, timestamp, key=lambda point: point.timestamp)
    left, right = points[index - 1], points[index]
    fraction = (timestamp - left.timestamp) / (right.timestamp - left.timestamp)
    return left.raw_value + (right.raw_value - left.raw_value) * fraction


def _convert_to_raw_value(value: float, channel: Channel) -> float:
    if channel.kind in SCALED_KINDS:
        return (value - channel.scale_min) / (channel.scale_max - channel.scale_min) * MAX_RAW_VALUE
    return value
