"""Each function injects one fault into a running workload, and ends it before it returns."""

import os
import signal
import subprocess
import time
from contextlib import contextmanager
from functools import partial

from psycopg import sql
from sqlalchemy.orm import Session

from dev.server.database import connect_to_server
from farpanel.runtime.jobs import JobQueue
from farpanel.services.device_locks import lock_devices
from fault_tests.support.fault_proxy import FaultMode
from fault_tests.support.polling import wait_until

FAULT_DURATION_SECONDS = 4
CONNECTION_DROP_COUNT = 10
FAILURE_LOG_TEXT_BY_GATEWAY = {"relay_server": "command_id=", "push_gateway": "medium=push", "smtp": "medium=email"}


def list_child_pids(process):
    output = subprocess.run(["pgrep", "-P", str(process.pid)], capture_output=True).stdout
    return [int(pid) for pid in output.split()]


@contextmanager
def hold_gateway_call(proxy, mode):
    """Enter the block while a server process waits for the gateway's response."""
    with proxy.inject_fault(mode):
        wait_until(lambda: proxy.faulted_connection_count, "a call to the gateway")
        yield


def sigkill_api(harness, _workload):
    with hold_gateway_call(harness.relay_server, FaultMode.DROP_RESPONSE):
        harness.cluster.api.kill()
    harness.cluster.api.start()


def sigkill_gunicorn_workers(harness, _workload):
    wait_until(lambda: list_child_pids(harness.cluster.api), "the gunicorn workers to start")
    for pid in list_child_pids(harness.cluster.api):
        os.kill(pid, signal.SIGKILL)


def sigkill_schedulers(harness, _workload):
    for scheduler in harness.cluster.schedulers:
        scheduler.kill()
    time.sleep(FAULT_DURATION_SECONDS)
    for scheduler in harness.cluster.schedulers:
        scheduler.start()


def sigkill_workers(harness, _workload):
    with hold_gateway_call(harness.push_gateway, FaultMode.HANG), hold_gateway_call(harness.smtp, FaultMode.HANG):
        for worker in harness.cluster.workers:
            worker.restart()


def sigkill_queue_process(harness, _workload):
    worker = harness.cluster.workers[0]
    wait_until(lambda: len(list_child_pids(worker)) >= len(JobQueue), "the queue processes to start")
    os.kill(list_child_pids(worker)[-1], signal.SIGKILL)
    wait_until(lambda: not worker.is_running, "the worker to exit, so that a service manager restarts it")
    worker.restart()


def duplicate_batches(harness, workload):
    alarm_count = len(workload.list_expected_alarms())
    harness.webhook.duplicates_batches = True
    time.sleep(FAULT_DURATION_SECONDS)
    wait_until(lambda: len(workload.list_expected_alarms()) > alarm_count + 1, "an excursion in a duplicated batch")
    harness.webhook.duplicates_batches = False


def restart_broker(harness, _workload):
    harness.cluster.broker.kill()
    time.sleep(FAULT_DURATION_SECONDS)
    harness.cluster.broker.start()


def suspend_broker(harness, _workload):
    harness.cluster.broker.signal_group(signal.SIGSTOP)
    try:
        wait_for_log_text(harness, "Timeout reading from")
    finally:
        harness.cluster.broker.signal_group(signal.SIGCONT)


def drop_database_connections(harness, _workload):
    statement = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s"
    with connect_to_server(harness.engine.url) as connection:
        for _ in range(CONNECTION_DROP_COUNT):
            connection.execute(statement, [harness.engine.url.database])
            time.sleep(FAULT_DURATION_SECONDS / CONNECTION_DROP_COUNT)


def refuse_database_connections(harness, workload):
    statement, database = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}"), sql.Identifier(harness.engine.url.database)
    with connect_to_server(harness.engine.url) as connection:
        connection.execute(statement.format(database, False))
        drop_database_connections(harness, workload)
        connection.execute(statement.format(database, True))


def abandon_device_locks(harness, workload):
    """A host that loses power leaves its transaction open, because PostgreSQL sees no disconnect."""
    with Session(harness.engine) as session:
        lock_devices(session, workload.device_ids)
        command_count = len(workload.list_commands())
        try:
            wait_until(lambda: len(workload.list_commands()) > command_count, "PostgreSQL to release the locks")
        finally:
            session.invalidate()


def fail_gateway(gateway_name, mode, harness, _workload):
    with getattr(harness, gateway_name).inject_fault(mode):
        wait_for_log_text(harness, FAILURE_LOG_TEXT_BY_GATEWAY[gateway_name])
        time.sleep(FAULT_DURATION_SECONDS)


def wait_for_log_text(harness, text):
    initial_count = harness.cluster.read_logs().count(text)
    wait_until(lambda: harness.cluster.read_logs().count(text) > initial_count, f"{text!r} in the logs")


FAULTS = {
    fault.__name__: fault
    for fault in (
        sigkill_api,
        sigkill_gunicorn_workers,
        sigkill_schedulers,
        sigkill_workers,
        sigkill_queue_process,
        duplicate_batches,
        restart_broker,
        suspend_broker,
        drop_database_connections,
        refuse_database_connections,
        abandon_device_locks,
    )
} | {
    f"{gateway_name}_{mode}": partial(fail_gateway, gateway_name, mode)
    for gateway_name in FAILURE_LOG_TEXT_BY_GATEWAY
    for mode in FaultMode
    # An SMTP client waits for the greeting, so a dropped response equals a hang.
    if (gateway_name, mode) != ("smtp", FaultMode.DROP_RESPONSE)
}
