from sqlalchemy import text

from farpanel.models import HourlyReading, Reading
from farpanel.services.device_locks import lock_device
from farpanel.services.readings.maintenance import purge_readings
from tests.support.clock import START_TIME
from tests.support.records import count_rows, offset_time, save_report, save_reports


def test_reading_is_kept_for_three_years(factory, device, scheduler):
    save_report(factory, device, START_TIME.replace(year=START_TIME.year - 3), temp0=4)

    scheduler.run_due_work()

    assert count_rows(factory, Reading) == 1


def test_readings_older_than_three_years_are_deleted(factory, device, scheduler):
    save_reports(factory, device, [(offset_time(days=days), {"temp0": 4}) for days in (-1200, -1097, -1, 0)])

    scheduler.run_due_work()

    assert (count_rows(factory, Reading), count_rows(factory, HourlyReading)) == (2, 1)


def test_readings_of_a_deleted_device_are_deleted(factory, owner, device, shared_device, scheduler):
    save_reports(factory, device, [(offset_time(days=days), {"temp0": 4}) for days in (-100, -1, 0)])
    save_report(factory, shared_device, temp0=22)
    scheduler.run_due_work()
    owner.delete(f"/devices/{device.id}")

    scheduler.run_due_work()

    assert (count_rows(factory, Reading), count_rows(factory, HourlyReading)) == (1, 0)


def test_purge_does_not_need_the_device_lock(factory, device):
    save_report(factory, device, offset_time(days=-1100), temp0=4)

    with factory.open_context() as ingest_context, factory.open_context() as context:
        lock_device(ingest_context.session, device.id)
        context.session.execute(text("SET lock_timeout = '1s'"))
        purge_readings(context)

    assert count_rows(factory, Reading) == 0
