"""Interfaces to the external systems, each with its production client."""

from dataclasses import dataclass

from farpanel.gateways.file_storage import FileStorage
from farpanel.gateways.mail import MailGateway
from farpanel.gateways.push import PushGateway
from farpanel.gateways.relay_server import RelayServerGateway


@dataclass(frozen=True)
class Gateways:
    relay_server: RelayServerGateway
    push: PushGateway
    mail: MailGateway
    file_storage: FileStorage
