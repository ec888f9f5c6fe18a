from itertools import count

from farpanel.api.authentication import encode_auth_token
from farpanel.api.context import get_context_factory
from farpanel.domain.enums import ConnectionType, PushPlatform, Role
from farpanel.models import Membership, PushToken, User
from farpanel.services.accounts.auth_tokens import add_auth_token
from farpanel.services.devices.creation import add_device
from tests.support.accounts import PASSWORD_HASH
from tests.support.api_client import ApiClient


class Factory:
    """Arranges committed rows directly, so that a test depends only on the routes that it is about."""

    def __init__(self, app):
        self.app = app
        self.open_context = get_context_factory(app).open_context
        self.sequence = count(1)

    def save_rows(self, *rows):
        with self.open_context() as context:
            context.session.add_all(rows)
            context.session.commit()

    def create_account(self, display_name="User", **fields):
        """Return a signed-in client of a verified account whose password is `PASSWORD`."""
        email = f"user{next(self.sequence)}@example.com"
        defaults = {"email": email, "email_verified": True, "password_hash": PASSWORD_HASH}
        with self.open_context() as context, self.app.app_context():
            user = User(display_name=display_name, created_at=context.get_now(), **(defaults | fields))
            token = encode_auth_token(add_auth_token(context, user))
            context.session.commit()
        return ApiClient(self.app, token, user)

    def create_guest(self):
        return self.create_account("Guest", email=None, email_verified=False, password_hash=None)

    def create_device(self, owner, name="Cold room"):
        """Return a device that has never reported, with its channels. With `owner` None, it is the test device."""
        with self.open_context() as context:
            device = add_device(
                context,
                serial=f"A4CF{next(self.sequence):08X}",
                name=name,
                firmware="1.0.0",
                conn_type=ConnectionType.ACCESS_POINT,
                owner=owner.user if owner else None,
            )
            context.session.refresh(device, ["channels"])
            context.session.commit()
        return device

    def add_operator(self, device, client):
        self.save_rows(
            Membership(device_id=device.id, user_id=client.user.id, role=Role.OPERATOR, added_at=device.created_at)
        )

    def add_push_token(self, client, token="push-token", platform=PushPlatform.ANDROID):
        user = client.user
        self.save_rows(PushToken(token=token, platform=platform, user_id=user.id, registered_at=user.created_at))


def get_channel_id(device, kind, index=0):
    return next(str(channel.id) for channel in device.channels if (channel.kind, channel.index) == (kind, index))
