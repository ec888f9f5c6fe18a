from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from farpanel.domain.history import HistoryEntryType
from farpanel.models.base import ActorId, Base, ChannelForeignKey, DeviceForeignKey
from farpanel.models.command import Command


class HistoryEntry(Base):
    __tablename__ = "history_entries"
    __table_args__ = (
        Index(None, "device_id", "created_at", "id"),
        Index(None, "channel_id", "created_at", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    device_id: Mapped[DeviceForeignKey]
    created_at: Mapped[datetime]
    type: Mapped[HistoryEntryType]
    user_id: Mapped[ActorId | None]
    target_user_id: Mapped[ActorId | None]
    channel_id: Mapped[ChannelForeignKey | None]
    # No foreign key: it would need an index on this large table only to serve cascading deletes.
    command_id: Mapped[UUID | None]
    # A serialized `HistoryDetails`.
    details: Mapped[dict[str, Any]] = mapped_column(default=dict)

    command: Mapped[Command | None] = relationship(
        primaryjoin="foreign(HistoryEntry.command_id) == Command.id", lazy="joined", viewonly=True
    )
