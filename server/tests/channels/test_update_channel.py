import pytest

from tests.support.channels import get_channel, prepare_ir_entry
from tests.support.factory import get_channel_id
from tests.support.published_events import capture_published_events
from tests.support.responses import get_field_errors


def patch_channel(client, device, kind, **fields):
    return client.patch(f"/channels/{get_channel_id(device, kind)}", fields)


@pytest.mark.parametrize(
    ("kind", "fields"),
    [
        ("relay", {"name": "Heater", "onText": "Heating", "offText": "Idle"}),
        ("relay", {"linkedCtIndex": 1, "confirmBeforeSwitching": True}),
        ("voltIn", {"name": "Door", "onText": "Open", "offText": "Closed"}),
        ("adc", {"name": "Pressure", "unit": "bar", "scaleMin": -1, "scaleMax": 9.5}),
        ("adc", {"scaleMin": 100, "scaleMax": 0, "unit": ""}),
        ("dac", {"name": "Fan"}),
        ("ct", {"name": "Compressor"}),
        ("temp", {"name": "Air"}),
        ("hum", {"name": "Air"}),
    ],
)
def test_operator_edits_the_fields_of_each_kind(operator, device, kind, fields, view):
    response = patch_channel(operator, device, kind, **fields)

    assert response.json.items() >= fields.items()
    assert get_channel(view, response.json["id"]) == response.json


@pytest.mark.parametrize(
    ("kind", "field_name", "value"),
    [
        ("relay", "scaleMax", 10),
        ("relay", "ctThreshold", 1),
        ("dac", "scaleMax", 10),
        ("dac", "confirmBeforeSwitching", True),
        ("voltIn", "linkedCtIndex", 0),
        ("adc", "onText", "High"),
        ("ct", "ctThreshold", 1),
        ("temp", "unit", "°F"),
        ("hum", "offText", "Dry"),
    ],
)
def test_field_of_another_kind_is_refused_and_changes_nothing(owner, device, kind, field_name, value, view):
    response = patch_channel(owner, device, kind, name="Renamed", **{field_name: value})

    assert get_field_errors(response) == {field_name: "invalid"}
    assert get_channel(view, get_channel_id(device, kind))["name"] != "Renamed"


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [({"scaleMin": 5, "scaleMax": 5}, "scaleMax"), ({"scaleMin": 100}, "scaleMin"), ({"scaleMax": 0}, "scaleMax")],
)
def test_equal_scale_ends_are_refused(owner, device, fields, field_name):
    response = patch_channel(owner, device, "adc", **fields)

    assert get_field_errors(response) == {field_name: "invalid"}


def test_new_scale_applies_to_the_current_value(owner, device, webhook):
    webhook.post_report(device, adc=[819, 0])

    response = patch_channel(owner, device, "adc", scaleMin=-10, scaleMax=10)

    assert response.json["state"]["value"] == -6


def test_relay_with_a_linked_ct_shows_its_current(owner, device, webhook):
    webhook.post_report(device, ct=[0, 1.2])

    response = patch_channel(owner, device, "relay", linkedCtIndex=1)

    assert response.json["state"]["linkedCurrent"] == 1.2


def test_absent_and_null_fields_stay_unchanged(owner, device):
    previous_channel = patch_channel(owner, device, "relay", linkedCtIndex=1, onText="Heating").json

    response = patch_channel(owner, device, "relay", name="Heater", onText=None)

    assert response.json == previous_channel | {"name": "Heater"}


@pytest.mark.usefixtures("online_device")
def test_removing_the_ct_link_makes_an_ir_state_unknown(owner, view):
    entry = prepare_ir_entry(view)

    response = owner.patch(f"/channels/{entry['id']}", {"linkedCtIndex": None})

    assert (entry["state"]["on"], response.json["state"]["on"]) == (False, None)


def test_raising_the_ct_threshold_turns_an_ir_state_off(owner, device, webhook, scheduler, view):
    entry = prepare_ir_entry(view)
    webhook.post_report(device, ct=[0.5, 0])
    scheduler.advance_clock(seconds=3)

    response = owner.patch(f"/channels/{entry['id']}", {"ctThreshold": 0.6})

    assert response.json["state"]["on"] is False


def test_history_keeps_the_old_and_new_texts_that_changed(operator, device, view):
    patch_channel(operator, device, "relay", name="Heater", onText="Heating", offText="Off")

    [entry] = view.list_history("channelEdited")

    details = {name: value for name, value in entry["details"].items() if value is not None}
    assert details == {"oldName": "Relay 1", "newName": "Heater", "oldOnText": "On", "newOnText": "Heating"}


def test_saving_unchanged_values_is_not_recorded(owner, device, view):
    response = patch_channel(owner, device, "relay", name="Relay 1")

    assert (response.status_code, view.list_history("channelEdited")) == (200, [])


def test_non_member_cannot_edit_a_channel(non_member, device):
    assert patch_channel(non_member, device, "relay", name="Heater").status_code == 404


def test_channel_of_the_test_device_is_read_only(owner, shared_device):
    assert patch_channel(owner, shared_device, "relay", name="Heater").status_code == 403


def test_edit_makes_clients_refetch_the_device_and_history(owner, device, database_url):
    with capture_published_events(database_url) as events:
        patch_channel(owner, device, "relay", name="Heater")

    assert events["device"] == events["history"] == {device.id}


@pytest.mark.parametrize(("scale_max", "expected"), [(1e-9, {}), (5e-324, {"scaleMax": "invalid"})])
def test_scale_that_would_underflow_is_refused(owner, device, webhook, scale_max, expected):
    response = owner.patch(f"/channels/{get_channel_id(device, 'adc')}", {"scaleMin": 0, "scaleMax": scale_max})

    assert get_field_errors(response) == expected
    assert webhook.post_report(device, adc=[1, 0]).json["acceptedCount"] == 1
