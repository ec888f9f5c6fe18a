"""Generated values replace fields of a valid request, so that they reach the services behind the validation."""

from functools import cache

import hypothesis
import pytest
from hypothesis import strategies as st

from tests.support.openapi import get_operation
from tests.support.route_table import ROWS
from tests.support.schema_values import JSON_VALUES, create_valid_value_strategy

USER_ROWS = [row for row in ROWS if row.route != "POST /relay-server/events"]
ROWS_WITH_FIELDS = [row for row in USER_ROWS if get_operation(row.route).get_field_schemas()]
ROWS_WITHOUT_FIELDS = [row for row in USER_ROWS if row not in ROWS_WITH_FIELDS]


@cache
def create_changed_fields_strategy(operation):
    valid_fields = st.one_of(
        st.tuples(st.just(name), create_valid_value_strategy(schema))
        for name, schema in operation.get_field_schemas().items()
    )
    arbitrary_fields = st.dictionaries(
        st.sampled_from(list(operation.get_field_schemas())), JSON_VALUES, min_size=1, max_size=1
    )
    return st.tuples(st.lists(valid_fields, min_size=1, max_size=3).map(dict), arbitrary_fields)


@pytest.mark.parametrize("row", ROWS_WITH_FIELDS, ids=lambda row: row.route)
def test_generated_fields_get_a_documented_response_and_break_no_later_work(scenario, webhook, scheduler, row):
    operation = get_operation(row.route)

    # An example depends on the rows of earlier ones, so it cannot be shrunk.
    @hypothesis.settings(max_examples=12, phases=[hypothesis.Phase.generate])
    @hypothesis.given(create_changed_fields_strategy(operation))
    def send_generated_requests(all_changed_fields):
        # An hour ends the rate limit windows and the pending commands of the previous example.
        webhook.post_report_after(scenario.device, 3600, adc=[4095, 1], ct=[0.5, 0])
        for changed_fields in all_changed_fields:
            operation.validate_response(scenario.send_request(row.route, row.fields, changed_fields))

    send_generated_requests()
    scheduler.advance_clock(seconds=60)

    assert scenario.send_request("GET /devices/{device_id}").status_code == 200
    assert scenario.send_request("GET /devices/{device_id}/history").status_code == 200
    assert scenario.send_request("GET /devices/{device_id}/sparklines").status_code == 200


@pytest.mark.parametrize("row", ROWS_WITHOUT_FIELDS, ids=lambda row: row.route)
def test_request_without_fields_gets_a_documented_response(scenario, scheduler, row):
    scheduler.run_due_work()

    get_operation(row.route).validate_response(scenario.send_request(row.route))
