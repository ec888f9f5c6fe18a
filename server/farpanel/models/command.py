from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from farpanel.domain.enums import CommandFailure, CommandSkipReason, CommandStatus, CommandType, ConnectionType, IrSlot
from farpanel.models.base import ActorId, Base, ChannelForeignKey, DeviceForeignKey, UuidPrimaryKey


class Command(Base):
    __tablename__ = "commands"
    __table_args__ = (
        Index(None, "expires_at", postgresql_where=text("status = 'pending'")),
        Index(None, "device_id", "status"),
        Index(None, "channel_id", "sequence_number"),
    )

    id: Mapped[UuidPrimaryKey]
    # Assigned under the device lock, so it gives the arrival order even if the clocks of two hosts differ.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    device_id: Mapped[DeviceForeignKey]
    channel_id: Mapped[ChannelForeignKey | None]
    user_id: Mapped[ActorId]
    type: Mapped[CommandType]
    value: Mapped[int | None]
    conn_type: Mapped[ConnectionType | None]
    ssid: Mapped[str | None]

    status: Mapped[CommandStatus] = mapped_column(default=CommandStatus.PENDING)
    skip_reason: Mapped[CommandSkipReason | None]
    error: Mapped[CommandFailure | None]
    # The slot of the code that an `irSend` command transmitted.
    ir_slot: Mapped[IrSlot | None]
    # The code that an `irLearn` command captured.
    payload: Mapped[str | None]

    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # The scheduler does not enqueue another job for a waiting command before this time.
    leased_until: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    acked_at: Mapped[datetime | None]
    done_at: Mapped[datetime | None]
