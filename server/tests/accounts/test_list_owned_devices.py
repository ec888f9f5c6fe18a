import pytest


@pytest.mark.usefixtures("operator")
def test_owned_devices_come_with_their_other_members(owner, device, factory):
    greenhouse = factory.create_device(owner, "Greenhouse")

    assert owner.get("/me/owned-devices").json["items"] == [
        {"id": str(device.id), "name": "Cold room", "otherMemberNames": ["Operator"]},
        {"id": str(greenhouse.id), "name": "Greenhouse", "otherMemberNames": []},
    ]


def test_operated_device_is_not_listed(operator):
    assert operator.get("/me/owned-devices").json["items"] == []
