import pytest

from tests.support.clock import START_TIME
from tests.support.factory import get_channel_id
from tests.support.records import offset_time

END_TIME = offset_time(hours=6)


@pytest.fixture
def get_readings(owner, device):
    def request_readings(kind="temp", start_time=START_TIME, end_time=END_TIME, client=owner, index=0, **query):
        time_range = {"from": start_time.isoformat(), "to": end_time.isoformat()}
        return client.get(f"/channels/{get_channel_id(device, kind, index)}/readings", **time_range, **query)

    return request_readings
