from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from farpanel.domain.enums import CommandFailure, CommandSkipReason, CommandStatus, CommandType, ConnectionType
from farpanel.models.base import ActorId, Base, ChannelForeignKey, DeviceForeignKey, UuidPrimaryKey


class Command(Base):
    __tablename__ = "commands"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("status = 'pending'")),)

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[DeviceForeignKey] = mapped_column(index=True)
    channel_id: Mapped[ChannelForeignKey | None] = mapped_column(index=True)
    user_id: Mapped[ActorId]
    type: Mapped[CommandType]
    value: Mapped[int | None]
    conn_type: Mapped[ConnectionType | None]
    ssid: Mapped[str | None]

    status: Mapped[CommandStatus] = mapped_column(default=CommandStatus.PENDING)
    skip_reason: Mapped[CommandSkipReason | None]
    error: Mapped[CommandFailure | None]
    # The code that an `irLearn` command captured.
    payload: Mapped[str | None]

    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    done_at: Mapped[datetime | None]
