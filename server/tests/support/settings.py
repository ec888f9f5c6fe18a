from farpanel.settings import Settings

WEBHOOK_SECRET = "test-webhook-secret"


def create_test_settings(database_url, **overrides):
    """The gateway addresses are never contacted, because the tests pass fakes in."""
    values = {
        "database_url": database_url,
        "secret_key": "test-secret-key-of-at-least-32-characters",
        "broker_url": "memory://",
        "relay_server_url": "http://relay.invalid",
        "relay_server_api_key": "test-api-key",
        "relay_server_webhook_secret": WEBHOOK_SECRET,
        "push_gateway_url": "http://push.invalid",
        "mail_server": "mail.invalid",
        "mail_default_sender": "farpanel@example.com",
        "s3_endpoint_url": "http://s3.invalid",
        "s3_bucket": "farpanel",
        "s3_access_key_id": "test-key-id",
        "s3_secret_access_key": "test-secret",
    }
    return Settings(**(values | overrides))
