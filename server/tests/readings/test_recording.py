import pytest

from farpanel.domain.scaling import scale_raw_value
from tests.support.records import offset_time, save_report, save_reports, update_channel


def get_statistics(response):
    return [(item["minimum"], item["average"], item["maximum"], item["unit"]) for item in response.json["items"]]


def test_reports_of_one_batch_merge_into_their_interval(factory, device, get_readings):
    save_reports(factory, device, [(offset_time(seconds=value), {"temp0": value}) for value in (1, 2, 6)])

    assert get_statistics(get_readings()) == [(1, 3, 6, "°C")]


def test_reports_of_separate_batches_merge_into_their_interval(factory, device, get_readings):
    for seconds, value in [(0, 6), (30, 1), (299, 2)]:
        save_report(factory, device, offset_time(seconds=seconds), temp0=value)

    assert get_statistics(get_readings()) == [(1, 3, 6, "°C")]


def test_batch_of_1000_reports_spans_many_intervals(factory, device, get_readings):
    save_reports(factory, device, [(offset_time(seconds=3 * index), {"ct0": index}) for index in range(1000)])

    assert get_statistics(get_readings("ct")) == [(low, low + 49.5, low + 99, "A") for low in range(0, 1000, 100)]


@pytest.mark.parametrize("value", [2.08, -18.3, 0.1, 108.51054280000001])
def test_value_is_returned_exactly_as_reported(factory, device, get_readings, value):
    save_reports(factory, device, [(offset_time(seconds=index), {"temp0": value}) for index in range(7)])

    assert get_statistics(get_readings()) == [(value, value, value, "°C")]


@pytest.mark.parametrize(
    ("kind", "index", "expected"),
    [("temp", 0, 1), ("hum", 0, 2), ("ct", 0, 3), ("ct", 1, 4), ("adc", 0, 20), ("adc", 1, 100)],
)
def test_each_channel_has_its_own_readings(factory, device, get_readings, kind, index, expected):
    save_report(factory, device, temp0=1, hum0=2, ct0=3, ct1=4, adc0=819, adc1=4095)

    assert get_readings(kind, index=index).json["summary"]["average"] == expected


def test_unreadable_value_does_not_count(factory, device, get_readings):
    for seconds, value in [(0, None), (1, 4), (2, None)]:
        save_report(factory, device, offset_time(seconds=seconds), temp0=value)

    assert get_statistics(get_readings()) == [(4, 4, 4, "°C")]


def test_interval_with_only_unreadable_values_is_a_gap(factory, device, get_readings):
    save_report(factory, device, temp0=None, hum0=50)

    assert get_statistics(get_readings()) == []


def test_adc_reading_equals_the_live_value(factory, device, get_readings):
    update_channel(factory, device, "adc", scale_min=-0.7, scale_max=16.3)
    save_report(factory, device, adc0=962)

    assert get_readings("adc").json["summary"]["maximum"] == scale_raw_value(962, -0.7, 16.3)


def test_inverted_adc_scale_keeps_the_minimum_below_the_maximum(factory, device, get_readings):
    update_channel(factory, device, "adc", scale_min=10, scale_max=0)
    save_reports(factory, device, [(offset_time(), {"adc0": 0}), (offset_time(seconds=1), {"adc0": 4095})])

    assert get_statistics(get_readings("adc")) == [(0, 5, 10, "%")]


@pytest.mark.parametrize("minutes", [1, 5], ids=["same interval", "next interval"])
def test_rescaling_keeps_earlier_values_and_units(factory, device, get_readings, minutes):
    update_channel(factory, device, "adc", unit="psi")
    save_report(factory, device, adc0=4095)
    update_channel(factory, device, "adc", scale_max=7, unit="bar")
    save_report(factory, device, offset_time(minutes=minutes), adc0=4095)

    assert get_statistics(get_readings("adc")) == [(100, 100, 100, "psi"), (7, 7, 7, "bar")]


def test_report_delivered_twice_counts_once(webhook, device, get_readings):
    for seconds, value in [(0, 2), (1, 4), (1, 4)]:
        webhook.post_report(device, offset_time(seconds=seconds), temp=value)

    assert get_statistics(get_readings()) == [(2, 3, 4, "°C")]
