from codecs import BOM_UTF8
from datetime import UTC, datetime

import pytest

from tests.support.records import offset_time, save_report, save_reports, update_channel


def test_file_is_utf_8_with_a_byte_order_mark(factory, device, export_file):
    update_channel(factory, device, "temp", name="냉동고")

    assert export_file("readings").startswith(BOM_UTF8 + '"Time","냉동고 minimum (°C)",'.encode())


def test_negative_readings_are_numbers(factory, device, export_rows):
    save_reports(factory, device, [(offset_time(), {"temp0": -18.3}), (offset_time(seconds=1), {"temp0": -17.9})])

    [row] = export_rows("readings")

    assert [row[f"Temperature {name} (°C)"] for name in ("minimum", "average", "maximum")] == [-18.3, -18.1, -17.9]


def test_each_value_is_under_its_channel(factory, device, export_rows):
    save_report(factory, device, temp0=2.08, hum0=None, ct0=3, ct1=0, adc0=819, adc1=4095)

    [row] = export_rows("readings")

    assert {title: value for title, value in row.items() if "average" in title} == {
        "Temperature average (°C)": 2.08,
        "Humidity average (%RH)": "",
        "Current 1 average (A)": 3,
        "Current 2 average (A)": 0,
        "Analog in 1 average": 20,
        "Analog in 2 average": 100,
    }


def test_offset_distinguishes_the_repeated_hour_when_clocks_go_back(factory, device, export_rows):
    save_reports(factory, device, [(datetime(2026, 10, 25, hour, 30, tzinfo=UTC), {"temp0": 4}) for hour in (0, 1)])

    rows = export_rows("readings", timeZone="Europe/Berlin")

    assert [row["Time"] for row in rows] == ["2026-10-25 02:30+02:00", "2026-10-25 02:30+01:00"]


def test_adc_rows_keep_the_value_and_unit_that_they_had(factory, device, export_rows):
    save_report(factory, device, adc0=4095)
    update_channel(factory, device, "adc", scale_max=7, unit="bar")
    save_report(factory, device, offset_time(minutes=5), adc0=4095)

    rows = export_rows("readings")

    assert [(row["Analog in 1 maximum"], row["Analog in 1 unit"]) for row in rows] == [(100, "%"), (7, "bar")]


def test_name_and_unit_that_look_like_formulas_are_text(factory, device, export_rows):
    update_channel(factory, device, "adc", name="=1+1", unit="+V")
    save_report(factory, device, adc0=0)

    assert export_rows("readings")[0]["'=1+1 unit"] == "'+V"


def test_unit_with_a_comma_and_a_quote_stays_in_its_cell(factory, device, export_rows):
    update_channel(factory, device, "adc", unit='1,5"')
    save_report(factory, device, adc0=0)

    assert export_rows("readings")[0]["Analog in 1 unit"] == '1,5"'


def test_file_holds_each_reading_of_the_range_once_in_order(factory, device, export_rows):
    save_reports(factory, device, [(offset_time(days=days), {"temp0": days}) for days in range(-30, 1)])

    rows = export_rows("readings", **{"from": offset_time(days=-29).isoformat(), "to": offset_time().isoformat()})

    assert [row["Temperature minimum (°C)"] for row in rows] == list(range(-29, 0))


@pytest.mark.parametrize(("scale_max", "expected"), [(0.001, 0.00041001221), (100, 41.001221), (10**7, 4100122.1)])
def test_scaled_value_is_rounded_without_losing_resolution(factory, device, export_rows, scale_max, expected):
    update_channel(factory, device, "adc", scale_max=scale_max)
    save_report(factory, device, adc0=1679)

    assert export_rows("readings")[0]["Analog in 1 maximum"] == expected
