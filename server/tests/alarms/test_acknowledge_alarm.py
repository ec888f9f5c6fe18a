from tests.support.raised_alarms import report_temperature


def test_operator_acknowledges_an_alarm_which_stays_active(operator, alarm):
    body = operator.post(f"/alarms/{alarm['id']}/acknowledge").json

    assert (body["ackBy"], body["ackByName"], body["clearedAt"]) == (str(operator.user.id), "Operator", None)


def test_first_acknowledgement_stands(owner, operator, alarm, clock):
    first_body = operator.post(f"/alarms/{alarm['id']}/acknowledge").json
    clock.advance(seconds=5)

    assert owner.post(f"/alarms/{alarm['id']}/acknowledge").json == first_body


def test_cleared_alarm_can_be_acknowledged(owner, webhook, device, alarm):
    report_temperature(webhook, device, 4)

    body = owner.post(f"/alarms/{alarm['id']}/acknowledge").json

    assert (body["clearReason"], body["ackByName"]) == ("normal", "Owner")


def test_history_records_only_the_first_acknowledgement(owner, operator, device, alarm):
    operator.post(f"/alarms/{alarm['id']}/acknowledge")
    owner.post(f"/alarms/{alarm['id']}/acknowledge")

    entries = owner.get(f"/devices/{device.id}/history").json["items"]

    assert [entry["userName"] for entry in entries if entry["type"] == "alarmAcknowledged"] == ["Operator"]


def test_non_member_cannot_acknowledge(non_member, alarm):
    assert non_member.post(f"/alarms/{alarm['id']}/acknowledge").status_code == 404


def test_alarm_of_the_test_device_cannot_be_acknowledged(owner, shared_alarm):
    assert owner.post(f"/alarms/{shared_alarm.id}/acknowledge").status_code == 403
