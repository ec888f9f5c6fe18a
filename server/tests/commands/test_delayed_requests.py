from datetime import datetime, timedelta

import pytest

from tests.support.commands import list_sent_commands, post_relay_command
from tests.support.responses import get_error


def test_request_that_arrives_at_its_deadline_is_refused(owner, online_device, gateways, clock):
    issued_at = clock().isoformat()
    clock.advance(seconds=10)

    response = post_relay_command(owner, online_device, issuedAt=issued_at)

    assert get_error(response) == (409, "commandExpired")
    assert list_sent_commands(gateways) == []


@pytest.mark.parametrize(("delay_seconds", "expected_seconds"), [(4, 6), (0, 10), (-3600, 10)])
def test_issue_time_can_only_shorten_the_deadline(owner, online_device, clock, delay_seconds, expected_seconds):
    issued_at = clock() - timedelta(seconds=delay_seconds)

    command = post_relay_command(owner, online_device, issuedAt=issued_at.isoformat()).json

    assert datetime.fromisoformat(command["expiresAt"]) == clock() + timedelta(seconds=expected_seconds)
