import pytest

from farpanel.models import AlarmRule, FavoriteChannel
from tests.support.clock import START_TIME
from tests.support.factory import get_channel_id
from tests.support.records import offset_time, save_report, save_reports, update_channel
from tests.support.statements import capture_statements


def get_bars(client, path="/sparklines"):
    return {item["channelId"]: item["bars"] for item in client.get(path).json["items"]}


def test_sparkline_has_one_bar_per_hour_with_gaps(factory, owner, device, scheduler):
    save_reports(factory, device, [(offset_time(hours=hours), {"temp0": hours}) for hours in (-24, -23, -1, 0)])
    scheduler.run_due_work()

    bars = get_bars(owner)[get_channel_id(device, "temp")]

    assert [bar and bar["maximum"] for bar in bars] == [-23, *[None] * 21, -1, 0]


@pytest.mark.parametrize(
    ("condition", "threshold", "enabled", "expected"),
    [
        ("above", 7.9, True, True),
        ("above", 8, True, False),
        ("below", 2.1, True, True),
        ("below", 2, True, False),
        ("above", 7.9, False, False),
    ],
)
def test_bar_is_marked_when_it_breaches_an_enabled_rule(
    factory, owner, device, condition, threshold, enabled, expected
):
    channel_id = get_channel_id(device, "temp")
    terms = {"condition": condition, "threshold": threshold, "enabled": enabled, "hold_sec": 0, "repeat_min": 0}
    factory.save_rows(AlarmRule(device_id=device.id, channel_id=channel_id, created_at=START_TIME, **terms))
    save_reports(factory, device, [(offset_time(seconds=value), {"temp0": value}) for value in (2, 8)])

    assert get_bars(owner)[channel_id][-1] == {"minimum": 2, "maximum": 8, "exceedsThreshold": expected}


def test_temperature_sparklines_cover_only_visible_devices(guest, device, shared_device):
    assert list(get_bars(guest)) == [get_channel_id(shared_device, "temp")]


def test_each_device_has_its_own_bars(factory, owner, device, shared_device):
    save_report(factory, device, temp0=4)
    save_report(factory, shared_device, temp0=22)

    values = {item["deviceId"]: item["bars"][-1]["maximum"] for item in owner.get("/sparklines").json["items"]}

    assert values == {str(device.id): 4, str(shared_device.id): 22}


def test_device_sparklines_cover_each_recorded_channel(factory, owner, device):
    save_report(factory, device, temp0=1, hum0=2, ct0=3, ct1=4, adc0=819, adc1=4095)

    sparklines = get_bars(owner, f"/devices/{device.id}/sparklines").values()

    assert sorted(bars[-1]["maximum"] for bars in sparklines) == [1, 2, 3, 4, 20, 100]


def test_readings_in_an_earlier_unit_are_gaps(factory, owner, device):
    save_report(factory, device, adc0=4095)
    update_channel(factory, device, "adc", unit="bar")

    assert get_bars(owner, f"/devices/{device.id}/sparklines")[get_channel_id(device, "adc")] == [None] * 24


def test_non_member_gets_404(non_member, device):
    assert non_member.get(f"/devices/{device.id}/sparklines").status_code == 404


def test_favorite_sparklines_cover_the_callers_starred_sensors(factory, owner, operator, device):
    for client, kind in [(owner, "hum"), (owner, "relay"), (operator, "temp")]:
        channel_id = get_channel_id(device, kind)
        factory.save_rows(FavoriteChannel(user_id=client.user.id, channel_id=channel_id, created_at=START_TIME))

    assert list(get_bars(owner, "/me/favorites/sparklines")) == [get_channel_id(device, "hum")]


def test_account_without_favorites_has_no_sparklines(owner):
    assert get_bars(owner, "/me/favorites/sparklines") == {}


def test_query_count_does_not_depend_on_the_device_count(factory, context_factory, owner, device, non_member):
    for _ in range(5):
        factory.create_device(non_member)

    with capture_statements(context_factory.engine) as single_device_statements:
        get_bars(owner)
    with capture_statements(context_factory.engine) as statements:
        get_bars(non_member)

    assert len(statements) == len(single_device_statements)
