from collections import Counter


def test_device_has_the_fixed_channel_set(owner, device):
    channels = owner.get(f"/devices/{device.id}").json["channels"]

    kind_counts = Counter(channel["kind"] for channel in channels)

    assert kind_counts == {"relay": 3, "dac": 2, "voltIn": 2, "adc": 2, "ct": 2, "temp": 1, "hum": 1}


def test_channel_states_are_unknown_before_the_first_report(owner, device):
    channels = owner.get(f"/devices/{device.id}").json["channels"]

    assert {(channel["state"]["value"], channel["state"]["on"]) for channel in channels} == {(None, None)}


def test_device_states_the_role_of_the_caller(operator, device):
    assert operator.get(f"/devices/{device.id}").json["role"] == "operator"
