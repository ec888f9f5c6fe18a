from tests.support.accounts import is_push_token_registered, register_push_token


def test_only_the_named_token_is_removed(owner):
    register_push_token(owner, "first-phone")
    register_push_token(owner, "second-phone")

    owner.delete("/me/push-tokens", {"token": "first-phone"})

    assert not is_push_token_registered(owner, "first-phone")
    assert is_push_token_registered(owner, "second-phone")


def test_token_of_another_account_stays(owner, non_member):
    register_push_token(owner, "first-phone")

    response = non_member.delete("/me/push-tokens", {"token": "first-phone"})

    assert response.status_code == 204
    assert is_push_token_registered(owner, "first-phone")
