import pytest

from tests.support.raised_alarms import raise_alarm


@pytest.fixture
def alarm(owner, operator, webhook, device, factory):
    """An alarm that repeats every 10 minutes, with nothing sent yet. Only the operator has a push token."""
    factory.add_push_token(operator, "operator-phone")
    return raise_alarm(owner, webhook, device, repeatMin=10)
