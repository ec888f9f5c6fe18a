"""Records the traffic between the server and the relay server."""

from collections import defaultdict
from datetime import datetime
from http import HTTPStatus

import httpx
from flask import request
from werkzeug import Response

from dev.simulator.factory import create_simulator_app
from dev.simulator.routes.context import SimulatorContext
from tests.support.concurrency import run_concurrently


class WebhookRecorder:
    """Forwards the simulator's batches to the API, and keeps each report that got a 200."""

    def __init__(self, http_client):
        self.target_url = None
        self.duplicates_batches = False
        self.accepted_reports_by_serial = defaultdict(dict)
        self._http_client = http_client
        self._previous_body = {"events": []}

    def handle_request(self, webhook_request):
        body, headers = webhook_request.get_json(), {"Authorization": webhook_request.headers["Authorization"]}

        def post_batch(batch=body):
            self._http_client.post(self.target_url, json=batch, headers=headers).raise_for_status()

        try:
            if self.duplicates_batches:
                # A retry can overlap its original, or arrive after a newer batch.
                run_concurrently(post_batch, post_batch)
                post_batch(self._previous_body)
            else:
                post_batch()
        except httpx.HTTPError:
            return Response(status=HTTPStatus.BAD_GATEWAY)
        self._record_batch(body)
        return Response()

    def _record_batch(self, body):
        self._previous_body = body
        for event in body["events"]:
            if event["type"] == "report":
                self.accepted_reports_by_serial[event["serial"]][datetime.fromisoformat(event["measuredAt"])] = event


def create_recording_relay_app(cluster, command_requests):
    """Append each command's body to `command_requests`, before the simulator discards repeated and expired ones."""
    api_key = cluster.settings.relay_server_api_key.get_secret_value()
    app = create_simulator_app(SimulatorContext(api_key, cluster.simulator.registry, cluster.simulator.message_store))

    @app.before_request
    def record_command_request():
        if request.endpoint == "relay_server.accept_command":
            command_requests.append(request.get_json())

    return app
