from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from farpanel.models import SchedulerHeartbeat
from farpanel.services.context import ServiceContext
from farpanel.services.errors import ErrorCode, ServiceError

HEARTBEAT_INTERVAL_SECONDS = 2
HEARTBEAT_TIMEOUT_SECONDS = 15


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
