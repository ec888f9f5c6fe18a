import pytest

from farpanel.models import Command, HistoryEntry
from tests.support.records import build_command_rows, build_entry, count_rows, offset_time


def save_later_entries(factory, device, entry_count):
    factory.save_rows(*(build_entry(device, created_at=offset_time(seconds=1)) for _ in range(entry_count)))


def test_test_device_keeps_its_newest_200_entries(factory, guest, shared_device, scheduler):
    save_later_entries(factory, shared_device, 200)
    factory.save_rows(build_entry(shared_device), build_entry(shared_device))

    scheduler.run_due_work()

    assert count_rows(factory, HistoryEntry) == 200
    assert guest.get(f"/devices/{shared_device.id}/history", to=offset_time(seconds=1).isoformat()).json["items"] == []


def test_other_devices_are_not_trimmed(factory, owner, device, shared_device, scheduler):
    factory.save_rows(*build_command_rows(device, owner))
    save_later_entries(factory, device, 200)
    save_later_entries(factory, shared_device, 201)

    scheduler.advance_clock(minutes=2)

    assert (count_rows(factory, HistoryEntry), count_rows(factory, Command)) == (401, 1)


@pytest.mark.parametrize(("later_entry_count", "expected_count"), [(199, 1), (200, 0)])
def test_command_is_deleted_with_its_entry(factory, guest, shared_device, scheduler, later_entry_count, expected_count):
    factory.save_rows(*build_command_rows(shared_device, guest))
    factory.save_rows(build_entry(shared_device, created_at=offset_time(seconds=-1)))
    save_later_entries(factory, shared_device, later_entry_count)

    scheduler.advance_clock(minutes=2)

    assert count_rows(factory, Command) == expected_count


def test_recent_command_can_be_fetched_after_its_entry_is_trimmed(factory, guest, shared_device, scheduler):
    command, entry = build_command_rows(shared_device, guest)
    factory.save_rows(command, entry)
    save_later_entries(factory, shared_device, 200)

    scheduler.advance_clock(seconds=11)

    assert guest.get(f"/commands/{command.id}").status_code == 200
