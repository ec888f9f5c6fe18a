from unittest.mock import patch

import pytest
from sqlalchemy import event, text

from farpanel.gateways.file_storage import FileStorageError
from farpanel.services.exports.writing import lease_due_exports, run_export


@pytest.fixture
def get_export(owner, export_id):
    return lambda: owner.get(f"/exports/{export_id}").json


@pytest.fixture
def kill_worker_during_upload(scheduler, gateways):
    def run_until_upload():
        with patch.object(gateways.file_storage, "upload_file", side_effect=SystemExit), pytest.raises(SystemExit):
            scheduler.run_due_work()

    return run_until_upload


def test_progress_rises_while_the_file_is_written(factory, export_id, get_export):
    progress_values = []

    with factory.open_context() as context:
        event.listen(context.session, "after_commit", lambda _: progress_values.append(get_export()["progress"]))
        run_export(context, export_id)

    assert progress_values == sorted(progress_values)
    assert (progress_values[0], progress_values[-1], len(set(progress_values))) == (0, 1, 20)


def test_storage_failure_is_reported(gateways, scheduler, get_export):
    gateways.file_storage.error = FileStorageError("bucket not found")

    scheduler.run_due_work()

    assert get_export()["status"] == "failed"


def test_export_survives_a_lost_broker_message(factory, scheduler, get_export):
    with factory.open_context() as context:
        lease_due_exports(context)

    scheduler.advance_clock(seconds=30)

    assert get_export()["status"] == "done"


def test_export_survives_a_killed_worker(scheduler, get_export, kill_worker_during_upload):
    kill_worker_during_upload()

    scheduler.advance_clock(minutes=5)

    assert get_export()["status"] == "done"


def test_export_survives_a_dropped_database_connection(factory, gateways, scheduler, export_id, get_export):
    def drop_connection(*_arguments):
        context.session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    with factory.open_context() as context, patch.object(gateways.file_storage, "upload_file", drop_connection):
        run_export(context, export_id)

    scheduler.advance_clock(minutes=5)

    assert get_export()["status"] == "done"


def test_export_is_not_restarted_during_its_lease(scheduler, get_export, kill_worker_during_upload):
    kill_worker_during_upload()

    scheduler.advance_clock(minutes=4)

    assert get_export()["status"] == "running"


def test_export_fails_after_three_killed_workers(scheduler, clock, get_export, kill_worker_during_upload):
    for _ in range(3):
        kill_worker_during_upload()
        clock.advance(minutes=5)

    scheduler.run_due_work()

    assert get_export()["status"] == "failed"


def test_duplicate_job_does_not_start_a_second_attempt(factory, gateways, export_id, kill_worker_during_upload):
    kill_worker_during_upload()

    with factory.open_context() as context:
        run_export(context, export_id)

    assert gateways.file_storage.list_keys() == []


def test_failure_of_a_superseded_attempt_is_ignored(gateways, scheduler, get_export):
    def stall_upload(*_arguments):
        upload_patch.stop()
        scheduler.advance_clock(minutes=5)
        raise FileStorageError("upload timed out")

    upload_patch = patch.object(gateways.file_storage, "upload_file", stall_upload)
    upload_patch.start()

    scheduler.run_due_work()

    assert get_export()["status"] == "done"
