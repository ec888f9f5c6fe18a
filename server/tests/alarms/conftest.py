import pytest

from farpanel.models import Alarm
from tests.support.raised_alarms import raise_alarm


@pytest.fixture
def alarm(owner, webhook, device):
    return raise_alarm(owner, webhook, device)


@pytest.fixture
def shared_alarm(factory, shared_device, clock):
    alarm = Alarm(kind="deviceOffline", device_id=shared_device.id, hold_sec=0, repeat_min=0, started_at=clock.now)
    factory.save_rows(alarm)
    return alarm
