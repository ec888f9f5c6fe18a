from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from farpanel import cli
from farpanel.api.application import create_api_application
from farpanel.api.authentication import register_authentication
from farpanel.api.context import register_context_factory
from farpanel.api.live.connections import register_live_channel
from farpanel.api.live.input_limit import limit_websocket_input
from farpanel.api.live.protocol_errors import handle_websocket_errors
from farpanel.domain.clock import Clock, get_utc_now
from farpanel.gateways import Gateways
from farpanel.services.context import ServiceContextFactory
from farpanel.settings import Settings


def create_app(settings: Settings, gateways: Gateways, clock: Clock = get_utc_now) -> Flask:
    app = create_api_application()
    context_factory = ServiceContextFactory(settings, gateways, clock)
    register_context_factory(app, context_factory)
    register_authentication(app, settings.secret_key.get_secret_value())
    register_live_channel(app, context_factory)
    app.register_blueprint(cli.blueprint)
    proxy_count = settings.trusted_proxy_count
    wsgi_app = handle_websocket_errors(limit_websocket_input(app.wsgi_app))
    app.wsgi_app = ProxyFix(wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
