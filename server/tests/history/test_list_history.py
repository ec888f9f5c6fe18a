from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.clock import START_TIME
from tests.support.factory import get_channel_id
from tests.support.records import build_command_rows, build_entry, offset_time, update_channel
from tests.support.responses import get_field_errors


def get_history(client, device, **query):
    return client.get(f"/devices/{device.id}/history", **query)


def get_ids(response):
    return [item["id"] for item in response.json["items"]]


def save_entries(factory, device, times, **fields):
    """Return the ids of the new entries, newest first."""
    entries = [build_entry(device, created_at=time, **fields) for time in times]
    factory.save_rows(*entries)
    return [entry.id for entry in reversed(entries)]


def test_page_holds_the_newest_50_entries(factory, owner, device):
    entry_ids = save_entries(factory, device, [offset_time(seconds=index) for index in range(51)])

    assert get_ids(get_history(owner, device)) == entry_ids[:50]


def test_paging_while_rows_arrive_neither_repeats_nor_skips(factory, owner, device):
    entry_ids = save_entries(factory, device, [offset_time(seconds=index // 40) for index in range(120)])
    pages = [get_history(owner, device)]

    while cursor := pages[-1].json["nextCursor"]:
        save_entries(factory, device, [offset_time(seconds=2), offset_time(seconds=3)])
        pages.append(get_history(owner, device, cursor=cursor))

    assert [entry_id for page in pages for entry_id in get_ids(page)] == entry_ids


def test_entries_of_other_devices_are_excluded(factory, owner, device, shared_device):
    save_entries(factory, shared_device, [START_TIME])

    assert get_ids(get_history(owner, device)) == []


def test_command_entry_has_its_user_channel_and_result(factory, owner, operator, device):
    factory.save_rows(*build_command_rows(device, operator, status="timeout"))

    [item] = get_history(owner, device).json["items"]

    assert (item["userName"], item["channel"]["name"], item["command"]["status"]) == ("Operator", "Relay 1", "timeout")


def test_entry_shows_the_current_channel_texts(factory, owner, device):
    factory.save_rows(*build_command_rows(device, owner))
    update_channel(factory, device, "relay", name="Heater", on_text="Heating")

    channel = get_history(owner, device).json["items"][0]["channel"]

    assert (channel["name"], channel["onText"]) == ("Heater", "Heating")


def test_deleted_account_is_shown_as_deleted_user(factory, owner, device):
    factory.save_rows(build_entry(device, "ownershipTransferred", user_id=uuid4(), target_user_id=owner.user.id))

    [item] = get_history(owner, device).json["items"]

    assert (item["userName"], item["targetUserName"]) == ("deleted user", "Owner")


def test_test_device_shows_a_signed_in_user_as_guest_without_an_id(factory, owner, guest, shared_device):
    factory.save_rows(*build_command_rows(shared_device, owner))

    response = get_history(guest, shared_device)

    assert response.json["items"][0]["userName"] == "Guest"
    assert str(owner.user.id) not in response.text


def test_event_without_a_user_has_no_name_on_the_test_device(factory, guest, shared_device):
    save_entries(factory, shared_device, [START_TIME])

    assert get_history(guest, shared_device).json["items"][0]["userName"] is None


def test_channel_filter_returns_only_that_channel(factory, owner, device):
    channel_id = get_channel_id(device, "relay")
    entry_ids = save_entries(factory, device, [START_TIME], channel_id=channel_id)
    save_entries(factory, device, [START_TIME], channel_id=get_channel_id(device, "relay", 1))

    assert get_ids(get_history(owner, device, channelId=channel_id)) == entry_ids


def test_channel_filter_refuses_a_channel_of_another_device(guest, device, shared_device):
    assert get_history(guest, shared_device, channelId=get_channel_id(device, "relay")).status_code == 404


@pytest.mark.parametrize(
    ("start_time", "end_time", "hour_count"),
    [
        ("2026-03-29T00:00:00+01:00", "2026-03-30T00:00:00+02:00", 23),
        ("2026-10-25T00:00:00+02:00", "2026-10-26T00:00:00+01:00", 25),
    ],
)
def test_date_filter_covers_a_day_on_which_clocks_change(factory, owner, device, start_time, end_time, hour_count):
    times = [datetime.fromisoformat(start_time) + timedelta(hours=hours) for hours in range(-1, hour_count + 1)]
    entry_ids = save_entries(factory, device, times)

    assert get_ids(get_history(owner, device, **{"from": start_time, "to": end_time})) == entry_ids[1:-1]


@pytest.mark.parametrize(
    ("query", "field_name"),
    [
        ({"cursor": "page-2"}, "cursor"),
        ({"from": "2027-01-08T00:00:00"}, "from"),
        ({"from": "2027-01-08T00:00:00Z", "to": "2027-01-07T00:00:00Z"}, "to"),
    ],
)
def test_invalid_query_names_its_field(owner, device, query, field_name):
    response = get_history(owner, device, **query)

    assert list(get_field_errors(response)) == [field_name]


def test_non_member_gets_404(non_member, device):
    assert get_history(non_member, device).status_code == 404
