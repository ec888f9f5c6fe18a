from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from farpanel.models.base import Base


class OneTimeCode(Base):
    __tablename__ = "one_time_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
