from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from farpanel.domain.enums import AlarmCondition
from farpanel.domain.timers import Timer, restore_timer
from farpanel.models.base import Base, ChannelForeignKey, DeviceForeignKey, UuidPrimaryKey


class AlarmRule(Base):
    __tablename__ = "alarm_rules"
    __table_args__ = (
        Index(None, "hold_due_at", postgresql_where=text("hold_due_at IS NOT NULL")),
        Index(None, "shelved_until", postgresql_where=text("shelved_until IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[DeviceForeignKey] = mapped_column(index=True)
    channel_id: Mapped[ChannelForeignKey] = mapped_column(index=True)
    condition: Mapped[AlarmCondition]
    threshold: Mapped[float | None]
    deadband: Mapped[float] = mapped_column(default=0)
    hold_sec: Mapped[int]
    repeat_min: Mapped[int]
    enabled: Mapped[bool] = mapped_column(default=True)
    shelved_until: Mapped[datetime | None]
    created_at: Mapped[datetime]

    # Set while the condition holds and the alarm is not raised yet.
    hold_ends_at: Mapped[datetime | None]
    hold_due_at: Mapped[datetime | None]
    hold_peak_value: Mapped[float | None]

    @property
    def hold_timer(self) -> Timer | None:
        return restore_timer(self.hold_ends_at, self.hold_due_at)

    def set_hold(self, timer: Timer, peak_value: float) -> None:
        self.hold_ends_at, self.hold_due_at = timer
        self.hold_peak_value = peak_value

    def clear_hold(self) -> None:
        self.hold_ends_at = self.hold_due_at = self.hold_peak_value = None
