from datetime import timedelta

import pytest
from sqlalchemy import select

from farpanel.models import AuthToken, Invitation, OneTimeCode, RateLimitCounter, User
from tests.support.accounts import post_invitation, request_code
from tests.support.records import count_rows


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (OneTimeCode, timedelta(minutes=10)),
        (RateLimitCounter, timedelta(days=1)),
        (Invitation, timedelta(days=7)),
        (AuthToken, timedelta(days=90)),
    ],
)
def test_row_is_purged_at_its_expiry(owner, device, gateways, scheduler, factory, model, lifetime):
    request_code(owner, gateways)
    post_invitation(owner, device, "invited@example.com")

    scheduler.advance_clock(seconds=lifetime.total_seconds() - 1)
    assert count_rows(factory, model) == 1
    scheduler.advance_clock(seconds=1)
    assert count_rows(factory, model) == 0


@pytest.mark.usefixtures("owner", "guest")
def test_only_guests_without_a_token_are_purged(scheduler, factory):
    scheduler.advance_clock(days=89)
    assert count_rows(factory, User) == 2
    scheduler.advance_clock(days=1)

    with factory.open_context() as context:
        assert context.session.scalars(select(User.display_name)).all() == ["Owner"]
