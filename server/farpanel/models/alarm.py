from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from farpanel.domain.enums import AlarmClearReason, AlarmCondition, AlarmKind
from farpanel.models.base import ActorId, Base, ChannelForeignKey, DeviceForeignKey, UuidPrimaryKey


class Alarm(Base):
    __tablename__ = "alarms"
    __table_args__ = (
        Index(None, "device_id", "started_at", "id"),
        Index("ix_alarms_active", "device_id", postgresql_where=text("cleared_at IS NULL")),
        Index("uq_alarms_active_rule", "rule_id", unique=True, postgresql_where=text("cleared_at IS NULL")),
        Index(
            "uq_alarms_active_device_offline",
            "device_id",
            unique=True,
            postgresql_where=text("cleared_at IS NULL AND kind = 'deviceOffline'"),
        ),
        Index(
            "uq_alarms_active_sensor_fault",
            "channel_id",
            unique=True,
            postgresql_where=text("cleared_at IS NULL AND kind = 'sensorFault'"),
        ),
        Index(None, "next_repeat_at", postgresql_where=text("next_repeat_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[AlarmKind]
    device_id: Mapped[DeviceForeignKey]
    channel_id: Mapped[ChannelForeignKey | None] = mapped_column(index=True)
    rule_id: Mapped[UUID | None] = mapped_column(ForeignKey("alarm_rules.id", ondelete="SET NULL"), index=True)

    # A copy of the rule's terms, so that editing the rule does not rewrite the record.
    condition: Mapped[AlarmCondition | None]
    threshold: Mapped[float | None]
    unit: Mapped[str] = mapped_column(default="")
    hold_sec: Mapped[int]
    repeat_min: Mapped[int]

    started_at: Mapped[datetime]
    trigger_value: Mapped[float | None]
    peak_value: Mapped[float | None]
    next_repeat_at: Mapped[datetime | None]

    cleared_at: Mapped[datetime | None]
    clear_reason: Mapped[AlarmClearReason | None]
    cleared_by: Mapped[ActorId | None]

    ack_at: Mapped[datetime | None]
    ack_by: Mapped[ActorId | None]
    note: Mapped[str | None]
