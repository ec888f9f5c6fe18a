from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from farpanel.domain.enums import Role
from farpanel.models.base import Base, DeviceForeignKey, UserForeignKey


class Membership(Base):
    __tablename__ = "memberships"

    device_id: Mapped[DeviceForeignKey] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
    role: Mapped[Role]
    added_at: Mapped[datetime]
