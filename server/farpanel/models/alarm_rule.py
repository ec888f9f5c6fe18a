from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from farpanel.domain.enums import AlarmCondition
from farpanel.models.base import Base, ChannelForeignKey, DeviceForeignKey, UuidPrimaryKey


class AlarmRule(Base):
    __tablename__ = "alarm_rules"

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
