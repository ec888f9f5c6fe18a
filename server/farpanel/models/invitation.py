from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farpanel.models.base import ActorId, Base, DeviceForeignKey, UuidPrimaryKey


class Invitation(Base):
    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("device_id", "email"),)

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[DeviceForeignKey]
    email: Mapped[str] = mapped_column(index=True)
    invited_by: Mapped[ActorId]
    expires_at: Mapped[datetime]
