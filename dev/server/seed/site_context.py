from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from dev.server.seed.accounts import Account
from dev.server.seed.definitions import ChannelKey, SiteDefinition
from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Channel, Device
from farpanel.services.context import ServiceContext
from farpanel.services.history.recording import record_history_entry


@dataclass(frozen=True)
class SiteContext:
    """A site's definition with its rows."""

    context: ServiceContext
    definition: SiteDefinition
    device: Device
    channels: dict[ChannelKey, Channel]
    now: datetime

    def record_event(
        self,
        entry_type: HistoryEntryType,
        created_at: datetime,
        account: Account | None = None,
        channel_id: UUID | None = None,
        details: HistoryDetails | None = None,
    ) -> None:
        record_history_entry(
            self.context,
            self.device.id,
            entry_type,
            user_id=account.id if account else None,
            channel_id=channel_id,
            details=details,
            created_at=created_at,
        )
