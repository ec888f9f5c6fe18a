from tests.support.accounts import deliver_pushes, register_push_token
from tests.support.responses import get_error


def post_test_notification(client):
    return client.post("/me/test-notification", {"token": "first-phone"})


def test_only_the_named_phone_gets_the_push(owner, scheduler, gateways):
    register_push_token(owner, "first-phone")
    register_push_token(owner, "second-phone")

    post_test_notification(owner)

    assert deliver_pushes(scheduler, gateways) == [("first-phone", "Test notification")]


def test_push_uses_the_registered_platform(owner, scheduler, gateways):
    register_push_token(owner, "first-phone", "ios")

    post_test_notification(owner)
    scheduler.run_due_work()

    assert gateways.push.sent_messages[0].platform == "ios"


def test_unregistered_token_is_not_found(owner):
    assert get_error(post_test_notification(owner)) == (404, "notFound")


def test_31st_notification_in_an_hour_is_rate_limited(owner):
    register_push_token(owner, "first-phone")

    assert [post_test_notification(owner).status_code for _ in range(31)] == [204] * 30 + [429]
