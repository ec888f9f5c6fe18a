from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from farpanel.models.base import Base, UuidPrimaryKey


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    email_verified: Mapped[bool] = mapped_column(default=False)
    alarm_emails_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]

    @property
    def is_guest(self) -> bool:
        return self.email is None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None
