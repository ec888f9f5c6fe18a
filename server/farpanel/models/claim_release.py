from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from farpanel.models.base import Base


class ClaimRelease(Base):
    """An outbox row: the claim of a deleted device that the relay server still holds."""

    __tablename__ = "claim_releases"

    serial: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
