from datetime import timedelta

import pytest

from farpanel.domain.reports import Disconnect, Report, is_contact_current, select_new_events
from tests.support.clock import START_TIME


def build_reports(offsets_seconds):
    return [Report(START_TIME + timedelta(seconds=offset), []) for offset in offsets_seconds]


@pytest.mark.parametrize(
    ("offsets_seconds", "expected"),
    [([1, 2], [1, 2]), ([0], []), ([-1, 1], [1]), ([1, 1], [1]), ([3, 1, 2, 4], [3, 4])],
)
def test_report_counts_only_if_it_is_newer_than_all_before_it(offsets_seconds, expected):
    assert select_new_events(build_reports(offsets_seconds), START_TIME) == build_reports(expected)


def test_first_report_counts_at_any_age():
    assert select_new_events(build_reports([-86400]), None) == build_reports([-86400])


def test_disconnect_does_not_hide_an_older_report():
    events = [Disconnect(START_TIME + timedelta(seconds=2)), *build_reports([1])]

    assert select_new_events(events, START_TIME) == events


@pytest.mark.parametrize(("age_seconds", "expected"), [(-30, True), (89.999, True), (90, False)])
def test_contact_is_current_for_90_seconds(age_seconds, expected):
    assert is_contact_current(START_TIME, START_TIME + timedelta(seconds=age_seconds)) == expected
