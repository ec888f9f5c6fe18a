from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from farpanel.models.base import Base, ChannelForeignKey, UserForeignKey


class FavoriteChannel(Base):
    __tablename__ = "favorite_channels"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    channel_id: Mapped[ChannelForeignKey] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
