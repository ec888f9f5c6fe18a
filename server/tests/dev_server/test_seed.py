from datetime import timedelta

import pytest

from dev.server.seed.accounts import OWNER, PASSWORD
from dev.server.seed.database import seed_database_if_empty
from dev.server.seed.modules import COLD_ROOM_MODULE, GREENHOUSE_MODULE, TEST_MODULE
from dev.server.simulator_state import load_modules
from dev.simulator.registry import ModuleRegistry
from tests.support.api_client import ApiClient

CREDENTIALS = {"email": OWNER.email, "password": PASSWORD}


@pytest.fixture
def seeded_owner(app, context_factory, anonymous):
    with context_factory.open_context() as context:
        seed_database_if_empty(context)
    return ApiClient(app, anonymous.post("/auth/sign-in", CREDENTIALS).json["token"])


def test_readings_reach_the_peak_values_of_the_alarms(seeded_owner, clock):
    alarms = seeded_owner.get("/alarms").json["items"]
    channel = alarms[0]["channel"]
    peak_values = [alarm["peakValue"] for alarm in alarms if alarm["channel"] == channel]
    time_range = {"from": (clock() - timedelta(days=31)).isoformat(), "to": clock().isoformat()}

    summary = seeded_owner.get(f"/channels/{channel['id']}/readings", **time_range).json["summary"]

    assert (summary["minimum"], summary["maximum"]) == (min(peak_values), max(peak_values))


@pytest.mark.usefixtures("seeded_owner")
def test_online_modules_continue_from_their_last_stored_report(context_factory):
    events = []

    with context_factory.open_context() as context:
        load_modules(context, ModuleRegistry(events.extend))

    reports = {event["serial"]: event for event in events}
    assert reports.keys() == {TEST_MODULE.serial, COLD_ROOM_MODULE.serial, GREENHOUSE_MODULE.serial}
    assert reports[COLD_ROOM_MODULE.serial]["temp"] == pytest.approx(9.2, abs=0.4)


@pytest.mark.usefixtures("shared_device")
def test_database_with_a_device_is_not_seeded(context_factory, anonymous):
    with context_factory.open_context() as context:
        seed_database_if_empty(context)

    assert anonymous.post("/auth/sign-in", CREDENTIALS).status_code == 401
