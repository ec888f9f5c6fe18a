import warnings

from celery.exceptions import SecurityWarning
from kombu.transport.sqlalchemy import Transport

from dev.server.gateways import create_dev_gateways
from farpanel.settings import load_settings
from farpanel.worker import run_worker

BROKER_POLLING_INTERVAL_SECONDS = 0.1


def main() -> None:
    # As a transport option, `polling_interval` would reach `create_engine` and raise a TypeError.
    Transport.polling_interval = BROKER_POLLING_INTERVAL_SECONDS
    # Celery warns about running as root, which is usual in a development container.
    warnings.simplefilter("ignore", SecurityWarning)
    settings = load_settings()
    run_worker(settings, create_dev_gateways(settings))


if __name__ == "__main__":
    main()
