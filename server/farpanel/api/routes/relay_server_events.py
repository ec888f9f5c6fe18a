import hmac
import logging
from datetime import datetime

from flask import Response, request

from farpanel.api.blueprint import BEARER_SCHEME_NAME, create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.relay_server_events import (
    MalformedEvent,
    RejectedEventResponse,
    RelayServerEventsRequest,
    RelayServerEventsResponse,
)
from farpanel.domain.reports import MAX_CLOCK_SKEW, Disconnect, Report
from farpanel.services.commands.acks import Ack
from farpanel.services.errors import ErrorCode, ServiceError
from farpanel.services.ingest.batches import EventBatch, ingest_batch

logger = logging.getLogger(__name__)

MAX_LOGGED_REJECTIONS = 5
_FUTURE_EVENT_REASON = f"measuredAt: more than {MAX_CLOCK_SKEW.seconds} seconds ahead of the server's clock"

blueprint = create_blueprint("relay_server_events", authenticated=False)


@blueprint.before_request
def verify_webhook_secret() -> None:
    expected_header = f"Bearer {get_context().settings.relay_server_webhook_secret.get_secret_value()}"
    if not hmac.compare_digest(request.headers.get("Authorization", "").encode(), expected_header.encode()):
        raise ServiceError(ErrorCode.UNAUTHORIZED, "webhook secret is missing or incorrect")


@blueprint.post("/relay-server/events", responses={200: RelayServerEventsResponse}, security=[{BEARER_SCHEME_NAME: []}])
def receive_relay_server_events(body: RelayServerEventsRequest) -> Response:
    """For the relay server only. Its bearer token is RELAY_SERVER_WEBHOOK_SECRET."""
    context = get_context()
    batch, rejections = _build_batch(body, context.get_now() + MAX_CLOCK_SKEW)
    if rejections:
        logger.warning("Rejected %d events, starting with %r", len(rejections), rejections[:MAX_LOGGED_REJECTIONS])
    accepted_count = ingest_batch(context, batch)
    return RelayServerEventsResponse(
        accepted_count=accepted_count,
        ignored_count=len(body.events) - len(rejections) - accepted_count,
        rejected_events=rejections,
    ).to_response()


def _build_batch(
    body: RelayServerEventsRequest, max_measured_at: datetime
) -> tuple[EventBatch, list[RejectedEventResponse]]:
    batch = EventBatch()
    rejections = []
    for index, event in enumerate(body.events):
        if isinstance(event, MalformedEvent):
            rejections.append(RejectedEventResponse(index=index, reason=event.reason))
        elif event.type == "ack":
            ack = Ack(event.command_id, event.status == "done", event.error, event.payload)
            batch.acks_by_serial[event.serial].append(ack)
        elif event.measured_at > max_measured_at:
            rejections.append(RejectedEventResponse(index=index, reason=_FUTURE_EVENT_REASON))
        elif event.type == "report":
            values = [*event.relay, *event.dac, *event.volt_in, *event.adc, *event.ct, event.temp, event.hum]
            batch.events_by_serial[event.serial].append(Report(event.measured_at, values))
        else:
            batch.events_by_serial[event.serial].append(Disconnect(event.measured_at))
    return batch, rejections
