"""Steps of the account flows, taken through the API as the app takes them."""

import re

from werkzeug.security import generate_password_hash

from tests.support.api_client import ApiClient

PASSWORD = "current-password"
# The hash states its own cost parameters. Minimal ones keep the tests fast.
PASSWORD_HASH = generate_password_hash(PASSWORD, "scrypt:128:8:1")


def post_sign_up(client, **fields):
    body = {"email": "new@example.com", "password": PASSWORD, "displayName": "New user"}
    return client.post("/auth/sign-up", body | fields)


def post_sign_in(client, email, password=PASSWORD):
    return client.post("/auth/sign-in", {"email": email, "password": password})


def post_code(client, email, code):
    return client.post("/auth/verify-code", {"email": email, "code": code})


def request_code(client, gateways, email=None):
    """Return the code from the e-mail. `email` defaults to the address of `client`."""
    assert client.post("/auth/request-code", {"email": email or client.user.email}).status_code == 204
    return re.search(r"\b\d{6}\b", gateways.mail.sent_mails[-1].body).group()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def sign_in_with_password(client):
    """Return a client with a new bearer token for the account of `client`."""
    return ApiClient(client.app, post_sign_in(client, client.user.email).json["token"], client.user)


def sign_in_with_code(client, gateways):
    """Return a client with a new bearer token for the account of `client`."""
    response = post_code(client, client.user.email, request_code(client, gateways))
    return ApiClient(client.app, response.json["token"], client.user)


def register_push_token(client, token, platform="android", **fields):
    return client.post("/me/push-tokens", {"token": token, "platform": platform} | fields)


def is_push_token_registered(client, token):
    return client.post("/me/test-notification", {"token": token}).status_code == 204


def deliver_pushes(scheduler, gateways):
    """Run the outbox, and return the token and title of each delivered push."""
    scheduler.run_due_work()
    return [(message.token, message.title) for message in gateways.push.sent_messages]


def post_invitation(client, device, email):
    return client.post(f"/devices/{device.id}/invitations", {"email": email})
