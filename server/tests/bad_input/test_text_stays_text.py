"""A user's text reaches pushes, e-mails, file names and CSV cells without being interpreted."""

import csv
import io

import pytest

from tests.support.factory import get_channel_id
from tests.support.raised_alarms import raise_alarm
from tests.support.route_scenario import EXPORT

EXPORT_ROUTE = "POST /devices/{device_id}/exports"


@pytest.mark.parametrize("name", ["{0} {name} %s %(a)s", "<b>A</b> &amp;", "'); -- \\ \"", "=?utf-8?q?A?="])
def test_name_appears_unchanged_in_the_push_and_the_email(owner, device, factory, webhook, scheduler, gateways, name):
    factory.add_push_token(owner)
    owner.patch(f"/devices/{device.id}", {"name": name})
    owner.patch(f"/channels/{get_channel_id(device, 'temp')}", {"name": name})

    raise_alarm(owner, webhook, device)
    scheduler.run_due_work()

    assert [push.title for push in gateways.push.sent_messages] == [f"{name}: {name} too high"]
    assert [mail.subject for mail in gateways.mail.sent_mails] == [f"[Farpanel alarm] {name}: {name} too high"]


@pytest.mark.parametrize(
    ("name", "expected_prefix"),
    [("../../room", "room "), ('Room"\r\nX: 1', "Room X 1 "), ("Room\u202eexe", "Roomexe "), ("...", "")],
)
def test_file_name_has_no_path_header_or_reversed_text(scenario, owner, device, name, expected_prefix):
    owner.patch(f"/devices/{device.id}", {"name": name})

    response = scenario.send_request(EXPORT_ROUTE, EXPORT)

    assert response.json["fileName"] == f"{expected_prefix}history 2027-01-07 to 2027-01-08.csv"


@pytest.mark.parametrize(
    ("name", "expected_cell"), [("\u200b =1+1", "'=1+1"), ("＝1+1", "'＝1+1"), ('A",=1;"B', 'A",=1;"B')]
)
def test_name_fills_one_text_cell(scenario, owner, device, scheduler, gateways, name, expected_cell):
    owner.patch("/me", {"displayName": name})
    owner.patch(f"/devices/{device.id}", {"name": "Freezer"})

    scenario.send_request(EXPORT_ROUTE, EXPORT | {"to": "2027-01-09T00:00:00Z"})
    scheduler.run_due_work()

    [key] = gateways.file_storage.list_keys()
    rows = list(csv.DictReader(io.StringIO(gateways.file_storage.read_file(key).decode("utf-8-sig"))))
    assert rows[-1]["User"] == expected_cell
