from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from farpanel.models.base import Base


class SchedulerHeartbeat(Base):
    """A single row that every scheduler process updates."""

    __tablename__ = "scheduler_heartbeats"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=1)
    recorded_at: Mapped[datetime]
