from dev.server.gateways import create_dev_gateways
from farpanel.scheduler import run_scheduler
from farpanel.settings import load_settings


def main() -> None:
    settings = load_settings()
    run_scheduler(settings, create_dev_gateways(settings))


if __name__ == "__main__":
    main()
