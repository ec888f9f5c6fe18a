from tests.support.accounts import deliver_pushes, is_push_token_registered, register_push_token, sign_in_with_password
from tests.support.published_events import capture_published_events
from tests.support.responses import get_error


def test_sign_out_revokes_the_token(owner):
    owner.post("/auth/sign-out")

    assert get_error(owner.get("/me")) == (401, "unauthorized")


def test_sign_out_removes_the_push_token_without_a_last_push(owner, scheduler, gateways):
    register_push_token(owner, "first-phone")

    owner.post("/auth/sign-out")

    assert not is_push_token_registered(sign_in_with_password(owner), "first-phone")
    assert deliver_pushes(scheduler, gateways) == []


def test_other_phone_keeps_its_tokens(owner):
    second_phone = sign_in_with_password(owner)
    register_push_token(second_phone, "second-phone")

    owner.post("/auth/sign-out")

    assert is_push_token_registered(second_phone, "second-phone")


def test_sign_out_publishes_the_access_change_and_the_member_list(operator, device, database_url):
    register_push_token(operator, "first-phone")

    with capture_published_events(database_url) as events:
        operator.post("/auth/sign-out")

    assert events == {"access": {operator.user.id}, "members": {device.id}}
