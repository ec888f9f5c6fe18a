import pytest

from farpanel.domain.enums import CommandFailure
from farpanel.domain.history import HistoryEntryType
from tests.support.factory import get_channel_id
from tests.support.records import build_command_rows, build_entry, offset_time, update_channel


def test_command_row_uses_the_current_channel_texts(factory, owner, device, export_rows):
    factory.save_rows(*build_command_rows(device, owner))
    update_channel(factory, device, "relay", name="Heater", on_text="Heating")

    [row] = export_rows("history")

    assert list(row.values())[:5] == ["2027-01-08 12:00:00+00:00", "Owner", "Heater", "Switch to Heating", "Done"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"value": 0, "status": "timeout"}, ("Switch to Off", "Timed out")),
        ({"kind": "dac", "type": "setAnalog", "value": 65}, ("Set to 65 %", "Done")),
        ({"type": "irSend", "skip_reason": "alreadyOn"}, ("Switch to On", "Already on")),
        (
            {"type": "irLearn", "status": "failed", "error": "deviceOffline"},
            ("Learn a remote code", "Failed: the device was offline"),
        ),
        ({"kind": None, "type": "config", "conn_type": "ap", "ssid": "Barn"}, ("Connect to Wi-Fi “Barn”", "Done")),
        ({"kind": None, "type": "config", "conn_type": "modem"}, ("Connect by mobile modem", "Done")),
    ],
)
def test_command_is_described_in_users_words(factory, owner, device, export_rows, fields, expected):
    factory.save_rows(*build_command_rows(device, owner, **fields))

    assert [(row["Action"], row["Result"]) for row in export_rows("history")] == [expected]


def test_rename_keeps_the_old_and_new_names(factory, device, export_rows):
    factory.save_rows(build_entry(device, "channelEdited", details={"old_name": "Relay 1", "new_name": "{Heater}"}))

    assert export_rows("history")[0]["Action"] == "Channel edited: name “Relay 1” to “{Heater}”"


def test_alarm_entry_has_its_limit_and_value_as_numbers(factory, device, export_rows):
    details = {"alarm_kind": "rule", "condition": "below", "threshold": -25, "value": -26.5, "unit": "°C"}
    factory.save_rows(build_entry(device, "alarmRaised", channel_id=get_channel_id(device, "temp"), details=details))

    [row] = export_rows("history")

    assert (row["Condition"], row["Limit"], row["Value"], row["Unit"]) == ("Below", -25, -26.5, "°C")


def test_every_entry_type_has_its_own_wording(factory, device, export_rows):
    factory.save_rows(*(build_entry(device, entry_type) for entry_type in HistoryEntryType))

    assert len({row["Action"] for row in export_rows("history")}) == len(HistoryEntryType)


def test_every_command_failure_has_its_own_wording(factory, owner, device, export_rows):
    for failure in CommandFailure:
        factory.save_rows(*build_command_rows(device, owner, status="failed", error=failure))

    assert len({row["Result"] for row in export_rows("history")}) == len(CommandFailure)


def test_entries_with_equal_times_appear_once_across_batches(factory, device, export_rows):
    notes = [f"Note {index}" for index in range(1005)]
    factory.save_rows(*(build_entry(device, "alarmNoteSaved", details={"note": note}) for note in notes))

    assert [row["Note"] for row in export_rows("history")] == notes


def test_file_excludes_other_devices_and_times(factory, device, shared_device, export_rows):
    entries = [build_entry(device, created_at=offset_time(days=days)) for days in (-200, 200)]
    factory.save_rows(build_entry(shared_device), *entries)

    assert export_rows("history") == []


@pytest.mark.parametrize(
    ("error", "expected_ack_result"), [(None, "Done"), ("deviceError", "Failed: the device reported an error")]
)
def test_result_of_a_late_ack_does_not_replace_the_timeout(
    factory, owner, device, export_rows, error, expected_ack_result
):
    command, entry = build_command_rows(device, owner, status="timeout", error=error)
    late_ack_entry = build_entry(device, "lateAck", command_id=command.id, channel_id=command.channel_id)
    factory.save_rows(command, entry, late_ack_entry)

    assert [row["Result"] for row in export_rows("history")] == ["Timed out", expected_ack_result]
