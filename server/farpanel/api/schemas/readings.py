from datetime import datetime
from uuid import UUID

from pydantic import Field

from farpanel.api.schemas.base import ListSchema, RequestSchema, ResponseSchema
from farpanel.api.schemas.fields import Timestamp


class TimeRangeRequest(RequestSchema):
    start_time: Timestamp = Field(alias="from")
    """Inclusive."""
    end_time: Timestamp = Field(alias="to")
    """Exclusive."""


class ReadingQuery(TimeRangeRequest):
    interval_sec: int | None = Field(default=None, ge=300, le=31 * 86_400, multiple_of=300)
    """The length of each item's interval, counted from `from` rounded down to five minutes.

    A range can have at most 10,000 intervals. Defaults to the shortest length that gives at most 300.
    """


class ReadingStatisticsResponse(ResponseSchema):
    minimum: float
    average: float
    maximum: float
    unit: str
    """The unit that the channel had at the time."""


class ReadingResponse(ReadingStatisticsResponse):
    started_at: datetime


class ReadingListResponse(ListSchema[ReadingResponse]):
    """Oldest first. An interval without readings has no item, and one in which the unit changed has one per unit."""

    interval_sec: int
    summary: ReadingStatisticsResponse | None
    """Covers the readings in the unit of the newest item. Null if there are none."""


class SparklineBarResponse(ResponseSchema):
    minimum: float
    maximum: float
    exceeds_threshold: bool
    """Whether the bar crosses the threshold of one of the channel's enabled rules."""


class SparklineResponse(ResponseSchema):
    device_id: UUID
    channel_id: UUID
    bars: list[SparklineBarResponse | None]
    """One per hour for the last 24 hours, oldest first. Null is a gap."""


class SparklineListResponse(ListSchema[SparklineResponse]):
    pass
