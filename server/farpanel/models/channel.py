from datetime import datetime

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from farpanel.domain.channels import DEFAULT_CT_THRESHOLD_AMPERES
from farpanel.domain.enums import ChannelKind
from farpanel.domain.timers import Timer, restore_timer
from farpanel.models.base import Base, DeviceForeignKey, UuidPrimaryKey
from farpanel.models.ir_code import IrCode


class Channel(Base):
    __tablename__ = "channels"
    __table_args__ = (
        UniqueConstraint("device_id", "kind", "index"),
        Index(None, "ir_on_due_at", postgresql_where=text("ir_on_due_at IS NOT NULL")),
        Index(None, "fault_due_at", postgresql_where=text("fault_due_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[DeviceForeignKey]
    kind: Mapped[ChannelKind]
    index: Mapped[int]
    name: Mapped[str]
    on_text: Mapped[str] = mapped_column(default="On")
    off_text: Mapped[str] = mapped_column(default="Off")
    unit: Mapped[str] = mapped_column(default="")
    scale_min: Mapped[float] = mapped_column(default=0)
    scale_max: Mapped[float] = mapped_column(default=100)
    linked_ct_index: Mapped[int | None]
    ct_threshold: Mapped[float] = mapped_column(default=DEFAULT_CT_THRESHOLD_AMPERES)
    confirm_before_switching: Mapped[bool] = mapped_column(default=False)
    # A deleted IR entry keeps its row, because History and past alarms still show its name.
    deleted_at: Mapped[datetime | None]

    # The detected state of an IR entry; None while it is unknown.
    ir_on: Mapped[bool | None]
    # Set while the current is at or above `ct_threshold` and the state has not turned on yet.
    ir_on_ends_at: Mapped[datetime | None]
    ir_on_due_at: Mapped[datetime | None]

    # Set while the channel has an enabled rule and is unreadable, until the sensor fault alarm is raised.
    fault_ends_at: Mapped[datetime | None]
    fault_due_at: Mapped[datetime | None]

    ir_codes: Mapped[list[IrCode]] = relationship(cascade="all, delete-orphan", passive_deletes=True)

    @property
    def ir_on_timer(self) -> Timer | None:
        return restore_timer(self.ir_on_ends_at, self.ir_on_due_at)

    @ir_on_timer.setter
    def ir_on_timer(self, timer: Timer | None) -> None:
        self.ir_on_ends_at, self.ir_on_due_at = timer or (None, None)

    @property
    def fault_timer(self) -> Timer | None:
        return restore_timer(self.fault_ends_at, self.fault_due_at)

    @fault_timer.setter
    def fault_timer(self, timer: Timer | None) -> None:
        self.fault_ends_at, self.fault_due_at = timer or (None, None)
