import pytest

from tests.support.openapi import OPERATIONS, remove_parameter_names
from tests.support.route_scenario import RouteScenario
from tests.support.route_table import CALLERS, OK, ROWS, TEST_DEVICE_CALLERS, TEST_DEVICE_ROWS


def get_status(response):
    return OK if response.status_code // 100 == 2 else response.status_code


@pytest.fixture
def create_scenario(anonymous, factory, gateways, webhook, scheduler):
    """Each scenario has its own accounts and device, so that no request depends on an earlier one."""
    scheduler.run_due_work()

    def create_for_caller(caller_name, device=None):
        owner = factory.create_account()
        device = device or factory.create_device(owner)
        webhook.post_report(device)
        callers = {"anonymous": anonymous, "guest": factory.create_guest(), "owner": owner}
        caller = callers.get(caller_name) or factory.create_account()
        if caller_name == "operator":
            factory.add_operator(device, caller)
        return RouteScenario(caller, owner, device, factory, gateways)

    return create_for_caller


@pytest.mark.parametrize("row", ROWS, ids=lambda row: row.route)
def test_route_admits_only_its_permitted_callers(create_scenario, row):
    statuses = {name: get_status(create_scenario(name).send_request(row.route, row.fields)) for name in CALLERS}

    assert statuses == dict(zip(CALLERS, row.expected_statuses, strict=True))


@pytest.mark.parametrize("row", TEST_DEVICE_ROWS, ids=lambda row: row.route)
def test_anyone_can_only_view_and_command_the_test_device(create_scenario, shared_device, row):
    scenarios = [create_scenario(name, shared_device) for name in TEST_DEVICE_CALLERS]

    statuses = tuple(get_status(scenario.send_request(row.route, row.fields)) for scenario in scenarios)

    assert statuses == row.expected_statuses


def test_every_route_of_the_openapi_file_has_a_row():
    assert {remove_parameter_names(row.route) for row in ROWS} == OPERATIONS.keys()
