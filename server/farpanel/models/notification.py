from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from farpanel.domain.enums import NotificationMedium, PushPlatform
from farpanel.models.base import Base, UserForeignKey, UuidPrimaryKey


class Notification(Base):
    """An outbox row: one push or e-mail to one recipient."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "medium", "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey | None] = mapped_column(index=True)
    alarm_id: Mapped[UUID | None] = mapped_column(ForeignKey("alarms.id", ondelete="CASCADE"), index=True)
    is_repeat: Mapped[bool] = mapped_column(default=False)

    medium: Mapped[NotificationMedium]
    # The push token or the e-mail address.
    recipient: Mapped[str]
    platform: Mapped[PushPlatform | None]
    title: Mapped[str]
    body: Mapped[str]
    data: Mapped[dict[str, Any]] = mapped_column(default=dict)

    created_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The end of the lease while `lease_id` is set. None once the notification is sent or abandoned.
    next_attempt_at: Mapped[datetime | None]
    lease_id: Mapped[UUID | None] = mapped_column(index=True)
    sent_at: Mapped[datetime | None]
