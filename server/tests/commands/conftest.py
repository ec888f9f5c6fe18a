import pytest

from tests.support.commands import post_relay_command


@pytest.fixture
def command(owner, online_device):
    """A sent command that turns the first relay on."""
    return post_relay_command(owner, online_device).json
