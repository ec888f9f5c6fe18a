from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from farpanel.domain.enums import ExportStatus
from farpanel.models import Export
from farpanel.worker import THREADS_PER_QUEUE
from fault_tests.support.account import ALARM_TEMPERATURE, Account, ClaimedModule
from fault_tests.support.fault_proxy import FaultMode
from fault_tests.support.polling import wait_until


def request_export(module):
    now = datetime.now(UTC)
    time_range = {"from": (now - timedelta(days=1)).isoformat(), "to": now.isoformat()}
    module.account.call_api("POST", f"{module.path}/exports", {"kind": "readings", "timeZone": "UTC", **time_range})


def test_alarm_is_notified_while_exports_block_every_background_thread(harness):
    thread_count = THREADS_PER_QUEUE * len(harness.cluster.workers)
    modules = [ClaimedModule(Account(harness)) for _ in range(thread_count)]
    account = modules[0].account
    email_count = len(account.list_emails())

    with harness.object_store.inject_fault(FaultMode.HANG):
        for module in modules:
            request_export(module)
        wait_until(lambda: harness.object_store.faulted_connection_count >= thread_count, "the uploads to start")
        modules[0].report_temperature(ALARM_TEMPERATURE)
        wait_until(account.get_pushed_alarm_ids, "the push")
        wait_until(lambda: len(account.list_emails()) > email_count, "the e-mail")

        assert harness.query_values(select(Export.status)) == [ExportStatus.RUNNING] * thread_count
