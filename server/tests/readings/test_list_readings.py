from datetime import UTC, datetime

import pytest

from tests.support.factory import get_channel_id
from tests.support.records import offset_time, save_report, save_reports, update_channel
from tests.support.responses import get_field_errors


def test_interval_without_reports_has_no_item(factory, device, get_readings):
    save_reports(factory, device, [(offset_time(minutes=minutes), {"temp0": 4}) for minutes in (1, 16)])

    start_times = [item["startedAt"] for item in get_readings().json["items"]]

    assert start_times == ["2027-01-08T12:00:00Z", "2027-01-08T12:15:00Z"]


@pytest.mark.parametrize("interval_sec", [300, 3600])
def test_average_is_weighted_by_report_count(factory, device, get_readings, interval_sec):
    values_by_minute = {0: 0, 1: 0, 2: 0, 5: 8}
    save_reports(
        factory, device, [(offset_time(minutes=key), {"temp0": value}) for key, value in values_by_minute.items()]
    )

    summary = get_readings(intervalSec=interval_sec).json["summary"]

    assert summary == {"minimum": 0, "average": 2, "maximum": 8, "unit": "°C"}


def test_range_includes_the_reading_that_contains_its_start(factory, device, get_readings):
    save_report(factory, device, offset_time(minutes=3), temp0=9)

    assert get_readings(start_time=offset_time(minutes=2)).json["summary"]["maximum"] == 9


def test_range_excludes_readings_outside_it(factory, device, get_readings):
    save_reports(factory, device, [(offset_time(seconds=seconds), {"temp0": 9}) for seconds in (-1, 3600)])

    body = get_readings(end_time=offset_time(hours=1)).json

    assert (body["items"], body["summary"]) == ([], None)


def test_intervals_are_counted_from_the_start_of_the_range(factory, device, get_readings):
    save_report(factory, device, offset_time(minutes=70), temp0=4)

    response = get_readings(start_time=offset_time(minutes=30), intervalSec=3600)

    assert response.json["items"][0]["startedAt"] == "2027-01-08T12:30:00Z"


@pytest.mark.parametrize(("hours", "expected"), [(6, 300), (25, 300), (26, 600), (8760, 105_300)])
def test_default_interval_gives_at_most_300_items(get_readings, hours, expected):
    assert get_readings(end_time=offset_time(hours=hours)).json["intervalSec"] == expected


def test_short_excursion_shows_in_the_longest_range(factory, device, get_readings):
    save_reports(
        factory, device, [(offset_time(seconds=index), {"temp0": value}) for index, value in enumerate([4, 30, 4])]
    )

    response = get_readings("temp", datetime(1970, 1, 1, tzinfo=UTC), datetime(2199, 1, 1, tzinfo=UTC))

    assert [item["maximum"] for item in response.json["items"]] == [30]


def test_summary_covers_only_the_newest_unit(factory, device, get_readings):
    save_report(factory, device, adc0=4095)
    update_channel(factory, device, "adc", scale_max=7, unit="bar")
    save_report(factory, device, offset_time(minutes=5), adc0=4095)

    assert get_readings("adc").json["summary"] == {"minimum": 7, "average": 7, "maximum": 7, "unit": "bar"}


@pytest.mark.parametrize(
    ("arguments", "field_name"),
    [
        ({"end_time": offset_time()}, "to"),
        ({"intervalSec": 450}, "intervalSec"),
        ({"intervalSec": 300, "end_time": offset_time(days=365)}, "intervalSec"),
        ({"kind": "relay"}, "id"),
    ],
)
def test_invalid_request_names_its_field(get_readings, arguments, field_name):
    response = get_readings(**arguments)

    assert list(get_field_errors(response)) == [field_name]


def test_non_member_gets_404(get_readings, non_member):
    assert get_readings(client=non_member).status_code == 404


def test_guest_reads_the_test_device(factory, guest, shared_device):
    save_report(factory, shared_device, temp0=22)
    time_range = {"from": "2027-01-08T00:00:00Z", "to": "2027-01-09T00:00:00Z"}

    response = guest.get(f"/channels/{get_channel_id(shared_device, 'temp')}/readings", **time_range)

    assert response.json["summary"]["average"] == 22
