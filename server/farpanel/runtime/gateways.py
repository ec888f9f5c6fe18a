from farpanel.gateways import Gateways
from farpanel.gateways.file_storage import S3FileStorage
from farpanel.gateways.mail import SmtpMailGateway
from farpanel.gateways.push import GorushPushGateway
from farpanel.gateways.relay_server import HttpRelayServerGateway
from farpanel.settings import Settings


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(
        relay_server=HttpRelayServerGateway(
            settings.relay_server_url, settings.relay_server_api_key.get_secret_value()
        ),
        push=GorushPushGateway(settings.push_gateway_url, settings.ios_bundle_id),
        mail=SmtpMailGateway(
            host=settings.mail_server,
            port=settings.mail_port,
            sender=settings.mail_default_sender,
            username=settings.mail_username,
            password=settings.mail_password.get_secret_value() if settings.mail_password else None,
            use_tls=settings.mail_use_tls and not settings.mail_use_ssl,
            use_ssl=settings.mail_use_ssl,
        ),
        file_storage=S3FileStorage(
            endpoint_url=settings.s3_endpoint_url,
            bucket=settings.s3_bucket,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            region=settings.s3_region,
        ),
    )
