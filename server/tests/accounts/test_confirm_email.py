from tests.support.accounts import get_wrong_code, is_push_token_registered, register_push_token, request_code
from tests.support.published_events import capture_published_events
from tests.support.responses import get_field_errors


def post_confirmation(client, code):
    return client.post("/me/email-confirmation", {"code": code})


def test_code_verifies_the_address(unverified_user, gateways):
    post_confirmation(unverified_user, request_code(unverified_user, gateways))

    assert unverified_user.get("/me").json["emailVerified"]


def test_confirmation_keeps_the_password_and_the_push_token(unverified_user, gateways):
    register_push_token(unverified_user, "first-phone")

    response = post_confirmation(unverified_user, request_code(unverified_user, gateways))

    assert response.json["hasPassword"]
    assert is_push_token_registered(unverified_user, "first-phone")


def test_wrong_code_verifies_nothing(unverified_user, gateways):
    response = post_confirmation(unverified_user, get_wrong_code(request_code(unverified_user, gateways)))

    assert get_field_errors(response) == {"code": "incorrect"}
    assert not unverified_user.get("/me").json["emailVerified"]


def test_code_of_another_address_is_refused(unverified_user, gateways):
    code = request_code(unverified_user, gateways, "other@example.com")

    assert get_field_errors(post_confirmation(unverified_user, code)) == {"code": "incorrect"}


def test_confirmation_publishes_the_account_and_its_invitations(unverified_user, gateways, database_url):
    with capture_published_events(database_url) as events:
        post_confirmation(unverified_user, request_code(unverified_user, gateways))

    assert events["account"] == events["invitations"] == {unverified_user.user.id}
