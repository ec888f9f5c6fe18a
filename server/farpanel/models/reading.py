from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from farpanel.domain.enums import ChannelKind
from farpanel.models.base import Base


class ReadingColumns(Base):
    """The statistics of one device in one interval.

    A channel with no readable value in the interval has a count of 0, a sum of 0, and no minimum or maximum.
    """

    __abstract__ = True

    # No foreign key: a cascade over years of rows would hold the device's lock, and so stall ingest, for seconds.
    # The retention job deletes the rows of a deleted device.
    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    started_at: Mapped[datetime] = mapped_column(primary_key=True)
    # A change of unit starts a second row for the interval, so that no statistic mixes two units.
    adc0_unit: Mapped[str] = mapped_column(primary_key=True)
    adc1_unit: Mapped[str] = mapped_column(primary_key=True)

    # The 4-byte columns are adjacent, so that the 8-byte columns need no alignment padding between them.
    temp0_count: Mapped[int] = mapped_column(server_default="0")
    hum0_count: Mapped[int] = mapped_column(server_default="0")
    ct0_count: Mapped[int] = mapped_column(server_default="0")
    ct1_count: Mapped[int] = mapped_column(server_default="0")
    adc0_count: Mapped[int] = mapped_column(server_default="0")
    adc1_count: Mapped[int] = mapped_column(server_default="0")

    temp0_minimum: Mapped[float | None]
    temp0_maximum: Mapped[float | None]
    temp0_sum: Mapped[float] = mapped_column(server_default="0")
    hum0_minimum: Mapped[float | None]
    hum0_maximum: Mapped[float | None]
    hum0_sum: Mapped[float] = mapped_column(server_default="0")
    ct0_minimum: Mapped[float | None]
    ct0_maximum: Mapped[float | None]
    ct0_sum: Mapped[float] = mapped_column(server_default="0")
    ct1_minimum: Mapped[float | None]
    ct1_maximum: Mapped[float | None]
    ct1_sum: Mapped[float] = mapped_column(server_default="0")
    adc0_minimum: Mapped[float | None]
    adc0_maximum: Mapped[float | None]
    adc0_sum: Mapped[float] = mapped_column(server_default="0")
    adc1_minimum: Mapped[float | None]
    adc1_maximum: Mapped[float | None]
    adc1_sum: Mapped[float] = mapped_column(server_default="0")


class Reading(ReadingColumns):
    """Five minutes of reports."""

    __tablename__ = "readings"
    # Every report updates its interval's row. Free space in the page keeps those updates heap-only.
    __table_args__ = ({"postgresql_with": {"fillfactor": 70}},)


class HourlyReading(ReadingColumns):
    """The rollup of a completed hour. A device's rows lie on one page each, so long ranges read these instead."""

    __tablename__ = "hourly_readings"


def get_column_prefix(kind: ChannelKind, channel_index: int) -> str:
    return f"{kind}{channel_index}"
