"""Development defaults. The environment overrides each of them."""

import os
import tempfile
from pathlib import Path
from typing import Literal

from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from dev.server.errors import DevServerError
from dev.simulator.servers import LOOPBACK_HOST


class DevSettings(BaseSettings):
    """The settings that are needed before the simulator runs."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "postgresql://postgres@localhost:5432/farpanel_dev"
    # Every interface, so that a phone on the same network can connect.
    listen_host: Literal["0.0.0.0", "127.0.0.1"] = "0.0.0.0"
    api_port: int = Field(default=8000, ge=1, le=65535)
    simulator_port: int = Field(default=8001, ge=1, le=65535)
    relay_server_api_key: str = "development-api-key"
    relay_server_webhook_secret: str = "development-webhook-secret"
    file_storage_directory: Path = Path(tempfile.gettempdir()) / "farpanel-dev-files"

    @property
    def api_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.api_port}/api/v1"


def load_dev_settings() -> DevSettings:
    try:
        return DevSettings()
    except ValidationError as error:
        detail = error.errors()[0]
        raise DevServerError(f"Invalid {str(detail['loc'][0]).upper()}: {detail['msg']}") from None


def export_server_environment(dev_settings: DevSettings, simulator_url: str, smtp_port: int) -> None:
    """Complete `os.environ` for `load_settings`, in this process and its children."""
    defaults = create_default_variables(dev_settings, simulator_url, smtp_port)
    os.environ.update({name: value for name, value in defaults.items() if not os.environ.get(name)})
    os.environ.update({name.upper(): str(value) for name, value in dev_settings})


def create_default_variables(dev_settings: DevSettings, simulator_url: str, smtp_port: int) -> dict[str, str]:
    return {
        "SECRET_KEY": "development-secret-key-that-protects-nothing",
        "BROKER_URL": f"sqla+postgresql+psycopg://{dev_settings.database_url.partition('://')[2]}",
        "RELAY_SERVER_URL": simulator_url,
        "PUSH_GATEWAY_URL": simulator_url,
        "MAIL_SERVER": LOOPBACK_HOST,
        "MAIL_PORT": str(smtp_port),
        "MAIL_USE_TLS": "false",
        "MAIL_DEFAULT_SENDER": "Farpanel <farpanel@example.com>",
        # `LocalFileStorage` replaces the S3 client.
        "S3_ENDPOINT_URL": simulator_url,
        **dict.fromkeys(("S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"), "unused"),
        # Test suites create all their accounts from one address.
        "MAX_SIGN_UPS_PER_IP_PER_HOUR": "1000000",
        "LOG_LEVEL": "WARNING",
        "SCHEDULER_ALARM_DELAY_SECONDS": "0",
    }
