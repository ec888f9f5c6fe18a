from functools import partial

import pytest
from sqlalchemy import select

from farpanel.models import IrCode
from tests.support.channels import get_channel, prepare_ir_entry
from tests.support.commands import get_outcome, list_sent_commands, press_ir_button
from tests.support.concurrency import run_concurrently
from tests.support.factory import get_channel_id


def post_entry(client, device, **fields):
    return client.post(f"/devices/{device.id}/channels", {"name": "Cooler"} | fields)


def test_new_entry_has_no_link_no_code_and_an_unknown_state(operator, online_device):
    response = post_entry(operator, online_device)

    expected_fields = {"kind": "ir", "index": 0, "linkedCtIndex": None, "ctThreshold": 0.1, "irCodes": []}
    assert (response.status_code, response.json["state"]["on"]) == (201, None)
    assert response.json.items() >= expected_fields.items()


def test_new_entry_detects_a_running_appliance_without_another_report(device, webhook, scheduler, view):
    webhook.post_report(device, ct=[0.5, 0])
    entry = prepare_ir_entry(view)

    scheduler.advance_clock(seconds=3)

    assert get_channel(view, entry["id"])["state"]["on"] is True


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"linkedCtIndex": -1}, 422),
        ({"linkedCtIndex": 1}, 201),
        ({"linkedCtIndex": 2}, 422),
        ({"ctThreshold": 0}, 422),
        ({"ctThreshold": 0.001}, 201),
        ({"ctThreshold": 1000}, 201),
        ({"ctThreshold": 1000.1}, 422),
    ],
)
def test_ct_link_and_threshold_have_limits(owner, device, fields, expected_status):
    assert post_entry(owner, device, **fields).status_code == expected_status


def test_eleventh_entry_is_refused(owner, device):
    responses = [post_entry(owner, device) for _ in range(11)]

    assert [response.status_code for response in responses] == [201] * 10 + [409]
    assert responses[-1].json["code"] == "irEntryLimitReached"


def test_entry_limit_holds_under_concurrent_requests(owner, device):
    for _ in range(8):
        post_entry(owner, device)

    responses = run_concurrently(*[partial(post_entry, owner, device)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409]


def test_deleted_entry_does_not_count_toward_the_limit(owner, device):
    entries = [post_entry(owner, device).json for _ in range(10)]

    owner.delete(f"/channels/{entries[-1]['id']}")

    assert post_entry(owner, device).status_code == 201


def test_entry_cannot_be_added_to_the_test_device(owner, shared_device):
    assert post_entry(owner, shared_device).status_code == 403


def test_deleted_entry_leaves_the_device(operator, device, view):
    entry = prepare_ir_entry(view)

    response = operator.delete(f"/channels/{entry['id']}")

    assert response.status_code == 204
    assert entry["id"] not in [channel["id"] for channel in operator.get(f"/devices/{device.id}").json["channels"]]


@pytest.mark.parametrize("entry_type", ["channelAdded", "channelDeleted"])
def test_history_still_names_a_deleted_entry(owner, entry_type, view):
    entry = prepare_ir_entry(view, name="Dehumidifier")

    owner.delete(f"/channels/{entry['id']}")

    [history_entry] = view.list_history(entry_type)
    assert history_entry["channel"]["name"] == "Dehumidifier"


def test_deleting_an_entry_drops_its_codes(owner, context_factory, view):
    entry = prepare_ir_entry(view, ["on", "off"])

    owner.delete(f"/channels/{entry['id']}")

    with context_factory.open_context() as context:
        assert context.session.scalars(select(IrCode)).all() == []


@pytest.mark.usefixtures("online_device")
def test_deleting_an_entry_cancels_only_its_waiting_commands(owner, view):
    entry = prepare_ir_entry(view, ["on", "off"])
    commands = [press_ir_button(owner, entry, "on"), press_ir_button(owner, entry, "off")]

    owner.delete(f"/channels/{entry['id']}")

    assert [get_outcome(owner, command) for command in commands] == [("pending", None), ("failed", "canceled")]


@pytest.mark.usefixtures("online_device")
def test_deleted_entry_takes_no_command(owner, gateways, view):
    entry = prepare_ir_entry(view, ["on"])
    owner.delete(f"/channels/{entry['id']}")

    body = press_ir_button(owner, entry, "on")

    assert (list(body["fieldErrors"]), list_sent_commands(gateways)) == (["channelId"], [])


def test_deleted_entry_cannot_be_edited(owner, view):
    entry = prepare_ir_entry(view)
    owner.delete(f"/channels/{entry['id']}")

    assert owner.patch(f"/channels/{entry['id']}", {"name": "Fan"}).status_code == 404


def test_fixed_channel_cannot_be_deleted(owner, device):
    assert owner.delete(f"/channels/{get_channel_id(device, 'relay')}").status_code == 422
