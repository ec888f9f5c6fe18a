from datetime import datetime
from uuid import UUID

from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import HistoryEntry
from farpanel.services.context import ServiceContext
from farpanel.services.live_events import LiveTopic, publish_live_event


def record_history_entry(
    context: ServiceContext,
    device_id: UUID,
    entry_type: HistoryEntryType,
    *,
    user_id: UUID | None = None,
    target_user_id: UUID | None = None,
    channel_id: UUID | None = None,
    command_id: UUID | None = None,
    details: HistoryDetails | None = None,
    created_at: datetime | None = None,
) -> None:
    """Add an entry to the caller's transaction. `created_at` defaults to the current time."""
    context.session.add(
        HistoryEntry(
            device_id=device_id,
            created_at=created_at or context.get_now(),
            type=entry_type,
            user_id=user_id,
            target_user_id=target_user_id,
            channel_id=channel_id,
            command_id=command_id,
            details=details.model_dump(mode="json", exclude_none=True) if details else {},
        )
    )
    publish_live_event(context.session, LiveTopic.HISTORY, device_id)
