from dataclasses import replace

from dev.server.environment import load_dev_settings
from dev.server.fakes import LocalFileStorage
from farpanel.gateways import Gateways
from farpanel.runtime.gateways import create_gateways
from farpanel.settings import Settings


def create_dev_gateways(settings: Settings) -> Gateways:
    """Return the real clients, whose settings point to the simulator, with local storage in place of S3."""
    return replace(create_gateways(settings), file_storage=create_local_file_storage(settings))


def create_local_file_storage(settings: Settings) -> LocalFileStorage:
    directory = load_dev_settings().file_storage_directory
    return LocalFileStorage(directory, signing_key=settings.secret_key.get_secret_value())
