import pytest

from tests.support.responses import get_error


@pytest.fixture
def note_path(owner, alarm):
    owner.post(f"/alarms/{alarm['id']}/acknowledge")
    return f"/alarms/{alarm['id']}/note"


def test_note_of_one_member_is_trimmed_and_shown_to_the_others(owner, operator, note_path):
    operator.put(note_path, {"note": " Closed the door.\nGoods checked. "})

    assert owner.get("/alarms").json["items"][0]["note"] == "Closed the door.\nGoods checked."


def test_empty_text_removes_the_note(owner, note_path):
    owner.put(note_path, {"note": "Closed the door"})

    assert owner.put(note_path, {"note": " "}).json["note"] is None


def test_history_records_a_repeated_note_once(owner, device, note_path):
    owner.put(note_path, {"note": "Closed the door"})
    owner.put(note_path, {"note": "Closed the door"})

    entries = owner.get(f"/devices/{device.id}/history").json["items"]

    assert [entry["details"]["note"] for entry in entries if entry["type"] == "alarmNoteSaved"] == ["Closed the door"]


def test_unacknowledged_alarm_takes_no_note(owner, alarm):
    response = owner.put(f"/alarms/{alarm['id']}/note", {"note": "Closed the door"})

    assert get_error(response) == (409, "alarmNotAcknowledged")


@pytest.mark.parametrize(
    ("note", "expected_code"), [("x" * 501, "tooLong"), ("a\x00b", "invalid")], ids=["long", "nul"]
)
def test_invalid_note_is_refused(owner, note_path, note, expected_code):
    assert owner.put(note_path, {"note": note}).json["fieldErrors"]["note"]["code"] == expected_code


def test_non_member_cannot_save_a_note(non_member, note_path):
    assert non_member.put(note_path, {"note": "Closed the door"}).status_code == 404
