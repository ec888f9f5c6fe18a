import pytest


@pytest.fixture
def rule_path(view, webhook, device, clock):
    """A rule for above 8 °C, whose alarm started at 0 s with 9 °C. The clock is at 10 s."""
    path = view.create_rule()
    webhook.post_report(device, temp=9)
    clock.advance(seconds=10)
    return path
