from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.health import HealthResponse
from farpanel.services.health import check_notification_delay, check_scheduler_heartbeat

blueprint = create_blueprint("health", authenticated=False)


@blueprint.get("/health", responses={200: HealthResponse})
def get_health() -> Response:
    """Answers 503 while the database is unreachable, no scheduler runs its steps or no worker takes notifications."""
    check_scheduler_heartbeat(get_context())
    check_notification_delay(get_context())
    return HealthResponse(status="ok").to_response()
