"""1,000 devices go offline, and reach their offline alarm, at the deadline of commands on other devices."""

import time
from datetime import UTC, datetime
from types import SimpleNamespace

import pytest
from sqlalchemy import func, select, update

from farpanel.domain.alarms import OFFLINE_ALARM_DELAY
from farpanel.domain.clock import get_utc_now
from farpanel.domain.enums import CommandStatus, ConnectionType
from farpanel.models import Command, Device, Notification, User
from farpanel.runtime.gateways import create_gateways
from farpanel.services.context import ServiceContextFactory
from farpanel.services.devices.creation import add_device
from fault_tests.support.account import Account, ClaimedModule
from fault_tests.support.polling import poll_until_equal, wait_until

OFFLINE_DEVICE_COUNT = 1000
COMMAND_COUNT = 5


def create_devices(harness, account):
    settings = harness.cluster.settings
    context_factory = ServiceContextFactory(settings, create_gateways(settings), get_utc_now)
    with context_factory.open_context() as context:
        owner = context.session.get_one(User, account.user_id)
        for index in range(OFFLINE_DEVICE_COUNT):
            serial = f"{index:012X}"
            add_device(context, serial=serial, name=serial, firmware="1.0", conn_type=ConnectionType.MODEM, owner=owner)
        context.session.commit()
    context_factory.engine.dispose()


@pytest.fixture(scope="module")
def outage(harness):
    offline_account, other_account = Account(harness), Account(harness)
    create_devices(harness, offline_account)
    modules = [ClaimedModule(other_account, drop_acks=True) for _ in range(COMMAND_COUNT)]
    wait_until(lambda: all(module.list_accepted_reports() for module in modules), "the modules to come online")
    commands = [module.post_command(1) for module in modules]

    time.sleep(max(0, (datetime.fromisoformat(commands[0]["expiresAt"]) - datetime.now(UTC)).total_seconds()))
    with harness.engine.begin() as connection:
        statement = update(Device).filter_by(owner_id=offline_account.user_id)
        connection.execute(statement.values(online=True, last_seen=datetime.now(UTC) - OFFLINE_ALARM_DELAY))
    wait_until(lambda: len(offline_account.get_pushed_alarm_ids()) >= OFFLINE_DEVICE_COUNT, "the offline pushes")
    return SimpleNamespace(account=offline_account, command_ids=[command["id"] for command in commands])


def test_commands_time_out_without_waiting_for_the_offline_alarms(harness, outage, record_property):
    commands = harness.query_values(select(Command).where(Command.id.in_(outage.command_ids)))
    [last_alarm_raised_at] = harness.query_values(
        select(func.max(Notification.created_at)).filter_by(user_id=outage.account.user_id)
    )
    record_property("max_timeout_delay", max(command.done_at - command.expires_at for command in commands))

    assert {command.status for command in commands} == {CommandStatus.TIMEOUT}
    assert max(command.done_at for command in commands) < last_alarm_raised_at


def test_each_offline_device_has_one_alarm(outage):
    assert len(outage.account.get_pushed_alarm_ids()) == OFFLINE_DEVICE_COUNT


def test_each_offline_device_is_reported_by_email(outage):
    def count_reported_devices():
        return len({email.subject for email in outage.account.list_emails() if "offline" in email.subject})

    assert poll_until_equal(count_reported_devices, OFFLINE_DEVICE_COUNT) == OFFLINE_DEVICE_COUNT
