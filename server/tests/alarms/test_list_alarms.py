import pytest

from tests.support.raised_alarms import raise_alarm, report_temperature
from tests.support.responses import get_field_errors


def list_alarm_ids(client, **query):
    return [item["id"] for item in client.get("/alarms", **query).json["items"]]


def test_alarm_names_its_device_channel_value_and_limit(alarm):
    assert (alarm["deviceName"], alarm["channel"]["name"]) == ("Cold room", "Temperature")
    assert (alarm["peakValue"], alarm["condition"], alarm["threshold"], alarm["unit"]) == (9.2, "above", 8, "°C")


def test_operator_sees_the_alarms_of_the_device(operator, alarm):
    assert list_alarm_ids(operator) == [alarm["id"]]


@pytest.mark.usefixtures("alarm")
def test_non_member_sees_no_alarms(non_member, device):
    assert list_alarm_ids(non_member) == []
    assert non_member.get("/alarms", deviceId=device.id).status_code == 404


def test_device_filter_leaves_out_other_devices(owner, webhook, factory, device, alarm):
    raise_alarm(owner, webhook, factory.create_device(owner, "Greenhouse"))

    assert list_alarm_ids(owner, deviceId=device.id) == [alarm["id"]]


def test_uncleared_alarm_is_active(owner, alarm):
    assert (list_alarm_ids(owner, status="active"), list_alarm_ids(owner, status="past")) == ([alarm["id"]], [])


def test_cleared_alarm_is_past(owner, webhook, device, alarm):
    report_temperature(webhook, device, 4)

    assert (list_alarm_ids(owner, status="active"), list_alarm_ids(owner, status="past")) == ([], [alarm["id"]])


def test_alarm_of_a_deleted_rule_names_the_user_who_ended_it(owner, alarm):
    owner.delete(f"/alarm-rules/{alarm['ruleId']}")

    [item] = owner.get("/alarms").json["items"]

    assert (item["clearReason"], item["clearedByName"], item["threshold"]) == ("ruleDeleted", "Owner", 8)


def test_alarms_come_newest_first_in_pages_of_50(owner, webhook, device, alarm):
    for temperature in [4, 9] * 50:
        report_temperature(webhook, device, temperature)

    first_page = owner.get("/alarms").json

    assert len(first_page["items"]) == 50
    assert list_alarm_ids(owner, cursor=first_page["nextCursor"]) == [alarm["id"]]


def test_pages_merge_the_alarms_of_several_devices(owner, webhook, factory, device, alarm):
    other_device = factory.create_device(owner, "Greenhouse")
    other_alarm = raise_alarm(owner, webhook, other_device)
    for temperature in [4, 9] * 25:
        report_temperature(webhook, device, temperature)
        report_temperature(webhook, other_device, temperature)

    first_page = owner.get("/alarms").json

    assert [item["deviceName"] for item in first_page["items"]] == ["Greenhouse", "Cold room"] * 25
    assert list_alarm_ids(owner, cursor=first_page["nextCursor"]) == [other_alarm["id"], alarm["id"]]


def test_alarms_of_the_test_device_are_listed_only_by_its_id(guest, owner, shared_alarm):
    assert list_alarm_ids(owner) == []
    assert list_alarm_ids(guest, deviceId=shared_alarm.device_id) == [str(shared_alarm.id)]


@pytest.mark.parametrize("field_name", ["cursor", "status", "deviceId"])
def test_invalid_query_parameter_is_named(owner, field_name):
    response = owner.get("/alarms", **{field_name: "invalid"})

    assert list(get_field_errors(response)) == [field_name]
