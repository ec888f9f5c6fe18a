from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from farpanel.domain.enums import PushPlatform
from farpanel.models.base import Base, UserForeignKey


class PushToken(Base):
    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[PushPlatform]
    # As the app last reported it. Pushes are sent regardless, because it can change while the app is closed.
    notifications_allowed: Mapped[bool] = mapped_column(default=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    # SET NULL keeps alarm pushes going after the bearer token expires.
    auth_token_id: Mapped[UUID | None] = mapped_column(ForeignKey("auth_tokens.id", ondelete="SET NULL"), index=True)
    registered_at: Mapped[datetime]
