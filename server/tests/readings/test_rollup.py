import pytest

from farpanel.models import HourlyReading
from tests.support.records import count_rows, offset_time, save_report, save_reports, update_channel


@pytest.mark.parametrize(
    ("start_minutes", "interval_sec"), [(0, 300), (0, 3600), (30, 3600), (0, 5400), (45, 10_800), (7, 86_400)]
)
def test_rollup_does_not_change_a_trend(factory, device, scheduler, get_readings, start_minutes, interval_sec):
    report_minutes = [*range(0, 400, 3), *range(700, 1500, 7)]
    save_reports(
        factory, device, [(offset_time(minutes=index), {"temp0": index * 37 % 101}) for index in report_minutes]
    )
    time_range = offset_time(minutes=start_minutes), offset_time(minutes=1480)
    expected = get_readings("temp", *time_range, intervalSec=interval_sec).json

    scheduler.run_due_work()

    assert count_rows(factory, HourlyReading) == 20
    assert get_readings("temp", *time_range, intervalSec=interval_sec).json == expected


def test_backlog_that_arrives_days_later_counts_in_its_hour(factory, device, scheduler, get_readings):
    save_report(factory, device, temp0=4)
    scheduler.advance_clock(days=2)
    save_reports(factory, device, [(offset_time(minutes=30), {"temp0": 30}), (offset_time(hours=2), {"temp0": 4})])

    scheduler.run_due_work()

    assert get_readings(intervalSec=3600).json["items"][0]["maximum"] == 30


def test_rollup_keeps_units_apart(factory, device, scheduler, get_readings):
    save_report(factory, device, adc0=4095)
    update_channel(factory, device, "adc", scale_max=7, unit="bar")
    save_reports(factory, device, [(offset_time(minutes=minutes), {"adc0": 4095}) for minutes in (30, 60)])

    scheduler.run_due_work()

    items = get_readings("adc", intervalSec=7200).json["items"]
    assert [(item["average"], item["unit"]) for item in items] == [(100, "%"), (7, "bar")]


def test_rollup_continues_after_a_long_gap(factory, device, scheduler):
    save_reports(factory, device, [(offset_time(days=days), {"temp0": 4}) for days in (-400, -200, 0)])

    scheduler.run_due_work()

    assert count_rows(factory, HourlyReading) == 2
