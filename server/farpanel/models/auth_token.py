from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column, relationship

from farpanel.models.base import Base, UserForeignKey, UuidPrimaryKey
from farpanel.models.user import User


class AuthToken(Base):
    """The server-side record of a bearer token. Deleting the row revokes the token."""

    __tablename__ = "auth_tokens"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    last_used_at: Mapped[datetime]
    code_verified_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
