from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Double, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from farpanel.domain.channels import FIXED_CHANNELS
from farpanel.domain.enums import ConnectionType
from farpanel.models.base import ActorId, Base, UuidPrimaryKey
from farpanel.models.channel import Channel


class Device(Base):
    __tablename__ = "devices"
    __table_args__ = (
        Index(None, "is_shared", unique=True, postgresql_where=text("is_shared")),
        # Every report updates its device's row. Free space in the page keeps those updates heap-only.
        {"postgresql_with": {"fillfactor": 50}},
    )

    id: Mapped[UuidPrimaryKey]
    serial: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    is_shared: Mapped[bool] = mapped_column(default=False)
    firmware: Mapped[str]
    conn_type: Mapped[ConnectionType]
    ssid: Mapped[str | None]
    connection_applied_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    # Increases with every change that a client can see, so that clients can order responses and live events.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    online: Mapped[bool] = mapped_column(default=False)
    last_seen: Mapped[datetime | None]
    report_values: Mapped[list[float | None]] = mapped_column(
        ARRAY(Double, dimensions=1), default=lambda: [None] * len(FIXED_CHANNELS)
    )
    # Set while a device that has reported is offline.
    outage_started_at: Mapped[datetime | None]
    # Derived from the device's rules, alarms and IR entries; see `domain.steady_state`. None means not derived yet.
    steady_ranges: Mapped[list[list[float]] | None] = mapped_column(ARRAY(Double, dimensions=2), deferred=True)
    steady_until: Mapped[datetime | None]
    last_operator_id: Mapped[ActorId | None]
    last_operated_at: Mapped[datetime | None]

    channels: Mapped[list[Channel]] = relationship(
        primaryjoin="and_(Channel.device_id == Device.id, Channel.deleted_at.is_(None))",
        order_by=Channel.index,
        viewonly=True,
    )
