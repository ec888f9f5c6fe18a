from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from farpanel.models import Notification, SchedulerHeartbeat
from farpanel.services.context import ServiceContext
from farpanel.services.errors import ErrorCode, ServiceError

HEARTBEAT_INTERVAL_SECONDS = 2
HEARTBEAT_TIMEOUT_SECONDS = 15
MAX_FIRST_ATTEMPT_DELAY_SECONDS = 60


def record_scheduler_heartbeat(context: ServiceContext) -> None:
    values = {"recorded_at": context.get_now()}
    context.session.execute(
        insert(SchedulerHeartbeat).values(values).on_conflict_do_update(index_elements=["id"], set_=values)
    )
    context.session.commit()


def check_scheduler_heartbeat(context: ServiceContext) -> None:
    recorded_at = context.session.scalar(select(SchedulerHeartbeat.recorded_at))
    if recorded_at is None or context.get_now() - recorded_at > timedelta(seconds=HEARTBEAT_TIMEOUT_SECONDS):
        raise ServiceError(
            ErrorCode.SERVICE_UNAVAILABLE, f"no scheduler heartbeat in the last {HEARTBEAT_TIMEOUT_SECONDS} seconds"
        )


def check_notification_delay(context: ServiceContext) -> None:
    """Detect a stopped broker or worker. A failing gateway is not one: its notifications have been attempted."""
    oldest_created_at = context.session.scalar(
        select(func.min(Notification.created_at)).where(
            Notification.next_attempt_at.is_not(None), Notification.attempt_count == 0
        )
    )
    if oldest_created_at and context.get_now() - oldest_created_at > timedelta(seconds=MAX_FIRST_ATTEMPT_DELAY_SECONDS):
        message = f"a notification has waited more than {MAX_FIRST_ATTEMPT_DELAY_SECONDS} seconds for a worker"
        raise ServiceError(ErrorCode.SERVICE_UNAVAILABLE, message)
