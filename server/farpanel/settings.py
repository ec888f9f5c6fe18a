from typing import Annotated, Literal

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

HttpUrlText = Annotated[str, Field(pattern=r"^https?://\S+$")]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    broker_url: str = Field(pattern=r"^[a-z+]+://", repr=False)
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    relay_server_url: HttpUrlText
    relay_server_api_key: SecretStr
    relay_server_webhook_secret: SecretStr = Field(min_length=16)

    push_gateway_url: HttpUrlText
    ios_bundle_id: str = "com.farpanel.app"

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str

    s3_endpoint_url: HttpUrlText
    s3_bucket: str
    s3_region: str = "us-east-1"
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    max_sign_ups_per_ip_per_hour: int = Field(default=200, ge=1)
    scheduler_alarm_delay_seconds: int = Field(default=60, ge=0)


def load_settings() -> Settings:
    """Read the environment, or exit with a message that names each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = "; ".join(f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
        raise SystemExit(f"Invalid environment: {problems}") from None
