"""Each fault runs once, during its own workload. Each test checks one guarantee afterwards."""

from collections import Counter
from datetime import datetime

import pytest
from sqlalchemy import func, select

from dev.simulator.servers import run_thread
from farpanel.domain.enums import CommandStatus
from farpanel.models import Command, Reading
from fault_tests.support.account import TEMPERATURE_THRESHOLD
from fault_tests.support.faults import FAULTS
from fault_tests.support.polling import poll_until_equal
from fault_tests.support.workload import Workload


@pytest.fixture(scope="module", params=FAULTS)
def workload(request, harness):
    workload = Workload(harness)
    with run_thread(workload.live_state.run_until_stopped, workload.live_state.request_stop):
        with workload.run_traffic():
            FAULTS[request.param](harness, workload)
        yield workload


def test_each_accepted_report_is_stored_once(harness, workload):
    for module in workload.modules:
        [stored_count] = harness.query_values(
            select(func.sum(Reading.temp0_count)).filter_by(device_id=module.device_id)
        )

        assert stored_count == len(module.list_accepted_reports())


def test_each_expected_alarm_exists_once(workload):
    def list_stored_alarms():
        return sorted((str(alarm.device_id), alarm.started_at) for alarm in workload.list_alarms())

    expected = sorted((module.device_id, started_at) for module, started_at, _ in workload.list_expected_alarms())

    assert poll_until_equal(list_stored_alarms, expected) == expected


def test_each_alarm_is_pushed(workload):
    alarm_ids = {str(alarm.id) for alarm in workload.list_alarms()}

    assert poll_until_equal(workload.account.get_pushed_alarm_ids, alarm_ids) == alarm_ids


def test_each_alarm_is_emailed(workload):
    def list_alarms_without_email():
        bodies = [email.body for email in workload.account.list_emails()]
        return [
            (module.serial, started_at)
            for module, started_at, temperature in workload.list_expected_alarms()
            if not any(module.serial in body and f" {temperature} °C" in body for body in bodies)
        ]

    assert poll_until_equal(list_alarms_without_email, []) == []


def test_no_command_stays_pending(workload):
    assert poll_until_equal(lambda: len(workload.list_commands(Command.status == CommandStatus.PENDING)), 0) == 0


def test_no_command_is_sent_twice(workload):
    request_counts = Counter(command.id for command, _ in workload.list_command_requests())

    assert set(request_counts.values()) == {1}


def test_no_command_can_run_after_its_deadline(workload):
    for command, body in workload.list_command_requests():
        assert command.sent_at < command.expires_at == datetime.fromisoformat(body["expiresAt"])


def test_exactly_the_executed_commands_are_acknowledged(workload):
    acknowledged_commands = workload.list_commands(Command.acked_at.is_not(None))

    assert {command.id for command in acknowledged_commands} == workload.get_executed_command_ids()


def test_live_client_shows_the_state_of_the_modules(workload):
    def get_displayed_state(module):
        relay, temperature = (
            workload.live_state.channel_states[module.channel_ids[kind]] for kind in ("relay", "temp")
        )
        return relay["on"], temperature["value"], temperature["inAlarm"]

    reports = [module.simulated.measure_values() for module in workload.modules]
    expected = [(report["relay"][0], report["temp"], report["temp"] > TEMPERATURE_THRESHOLD) for report in reports]

    assert poll_until_equal(lambda: list(map(get_displayed_state, workload.modules)), expected) == expected


def test_no_request_raised_an_unhandled_exception(workload):
    assert "Exception on /" not in workload.harness.cluster.read_logs("api")


def test_logs_hold_no_token(workload):
    logs = workload.harness.cluster.read_logs()

    assert [token for token in (workload.account.token, workload.account.push_token) if token in logs] == []
