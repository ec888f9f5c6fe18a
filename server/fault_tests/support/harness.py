from contextlib import closing
from urllib.parse import urlsplit

import httpx
from sqlalchemy.orm import Session
from werkzeug import Request

from dev.cluster.runner import ClusterOptions, run_cluster
from dev.simulator.servers import run_http_server
from farpanel.models.engine import create_database_engine
from fault_tests.support.fault_proxy import HTTP_ERROR_RESPONSE, SMTP_ERROR_RESPONSE, FaultProxy
from fault_tests.support.recorders import WebhookRecorder, create_recording_relay_app

REQUEST_TIMEOUT_SECONDS = 60


class Harness:
    """A cluster with two processes of each kind, and a proxy in front of each gateway and of the webhook."""

    def __init__(self, exit_stack):
        enter_context = exit_stack.enter_context
        self.http_client = enter_context(httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS))
        self.relay_server = enter_context(closing(FaultProxy(HTTP_ERROR_RESPONSE)))
        self.push_gateway = enter_context(closing(FaultProxy(HTTP_ERROR_RESPONSE)))
        self.object_store = enter_context(closing(FaultProxy(HTTP_ERROR_RESPONSE)))
        self.smtp = enter_context(closing(FaultProxy(SMTP_ERROR_RESPONSE)))
        self.webhook = WebhookRecorder(self.http_client)
        self.command_requests = []

        settings = {
            "relay_server_url": self.relay_server.url,
            "push_gateway_url": self.push_gateway.url,
            "s3_endpoint_url": self.object_store.url,
            "mail_port": self.smtp.port,
        }
        webhook_url = enter_context(run_http_server(Request.application(self.webhook.handle_request)))
        self.cluster = enter_context(run_cluster(ClusterOptions(settings=settings, webhook_proxy_url=webhook_url)))
        relay_url = enter_context(run_http_server(create_recording_relay_app(self.cluster, self.command_requests)))

        self.webhook.target_url = self.cluster.webhook_url
        self.relay_server.target_port = urlsplit(relay_url).port
        self.push_gateway.target_port = urlsplit(self.cluster.simulator.url).port
        self.object_store.target_port = urlsplit(self.cluster.object_store_url).port
        self.smtp.target_port = self.cluster.simulator.smtp_port
        self.engine = create_database_engine(self.cluster.settings.database_url)
        exit_stack.callback(self.engine.dispose)

    def query_values(self, statement):
        with Session(self.engine) as session:
            return session.scalars(statement).all()
