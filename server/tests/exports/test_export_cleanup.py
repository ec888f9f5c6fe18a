import pytest

from farpanel.gateways.file_storage import FileStorageError
from farpanel.models import Export, User
from tests.support.records import count_rows


@pytest.mark.parametrize(("hours", "expected"), [(23, ("done", 1)), (24, ("expired", 0))])
def test_file_is_deleted_after_24_hours(owner, export_id, scheduler, gateways, hours, expected):
    scheduler.run_due_work()

    scheduler.advance_clock(hours=hours)

    assert (owner.get(f"/exports/{export_id}").json["status"], len(gateways.file_storage.list_keys())) == expected


def test_row_is_deleted_a_week_after_its_file(factory, export_file, scheduler):
    export_file("alarms")
    scheduler.advance_clock(days=1)

    scheduler.advance_clock(days=7)

    assert count_rows(factory, Export) == 0


def test_file_is_deleted_with_its_device(factory, owner, device, export_file, scheduler, gateways):
    export_file("alarms")
    owner.delete(f"/devices/{device.id}")

    scheduler.run_due_work()

    assert (gateways.file_storage.list_keys(), count_rows(factory, Export)) == ([], 0)


def test_file_is_deleted_with_its_account(factory, operator, export_file, scheduler, gateways):
    export_file("alarms", client=operator)
    with factory.open_context() as context:
        context.session.delete(context.session.get(User, operator.user.id))
        context.session.commit()

    scheduler.run_due_work()

    assert gateways.file_storage.list_keys() == []


def test_pending_export_of_a_deleted_device_leaves_nothing(factory, owner, device, export_id, scheduler, gateways):
    owner.delete(f"/devices/{device.id}")

    scheduler.run_due_work()

    assert (gateways.file_storage.list_keys(), count_rows(factory, Export)) == ([], 0)


def test_failed_deletion_is_retried(export_file, scheduler, gateways):
    export_file("alarms")
    gateways.file_storage.error = FileStorageError("connection refused")
    scheduler.advance_clock(days=1)
    gateways.file_storage.error = None

    scheduler.advance_clock(minutes=5)

    assert gateways.file_storage.list_keys() == []
