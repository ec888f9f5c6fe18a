from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from farpanel.domain.enums import IrSlot
from farpanel.models.base import Base, ChannelForeignKey, UuidPrimaryKey


class IrCode(Base):
    __tablename__ = "ir_codes"
    __table_args__ = (UniqueConstraint("channel_id", "slot"),)

    id: Mapped[UuidPrimaryKey]
    channel_id: Mapped[ChannelForeignKey]
    slot: Mapped[IrSlot]
    payload: Mapped[str]
    learned_at: Mapped[datetime]
