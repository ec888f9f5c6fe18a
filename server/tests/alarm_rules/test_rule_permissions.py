import pytest

from tests.support.device_view import DeviceView

REFUSED_CLIENTS = pytest.mark.parametrize(
    ("client_name", "expected_status"), [("operator", 403), ("non_member", 404), ("guest", 404), ("anonymous", 401)]
)


@REFUSED_CLIENTS
def test_only_the_owner_creates_a_rule(request, device, client_name, expected_status):
    assert DeviceView(request.getfixturevalue(client_name), device).post_rule().status_code == expected_status


@REFUSED_CLIENTS
def test_only_the_owner_changes_a_rule(request, rule_path, client_name, expected_status):
    client = request.getfixturevalue(client_name)

    responses = [
        client.patch(rule_path, {"enabled": False}),
        client.put(f"{rule_path}/shelving", {"durationMin": 30}),
        client.delete(f"{rule_path}/shelving"),
        client.delete(rule_path),
    ]

    assert {response.status_code for response in responses} == {expected_status}


def test_non_member_cannot_list_rules(non_member, device):
    assert non_member.get(f"/devices/{device.id}/alarm-rules").status_code == 404


def test_rules_of_the_test_device_are_read_only(guest, shared_device):
    view = DeviceView(guest, shared_device)

    assert (view.post_rule().status_code, view.list_rules()) == (403, [])
