"""Stand-ins for the gateways, which tests and the development entry pass to `create_app`."""

from dev.server.fakes.file_storage import LocalFileStorage
from dev.server.fakes.mail import FakeMailGateway, SentMail
from dev.server.fakes.push import FakePushGateway
from dev.server.fakes.relay_server import FakeRelayServerGateway, SentCommand

__all__ = [
    "FakeMailGateway",
    "FakePushGateway",
    "FakeRelayServerGateway",
    "LocalFileStorage",
    "SentCommand",
    "SentMail",
]
