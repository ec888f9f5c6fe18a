from uuid import uuid4

import pytest

from tests.support.records import build_alarm, offset_time


def test_row_says_who_acknowledged_when_and_why(factory, device, operator, export_rows):
    acknowledgement = {"ack_by": operator.user.id, "ack_at": offset_time(minutes=2), "note": 'Door "B" open,\nclosed'}
    factory.save_rows(
        build_alarm(device, cleared_at=offset_time(seconds=450), clear_reason="normal", **acknowledgement)
    )

    assert export_rows("alarms", timeZone="Asia/Kolkata") == [
        {
            "Started": "2027-01-08 17:30:00+05:30",
            "Ended": "2027-01-08 17:37:30+05:30",
            "Duration (min)": 7.5,
            "Channel": "Temperature",
            "Condition": "Above",
            "Limit": -18,
            "Peak value": -12.5,
            "Unit": "°C",
            "Status": "Back to normal",
            "Ended by": "",
            "Acknowledged by": "Operator",
            "Acknowledged at": "2027-01-08 17:32:00+05:30",
            "Note": 'Door "B" open,\nclosed',
        }
    ]


@pytest.mark.parametrize("prefix", ["=", "+", "-", "@", "\t", "\r"])
def test_name_and_note_that_look_like_formulas_are_text(factory, device, export_rows, prefix):
    user = factory.create_account(f"{prefix}A1").user
    factory.save_rows(build_alarm(device, ack_by=user.id, ack_at=offset_time(), note=f"{prefix}1+1"))

    [row] = export_rows("alarms")

    assert (row["Acknowledged by"], row["Note"]) == (f"'{prefix}A1", f"'{prefix}1+1")


def test_alarm_ended_by_a_rule_change_is_not_back_to_normal(factory, device, export_rows):
    factory.save_rows(build_alarm(device, cleared_at=offset_time(), clear_reason="ruleDisabled", cleared_by=uuid4()))

    [row] = export_rows("alarms")

    assert (row["Status"], row["Ended by"]) == ("Rule turned off", "deleted user")


def test_active_built_in_alarm_is_named(factory, device, export_rows):
    factory.save_rows(build_alarm(device, kind="deviceOffline", channel_id=None, condition=None, threshold=None))

    [row] = export_rows("alarms")

    assert (row["Condition"], row["Status"], row["Ended"]) == ("Device offline", "Active", "")


def test_file_holds_the_alarms_that_overlap_the_range(factory, device, export_rows):
    for start_hour, end_hour in [(-3, -2), (-1, 1), (2, 3), (4, 6), (5, 7)]:
        times = {"started_at": offset_time(hours=start_hour), "cleared_at": offset_time(hours=end_hour)}
        factory.save_rows(build_alarm(device, peak_value=start_hour, **times))

    rows = export_rows("alarms", **{"from": offset_time().isoformat(), "to": offset_time(hours=5).isoformat()})

    assert [row["Peak value"] for row in rows] == [-1, 2, 4]
