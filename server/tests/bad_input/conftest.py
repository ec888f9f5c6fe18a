import logging

import pytest

from tests.support.route_scenario import RouteScenario


@pytest.fixture
def scenario(owner, online_device, factory, gateways):
    return RouteScenario(owner, owner, online_device, factory, gateways)


@pytest.fixture(autouse=True)
def forbid_error_logs(caplog):
    """Scheduler steps and jobs log the exception of one row instead of raising it."""
    yield
    assert [record.getMessage() for record in caplog.get_records("call") if record.levelno >= logging.ERROR] == []
