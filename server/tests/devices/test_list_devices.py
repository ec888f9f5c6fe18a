import pytest

pytestmark = pytest.mark.usefixtures("device", "shared_device")


def list_device_names(client):
    return [item["name"] for item in client.get("/devices").json["items"]]


def test_list_starts_with_the_test_device(owner):
    assert list_device_names(owner) == ["Test device", "Cold room"]


def test_list_omits_devices_of_other_accounts(non_member):
    assert list_device_names(non_member) == ["Test device"]
